const { AndroidConfig, withGradleProperties } = require("expo/config-plugins")

// The Android default of 6 MB holds about 2,500 orders.
const DATABASE_SIZE_MB = "512"

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      DATABASE_SIZE_MB,
    )
    return gradleConfig
  })
}
