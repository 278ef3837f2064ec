import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;
const RESOURCE_NAME = 'colorAccent';

/** Replaces the default teal of Android's alerts, date and time pickers and text selection. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (
  config,
  { light, dark },
) => {
  config = withAndroidColors(config, (modConfig) => ({
    ...modConfig,
    modResults: Colors.assignColorValue(modConfig.modResults, {
      name: RESOURCE_NAME,
      value: light,
    }),
  }));
  config = withAndroidColorsNight(config, (modConfig) => ({
    ...modConfig,
    modResults: Colors.assignColorValue(modConfig.modResults, { name: RESOURCE_NAME, value: dark }),
  }));
  return withAndroidStyles(config, (modConfig) => ({
    ...modConfig,
    modResults: Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: RESOURCE_NAME,
      value: `@color/${RESOURCE_NAME}`,
    }),
  }));
};

export default withAndroidAccentColor;
