export type BluetoothState = "ready" | "off" | "denied"

export type BluetoothService = {
  /** The permission that Bluetooth needs, as this system's settings name it. */
  permissionName: "bluetooth" | "nearby_devices" | "location"
  /** Shows the system's permission prompt if it is needed, then resolves with the state. */
  ensureBluetoothAccess(): Promise<BluetoothState>
  /** Reads the state after `ensureBluetoothAccess`, without showing the prompt again. */
  getState(): Promise<BluetoothState>
  /** Calls `listener` when Bluetooth is switched on or off. Returns the unsubscribe function. */
  subscribeToPowerChange(listener: () => void): () => void
}
