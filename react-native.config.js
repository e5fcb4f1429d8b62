module.exports = {
  dependencies: {
    // Its iOS side cannot send raw bytes. iOS prints through react-native-ble-manager.
    "react-native-thermal-receipt-printer-image-qr": { platforms: { ios: null } },
    // A peer dependency of the printer library, used only for network printers.
    "react-native-ping": { platforms: { android: null, ios: null } },
  },
}
