import fs from 'node:fs';
import path from 'node:path';

import { readVendoredText } from './library';
import { resolvePackage, type InstalledPackage } from './shipped-packages';

const VENDORED_PACKAGE_NAMES = ['@ansi-tools/parser', 'boolbase', 'pyodide'];

// Meta publishes these without a licence file, under the same MIT licence as react-native.
const META_PACKAGE_PATTERN = /^(@react-native\/|metro-runtime$|hermes-compiler$)/;

/** Joins all licence files of the package. A font package has separate ones for code and font. */
export function readLicenseText({ name, directory }: InstalledPackage): string {
  const texts = fs
    .readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map((fileName) => fs.readFileSync(path.join(directory, fileName), 'utf8'));
  if (texts.length > 0) return texts.join('\n\n');
  if (VENDORED_PACKAGE_NAMES.includes(name)) return readVendoredText(name);
  if (META_PACKAGE_PATTERN.test(name)) {
    return readLicenseText(resolvePackage('react-native', directory));
  }
  throw new Error(`Package "${name}" has no licence file; add it to VENDORED_PACKAGE_NAMES`);
}
