import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withMainActivity,
} from 'expo/config-plugins';

/** Sets the app's language on Android, so that system dialogs use it whatever the phone's is. */
const withAndroidLanguage: ConfigPlugin<{ languageTag: string }> = (config, { languageTag }) => {
  config = withMainActivity(config, (modConfig) => {
    const locales = `androidx.core.os.LocaleListCompat.forLanguageTags("${languageTag}")`;
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: `    androidx.appcompat.app.AppCompatDelegate.setApplicationLocales(${locales})`,
      tag: 'app-language',
      // AppCompat requires the call to follow Activity.onCreate.
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });

  // Without these configChanges, setting the language would recreate the activity at start-up.
  return withAndroidManifest(config, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const configChanges = attributes['android:configChanges']?.split('|') ?? [];
    attributes['android:configChanges'] = [
      ...new Set([...configChanges, 'locale', 'layoutDirection']),
    ].join('|');
    return modConfig;
  });
};

export default withAndroidLanguage;
