import fs from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { listShippedPackages } from '@/scripts/licenses/shipped-packages';
import { PROJECT_DIRECTORY } from '@/scripts/project-directory';

import { prebuildProject } from './run-expo';

const { getMainActivity, getMainApplication, getMainApplicationMetaDataValue } =
  AndroidConfig.Manifest;

const androidDirectory = prebuildProject('android');

function readXml(relativePath) {
  return XML.readXMLAsync({ path: path.resolve(androidDirectory, 'app/src', relativePath) });
}

/** Applies Gradle's merge rule for permissions to the manifests of the app and its npm packages. */
async function listMergedPermissions(buildType) {
  const libraryDirectories = listShippedPackages(PROJECT_DIRECTORY).map(({ name, directory }) =>
    path.join(directory, name === 'react-native' ? 'ReactAndroid' : 'android'),
  );
  const manifestPaths = [path.join(androidDirectory, 'app'), ...libraryDirectories]
    .flatMap((directory) => [`${directory}/src/main`, `${directory}/src/${buildType}`])
    .map((sourceDirectory) => path.join(sourceDirectory, 'AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  const manifests = await Promise.all(manifestPaths.map(readXml));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  return [...permissions].sort();
}

let mainManifest;
let releaseManifest;

beforeAll(async () => {
  mainManifest = await readXml('main/AndroidManifest.xml');
  releaseManifest = await readXml('release/AndroidManifest.xml');
});

describe('permissions', () => {
  it('are limited to reminders and haptics in a release build', async () => {
    expect(await listMergedPermissions('release')).toEqual([
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ]);
  });

  it('include INTERNET in a debug build', async () => {
    expect(await listMergedPermissions('debug')).toContain('android.permission.INTERNET');
  });

  it.each([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.READ_APP_BADGE',
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('exclude %s, which a Maven dependency declares', (name) => {
    expect(releaseManifest.manifest['uses-permission']).toContainEqual({
      $: { 'android:name': name, 'tools:node': 'remove' },
    });
  });
});

it('turns off backup', () => {
  expect(getMainApplication(mainManifest).$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

it.each(['cloud-backup', 'device-transfer'])('excludes all storage from %s', async (section) => {
  const rules = await readXml('main/res/xml/data_extraction_rules.xml');
  expect(rules['data-extraction-rules'][section][0].exclude.map(({ $ }) => $)).toEqual(
    ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({ domain, path: '.' })),
  );
});

it('turns off Firebase auto-initialisation', () => {
  expect(
    getMainApplicationMetaDataValue(mainManifest, 'firebase_messaging_auto_init_enabled'),
  ).toBe('false');
});

it('opts out of WebView usage statistics', () => {
  expect(releaseManifest.manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'android.webkit.WebView.MetricsOptOut', 'android:value': 'true' },
  });
});

it('raises the AsyncStorage size limit to 512 MB', () => {
  const properties = fs.readFileSync(path.join(androidDirectory, 'gradle.properties'), 'utf8');
  expect(properties).toMatch(/^AsyncStorage_db_size_in_MB=512$/m);
});

it('locks the orientation to portrait', () => {
  expect(getMainActivity(mainManifest).$['android:screenOrientation']).toBe('portrait');
});

it('keeps a left-to-right layout in every locale', () => {
  expect(getMainApplication(mainManifest).$['android:supportsRtl']).toBe('false');
});

it('lets the app set the style of the navigation bar', async () => {
  const { getAppThemeGroup, getStylesGroupAsObject } = AndroidConfig.Styles;
  const styles = await readXml('main/res/values/styles.xml');
  expect(getStylesGroupAsObject(styles, getAppThemeGroup())).toMatchObject({
    'android:enforceNavigationBarContrast': 'false',
  });
});

it.each([
  ['values', LIGHT_COLORS],
  ['values-night', DARK_COLORS],
])('uses the theme colours in res/%s', async (directoryName, colors) => {
  const resources = await readXml(`main/res/${directoryName}/colors.xml`);
  expect(AndroidConfig.Colors.getColorsAsObject(resources)).toMatchObject({
    colorAccent: colors.link,
    splashscreen_background: colors.background,
  });
});

it.each([
  'mipmap-xxxhdpi/ic_launcher_foreground.webp',
  'mipmap-xxxhdpi/ic_launcher_background.webp',
  'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
  'drawable-xxxhdpi/notification_icon.png',
  'drawable-night-xxxhdpi/splashscreen_logo.png',
])('generates the icon %s', (relativePath) => {
  expect(fs.existsSync(path.join(androidDirectory, 'app/src/main/res', relativePath))).toBe(true);
});
