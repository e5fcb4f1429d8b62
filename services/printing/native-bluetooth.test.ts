import { PermissionsAndroid, Platform } from "react-native"
import { installFakeBleManager } from "@/test/ble-manager.fake"
import { runTimersUntilSettled } from "@/test/run-timers"
import { createNativeBluetoothService } from "./native-bluetooth"

function mockAndroid({ apiLevel = 34, isGranted = true } = {}) {
  installFakeBleManager()
  jest.replaceProperty(Platform, "OS", "android")
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel)
  jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(isGranted)
  jest.spyOn(PermissionsAndroid, "requestMultiple").mockResolvedValue({})
}

beforeEach(() => {
  jest.useFakeTimers()
})

afterEach(() => {
  jest.restoreAllMocks()
})

describe("state", () => {
  it.each([
    ["on", "ready"],
    ["off", "off"],
    ["unsupported", "off"],
    ["unknown", "off"],
    ["unauthorized", "denied"],
  ])("maps a native state that stays %s to %s", async (state, expectedState) => {
    installFakeBleManager({ state })

    const statePromise = createNativeBluetoothService().ensureBluetoothAccess()

    expect(await runTimersUntilSettled(statePromise)).toBe(expectedState)
  })

  it("waits while the iOS permission prompt is open", async () => {
    const bleManager = installFakeBleManager({ state: "unknown" })
    setTimeout(() => bleManager.setState("on"), 20_000)

    const statePromise = createNativeBluetoothService().ensureBluetoothAccess()

    expect(await runTimersUntilSettled(statePromise)).toBe("ready")
  })

  it("does not start the native manager before the first use", () => {
    const bleManager = installFakeBleManager()

    createNativeBluetoothService()

    expect(bleManager.startCount).toBe(0)
  })

  it("starts the native manager once", async () => {
    const bleManager = installFakeBleManager()
    const bluetooth = createNativeBluetoothService()

    await Promise.all([bluetooth.ensureBluetoothAccess(), bluetooth.getState()])

    expect(bleManager.startCount).toBe(1)
  })
})

describe("subscribeToPowerChange", () => {
  it("ignores an event that repeats the previous state", () => {
    const bleManager = installFakeBleManager()
    const listener = jest.fn()
    createNativeBluetoothService().subscribeToPowerChange(listener)

    for (const state of ["off", "off", "on", "on"]) bleManager.setState(state)

    expect(listener).toHaveBeenCalledTimes(2)
  })
})

describe("Android permissions", () => {
  it.each([
    [30, ["android.permission.ACCESS_FINE_LOCATION"]],
    [31, ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]],
  ])("at API %i requests %j", async (apiLevel, expectedPermissions) => {
    mockAndroid({ apiLevel })

    await createNativeBluetoothService().ensureBluetoothAccess()

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions)
  })

  it("resolves with denied if the user refuses", async () => {
    mockAndroid({ isGranted: false })

    expect(await createNativeBluetoothService().ensureBluetoothAccess()).toBe("denied")
  })

  it("does not prompt in getState", async () => {
    mockAndroid({ isGranted: false })

    await createNativeBluetoothService().getState()

    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled()
  })
})
