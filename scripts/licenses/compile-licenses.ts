import sortBy from 'lodash/sortBy';

import type { LicenseFile } from '@/services/licenses';

import { listEmbeddedLibraries } from './embedded-libraries';
import type { Library } from './library';
import { readLicenseText } from './package-license';
import { listShippedPackages } from './shipped-packages';
import { unwrapText } from './unwrap-text';

export function listLibraries(projectDirectory: string): Library[] {
  const packages = listShippedPackages(projectDirectory).map((installedPackage) => ({
    name: installedPackage.name,
    version: installedPackage.version,
    licenseName: installedPackage.license,
    text: readLicenseText(installedPackage),
  }));
  return [...packages, ...listEmbeddedLibraries(projectDirectory)];
}

/** Sorts by name, and stores each distinct text once, under the id of its first library. */
export function compileLicenses(libraries: Library[]): LicenseFile {
  const licenseFile: LicenseFile = { libraries: [], textsById: {} };
  const textIdsByText = new Map<string, string>();
  const sortedLibraries = sortBy(libraries, ({ name }) => name.replace('@', '').toLowerCase());
  for (const { text: wrappedText, ...library } of sortedLibraries) {
    const id = library.version ? `${library.name}@${library.version}` : library.name;
    const text = unwrapText(wrappedText);
    const textId = textIdsByText.get(text) ?? id;
    textIdsByText.set(text, textId);
    licenseFile.textsById[textId] = text;
    licenseFile.libraries.push({ id, ...library, textId });
  }
  return licenseFile;
}
