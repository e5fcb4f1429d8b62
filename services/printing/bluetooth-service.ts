// SCAFFOLD
export type BluetoothService = object
