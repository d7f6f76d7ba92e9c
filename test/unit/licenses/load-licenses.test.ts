import { execFileSync } from 'node:child_process';

import { dependencies } from '@/package.json';
import { readLicenseText } from '@/scripts/licenses/package-license';
import { loadLicenses } from '@/services/licenses';

const licenses = loadLicenses();
const licensesByName = Object.fromEntries(licenses.map((license) => [license.name, license]));

const PRINT_VERSIONS = `
import decimal, json, platform, pyexpat, sqlite3, sys, zlib
from compression import zstd
print(json.dumps({name: {"version": version} for name, version in {
    "CPython": platform.python_version(),
    "Emscripten": "%d.%d.%d" % sys._emscripten_info.emscripten_version,
    "Expat": "%d.%d.%d" % pyexpat.version_info,
    "libmpdec": decimal.__libmpdec_version__,
    "SQLite": sqlite3.sqlite_version,
    "zlib": zlib.ZLIB_VERSION,
    "Zstandard": zstd.zstd_version,
}.items()}))`;

it('lists every direct dependency except the build-time plugin', () => {
  const missingNames = Object.keys(dependencies).filter((name) => !licensesByName[name]);
  expect(missingNames).toEqual(['expo-build-properties']);
});

it.each(['@expo/cli', 'metro', '@babel/core', 'jest'])('omits the tool %s', (name) => {
  expect(licensesByName[name]).toBeUndefined();
});

it.each([
  ['immer', 'Michel Weststrate'],
  ['@expo-google-fonts/rubik', 'SIL OPEN FONT LICENSE'],
  ['@expo-google-fonts/ibm-plex-mono', 'IBM Corp.'],
  ['Ionicons', 'Ionic'],
  ['Hermes', 'Meta Platforms'],
  ['pyodide', 'Mozilla Public License Version 2.0'],
  ['CPython', 'PYTHON SOFTWARE FOUNDATION LICENSE VERSION 2'],
])('has the licence text of %s', (name, expectedText) => {
  expect(licensesByName[name].text).toContain(expectedText);
});

it('has a licence name and a text for every library', () => {
  expect(licenses.filter(({ licenseName, text }) => !licenseName || !text)).toEqual([]);
});

it('has no paragraph too long for one Text, which iOS draws as one bitmap', () => {
  const paragraphs = licenses.flatMap(({ text }) => text.split('\n\n'));
  expect(paragraphs.filter((paragraph) => paragraph.length > 2_000)).toEqual([]);
});

it('gives every library a unique id', () => {
  expect(new Set(licenses.map(({ id }) => id)).size).toBe(licenses.length);
});

it('lists the versions that the installed interpreter reports', () => {
  const script = 'require("pyodide").loadPyodide().then((api) => api.runPython(process.argv[1]))';
  const stdout = execFileSync(process.execPath, ['-e', script, PRINT_VERSIONS], {
    encoding: 'utf8',
  });
  expect(licensesByName).toMatchObject(JSON.parse(stdout));
});

it('fails the build for a package without a licence file', () => {
  expect(() => readLicenseText({ name: 'unlicensed', directory: __dirname })).toThrow(
    'Package "unlicensed" has no licence file',
  );
});
