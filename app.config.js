const colors = require("./lib/colors.json")
const { version } = require("./package.json")

const APPLICATION_ID = "app.bakhiya"
const BUILD_NUMBER = 1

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
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    // Declared by the Expo template or by libraries, for features that the app does not use.
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.hardware.usb.UsbAccessory",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: colors.light.hero,
    },
  },
  plugins: [
    "./plugins/with-async-storage-size",
    [
      "./plugins/with-android-accent-color",
      { light: colors.light.primary, dark: colors.dark.primary },
    ],
    // An app built with the iOS 27 SDK aborts at launch without the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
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
