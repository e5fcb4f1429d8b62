import { PermissionsAndroid, Platform, type Permission } from "react-native"
import BleManager, { BleState } from "react-native-ble-manager"
import { waitForMilliseconds } from "@/lib/async"
import type { BluetoothService, BluetoothState } from "./bluetooth-service"
import { enforceNativeTimeout } from "./native-timeout"

const NEARBY_DEVICES_API_LEVEL = 31
const CALL_TIMEOUT_MS = 5000
// iOS reports `unknown` for as long as its permission prompt is open.
const STATE_TIMEOUT_MS = 60_000
const POLL_INTERVAL_MS = 200
const TRANSIENT_STATES = [BleState.Unknown, BleState.Resetting, BleState.TurningOn]

type PermissionName = BluetoothService["permissionName"]

const ANDROID_PERMISSIONS: Partial<Record<PermissionName, Permission[]>> = {
  nearby_devices: ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"],
  location: ["android.permission.ACCESS_FINE_LOCATION"],
}

function getPermissionName(): PermissionName {
  if (Platform.OS !== "android") return "bluetooth"
  return Platform.Version >= NEARBY_DEVICES_API_LEVEL ? "nearby_devices" : "location"
}

async function waitForStableState(): Promise<BleState> {
  for (let elapsedMs = 0; elapsedMs < STATE_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    const state = await enforceNativeTimeout("checkState", CALL_TIMEOUT_MS, BleManager.checkState())
    if (!TRANSIENT_STATES.includes(state)) return state
    await waitForMilliseconds(POLL_INTERVAL_MS)
  }
  return BleState.Unknown
}

export function createNativeBluetoothService(): BluetoothService {
  const permissionName = getPermissionName()
  const androidPermissions = ANDROID_PERMISSIONS[permissionName] ?? []
  let startPromise: Promise<void> | undefined

  async function getState(): Promise<BluetoothState> {
    const grants = await Promise.all(
      androidPermissions.map((name) => PermissionsAndroid.check(name)),
    )
    if (grants.includes(false)) return "denied"

    // On iOS, `start` raises the permission prompt, so it is deferred until the first use.
    startPromise ??= BleManager.start({ showAlert: false })
    const state = await enforceNativeTimeout("start", CALL_TIMEOUT_MS, startPromise)
      .then(waitForStableState)
      .catch(() => BleState.Unsupported)
    if (state === BleState.Unauthorized) return "denied"
    return state === BleState.On ? "ready" : "off"
  }

  return {
    permissionName,
    getState,

    async ensureBluetoothAccess() {
      if (Platform.OS === "android") await PermissionsAndroid.requestMultiple(androidPermissions)
      return getState()
    },

    subscribeToPowerChange(listener) {
      // `checkState` emits this event too, so a listener that reads the state would otherwise loop.
      let previousState: BleState | undefined
      const subscription = BleManager.onDidUpdateState(({ state }) => {
        if (state === previousState) return
        previousState = state
        listener()
      })
      return () => subscription.remove()
    },
  }
}
