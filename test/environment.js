const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env")

const DEFAULT_TIME_ZONE = "Asia/Karachi"

function setTimeZone(timeZone = DEFAULT_TIME_ZONE) {
  process.env.TZ = timeZone
}

/** Exposes `setTimeZone`, because a test's own `process.env` is a copy that Date does not read. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    setTimeZone()
    this.global.setTimeZone = setTimeZone
  }

  handleTestEvent(event) {
    if (event.name === "test_done") setTimeZone()
  }
}
