import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/**
 * Turns off the push support that expo-notifications adds. Mods run in reverse order, so this
 * plugin must precede expo-notifications in app.json.
 */
const withLocalNotificationsOnly: ConfigPlugin = (config) => {
  config = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    addMetaDataItemToMainApplication(application, 'firebase_analytics_collection_enabled', 'false');
    return modConfig;
  });
};

export default withLocalNotificationsOnly;
