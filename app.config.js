const colors = require("./lib/colors.json")
const { version } = require("./package.json")

const APPLICATION_ID = "app.bakhiya"

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Bakhiya",
  slug: "bakhiya",
  scheme: "bakhiya",
  version,
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: colors.light.hero,
    },
  },
  plugins: [
    "./plugins/with-async-storage-size",
    [
      "react-native-ble-manager",
      {
        neverForLocation: true,
        bluetoothAlwaysPermission:
          "Bakhiya uses Bluetooth to find your receipt printer and print receipts and slips.",
      },
    ],
    "./plugins/with-legacy-bluetooth-permissions",
    "@react-native-community/datetimepicker",
    [
      "expo-image-picker",
      {
        photosPermission: "Bakhiya opens your photos so that you can choose your shop's logo.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 120,
        backgroundColor: colors.light.background,
        dark: { image: "./assets/splash-icon.png", backgroundColor: colors.dark.background },
      },
    ],
  ],
}
