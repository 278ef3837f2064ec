import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** Sets `properties` in android/gradle.properties. */
const withAndroidBuildProperties: ConfigPlugin<Record<string, number>> = (config, properties) =>
  withGradleProperties(config, (modConfig) => {
    for (const [name, value] of Object.entries(properties)) {
      modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        modConfig.modResults,
        name,
        String(value),
      );
    }
    return modConfig;
  });

export default withAndroidBuildProperties;
