import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { assignColorValue } = AndroidConfig.Colors;
const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const COLOR_NAME = 'colorAccent';

/** Replaces AppCompat's teal in Android's time picker and text selection handles. */
const withAccentColor: ConfigPlugin<{ light: string; dark: string }> = (
  config,
  { light, dark },
) => {
  config = withAndroidColors(config, (modConfig) => {
    assignColorValue(modConfig.modResults, { name: COLOR_NAME, value: light });
    return modConfig;
  });
  config = withAndroidColorsNight(config, (modConfig) => {
    assignColorValue(modConfig.modResults, { name: COLOR_NAME, value: dark });
    return modConfig;
  });
  return withAndroidStyles(config, (modConfig) => {
    assignStylesValue(modConfig.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
};

export default withAccentColor;
