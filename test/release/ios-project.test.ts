import fs from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import { prebuildProject } from './run-expo';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const iosDirectory = prebuildProject('ios');

function readProjectFile(relativePath) {
  return fs.readFileSync(path.join(iosDirectory, relativePath));
}

function readPlist(fileName) {
  return plist.parse(readProjectFile(`Snakelet/${fileName}`).toString());
}

const infoPlist = readPlist('Info.plist');
const privacyManifest = readPlist('PrivacyInfo.xcprivacy');
const xcodeProject = readProjectFile('Snakelet.xcodeproj/project.pbxproj').toString();

it('has no entitlements, push notifications included', () => {
  expect(readPlist('Snakelet.entitlements')).toEqual({});
});

it('has no background modes', () => {
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
});

it('asks only for the local network, which a build phase strips from a release', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(usageKeys).toEqual(['NSLocalNetworkUsageDescription']);
  expect(xcodeProject).toContain('Strip Local Network Keys for Release');
});

it('excludes AsyncStorage from iCloud backup', () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

it('declares no tracking and no collected data', () => {
  expect(privacyManifest).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

it.each([
  ['DiskSpace', 'E174.1'],
  ['FileTimestamp', 'C617.1'],
  ['SystemBootTime', '35F9.1'],
  ['UserDefaults', 'CA92.1'],
])('declares its use of the %s API with reason %s', (category, reason) => {
  expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  });
});

it('requires iOS 16.4, the oldest version that Pyodide supports', () => {
  const targets = xcodeProject.match(/(?<=IPHONEOS_DEPLOYMENT_TARGET = )[\d.]+/g);
  expect([...new Set(targets)]).toEqual(['16.4']);
});

it('locks an iPhone to portrait', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationPortraitUpsideDown',
  ]);
});

it('supports an iPad in all four orientations', () => {
  expect(xcodeProject).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});

it('has an app icon without an alpha channel', () => {
  const icon = readProjectFile(
    'Snakelet/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
  );
  expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});
