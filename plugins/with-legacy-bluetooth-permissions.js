const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins")

// From API 31, BLUETOOTH_SCAN and BLUETOOTH_CONNECT replace these permissions.
const MAX_SDK_VERSION = "30"
const LEGACY_PERMISSIONS = [
  "android.permission.BLUETOOTH",
  "android.permission.BLUETOOTH_ADMIN",
  "android.permission.ACCESS_COARSE_LOCATION",
  "android.permission.ACCESS_FINE_LOCATION",
]

/**
 * Limits `LEGACY_PERMISSIONS` to API 30. The manifests of the Bluetooth libraries declare them for
 * every API level, so `tools:node="replace"` overrides those entries in the manifest merge.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withLegacyBluetoothPermissions(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults)
    const otherPermissions = (manifest["uses-permission"] ?? []).filter(
      (permission) => !LEGACY_PERMISSIONS.includes(permission.$["android:name"]),
    )
    const legacyPermissions = LEGACY_PERMISSIONS.map((name) => ({
      $: {
        "android:name": name,
        "android:maxSdkVersion": MAX_SDK_VERSION,
        "tools:node": "replace",
      },
    }))
    manifest["uses-permission"] = [...otherPermissions, ...legacyPermissions]
    return manifestConfig
  })
}
