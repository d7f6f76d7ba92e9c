import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Raises the size limit of AsyncStorage's Android database from its default of 6 MB. */
const withAsyncStorageSize: ConfigPlugin<{ sizeInMb: number }> = (config, { sizeInMb }) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMb),
    );
    return modConfig;
  });

export default withAsyncStorageSize;
