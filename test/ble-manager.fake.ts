import { NativeModules } from "react-native"

// react-native-ble-manager reads its native module on import, so tests import this file first.
NativeModules.BleManager = {}

export function buildPeripheral(overrides = {}) {
  return {
    id: "printer-1",
    name: "MTP-II",
    advertising: { serviceUUIDs: ["18F0"] },
    characteristics: [{ service: "18f0", characteristic: "2af1", properties: { Write: "Write" } }],
    ...overrides,
  }
}

/** Replaces the native module of react-native-ble-manager, following its Swift source. */
export function installFakeBleManager({ state = "on", peripherals = [buildPeripheral()] } = {}) {
  const stateListeners = new Set()
  const fake = { state, peripherals, startCount: 0, connectedIds: new Set(), writes: [] }
  const findPeripheral = (id) => fake.peripherals.find((peripheral) => peripheral.id === id)

  fake.setState = (newState) => {
    fake.state = newState
    stateListeners.forEach((listener) => listener({ state: newState }))
  }

  const createWrite =
    (isAcknowledged) =>
    (id, service, characteristic, bytes, maxByteSize, ...rest) => {
      if (!findPeripheral(id)) return
      fake.writes.push({ service, characteristic, bytes, maxByteSize, isAcknowledged })
      rest.at(-1)()
    }

  Object.assign(NativeModules.BleManager, {
    start(_options, callback) {
      fake.startCount += 1
      callback(fake.state === "unsupported" ? "No bluetooth support" : null)
    },
    // Never answers before `start`, and emits the state as an event too.
    checkState(callback) {
      if (fake.startCount === 0) return
      fake.setState(fake.state)
      callback(fake.state)
    },
    onDidUpdateState(listener) {
      stateListeners.add(listener)
      return { remove: () => stateListeners.delete(listener) }
    },
    scan: (_options, callback) => callback(),
    getDiscoveredPeripherals: (callback) => callback(null, fake.peripherals),
    // Stays pending while the peripheral is out of range.
    connect(id, _options, callback) {
      fake.connectedIds.add(id)
      if (findPeripheral(id)) callback()
    },
    disconnect(id, _force, callback) {
      fake.connectedIds.delete(id)
      callback()
    },
    retrieveServices: (id, _serviceUuids, callback) => callback(null, findPeripheral(id)),
    getMaximumWriteValueLengthForWithoutResponse: (_id, callback) => callback(null, 182),
    write: createWrite(true),
    writeWithoutResponse: createWrite(false),
  })

  return fake
}
