import path from 'node:path';

import { AndroidConfig, withAndroidManifest, XML, type ConfigPlugin } from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** From Android 12, `allowBackup: false` stops cloud backup but not device-to-device transfer. */
const withDataExtractionRules: ConfigPlugin = (config) =>
  withAndroidManifest(config, async (modConfig) => {
    const { platformProjectRoot, introspect } = modConfig.modRequest;
    const exclude = STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } }));
    // `expo config --type introspect` runs this mod and must not write files.
    if (!introspect) {
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
        xml: {
          'data-extraction-rules': { 'cloud-backup': { exclude }, 'device-transfer': { exclude } },
        },
      });
    }
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

export default withDataExtractionRules;
