export interface License {
  id: string;
  name: string;
  /** Empty for a library that is embedded in another and does not report its version. */
  version: string;
  licenseName: string;
  text: string;
}

/** The format that `npm run build:licenses` writes. Libraries with the same text share one copy. */
export interface LicenseFile {
  libraries: (Omit<License, 'text'> & { textId: string })[];
  textsById: Record<string, string>;
}

/** Sorted by name. Metro evaluates the file on the first call, so start-up does not load it. */
export function loadLicenses(): License[] {
  const { libraries, textsById }: LicenseFile = require('@/generated/licenses.json');
  return libraries.map(({ textId, ...library }) => ({ ...library, text: textsById[textId] ?? '' }));
}
