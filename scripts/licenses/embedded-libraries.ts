import { readVendoredText, type Library } from './library';
import { readLicenseText } from './package-license';
import { resolvePackage } from './shipped-packages';

type LibraryRow = [name: string, version: string, licenseName: string, textBaseName: string];

// Compiled into Pyodide's WebAssembly. A unit test compares the versions with the interpreter's.
const INTERPRETER_LIBRARIES: LibraryRow[] = [
  ['CPython', '3.14.2', 'Python-2.0', 'python'],
  ['CPython incorporated software', '3.14.2', 'Various', 'python-incorporated-software'],
  ['bzip2', '', 'bzip2-1.0.6', 'bzip2'],
  ['Emscripten', '5.0.3', 'MIT', 'emscripten'],
  ['Expat', '2.7.3', 'MIT', 'expat'],
  ['HACL*', '', 'MIT', 'hacl'],
  ['libffi', '', 'MIT', 'libffi'],
  ['libmpdec', '2.5.1', 'BSD-2-Clause', 'libmpdec'],
  ['musl', '', 'MIT', 'musl'],
  ['SQLite', '3.39.0', 'Public domain', 'sqlite'],
  ['zlib', '1.3.1', 'Zlib', 'zlib'],
  ['Zstandard', '1.5.7', 'BSD-3-Clause', 'zstandard'],
];

// The icon font, and the libraries that Gradle and CocoaPods link.
const APP_LIBRARIES: LibraryRow[] = [
  ['Ionicons', '', 'MIT', 'ionicons'],
  ['double-conversion', '', 'BSD-3-Clause', 'double-conversion'],
  ['fast_float', '', 'MIT', 'fast-float'],
  ['fmt', '', 'MIT', 'fmt'],
  ['glog', '', 'BSD-3-Clause', 'glog'],
  ['Android Jetpack and Material Components', '', 'Apache-2.0', 'apache-2.0'],
  ['Folly', '', 'Apache-2.0', 'apache-2.0'],
  ['Kotlin', '', 'Apache-2.0', 'apache-2.0'],
  ['OkHttp and Okio', '', 'Apache-2.0', 'apache-2.0'],
];

/** Returns the shipped libraries that are not npm packages of their own. */
export function listEmbeddedLibraries(projectDirectory: string): Library[] {
  // The engine and its compiler are released together under one version.
  const hermes = resolvePackage('hermes-compiler', projectDirectory);
  return [
    {
      name: 'Hermes',
      version: hermes.version,
      licenseName: hermes.license,
      text: readLicenseText(hermes),
    },
    ...[...INTERPRETER_LIBRARIES, ...APP_LIBRARIES].map(
      ([name, version, licenseName, textBaseName]) => ({
        name,
        version,
        licenseName,
        text: readVendoredText(textBaseName),
      }),
    ),
  ];
}
