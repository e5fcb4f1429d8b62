const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require("expo/config-plugins")

const COLOR_NAME = "colorAccent"

/** @param {string} value */
function createColorMod(value) {
  return (config) => {
    config.modResults = AndroidConfig.Colors.assignColorValue(config.modResults, {
      name: COLOR_NAME,
      value,
    })
    return config
  }
}

/**
 * Sets the color of Android's date dialog and text selection handles.
 * @type {import("expo/config-plugins").ConfigPlugin<{ light: string, dark: string }>}
 */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  config = withAndroidColors(config, createColorMod(light))
  config = withAndroidColorsNight(config, createColorMod(dark))
  return withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    })
    return stylesConfig
  })
}
