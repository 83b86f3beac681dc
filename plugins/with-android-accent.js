const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function createColorMod(value) {
  return (config) => {
    config.modResults = AndroidConfig.Colors.assignColorValue(config.modResults, {
      name: COLOR_NAME,
      value,
    });
    return config;
  };
}

function assignThemeColor(config) {
  config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return config;
}

/** Replaces AppCompat's default teal in Android's pickers, alerts and text selection handles. */
module.exports = function withAndroidAccent(config) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod('#2F6FED')],
    [withAndroidColorsNight, createColorMod('#8AB0FF')],
    [withAndroidStyles, assignThemeColor],
  ]);
};
