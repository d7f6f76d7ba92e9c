import fs from 'node:fs';
import path from 'node:path';

export interface InstalledPackage {
  name: string;
  version: string;
  license: string;
  directory: string;
  dependencies?: Record<string, string>;
}

// Build tools, type declarations and web-only code that libraries declare as `dependencies`.
// test/release/export.test.ts fails if a package that Metro bundles is excluded here.
const UNSHIPPED_PREFIXES = [
  '@babel/plugin-',
  '@babel/preset-',
  '@expo/config',
  '@expo/metro',
  '@standard-schema/',
  '@types/',
  'babel-',
];
const UNSHIPPED_NAMES = new Set([
  '@babel/types',
  '@egjs/hammerjs',
  '@expo/cli',
  '@expo/devtools',
  '@expo/env',
  '@expo/expo-modules-macros-plugin',
  '@expo/fingerprint',
  '@expo/image-utils',
  '@expo/local-build-cache-provider',
  '@expo/schema-utils',
  '@jest/schemas',
  '@react-native/codegen',
  '@react-native/community-cli-plugin',
  '@react-native/gradle-plugin',
  'badgin',
  'commander',
  'convert-source-map',
  'debug',
  'expo-build-properties',
  'expo-modules-autolinking',
  'fontfaceobserver',
  'hermes-compiler',
  'loose-envify',
  'metro-source-map',
  'react-devtools-core',
  'react-refresh',
  'sf-symbols-typescript',
  'tinyglobby',
  'type-fest',
  'ws',
  'xml2js',
  'yargs',
]);

function isShipped(name: string): boolean {
  return (
    !UNSHIPPED_NAMES.has(name) && !UNSHIPPED_PREFIXES.some((prefix) => name.startsWith(prefix))
  );
}

function readPackage(directory: string): InstalledPackage {
  return {
    ...JSON.parse(fs.readFileSync(path.join(directory, 'package.json'), 'utf8')),
    directory,
  };
}

/** Follows Node's lookup order. `require.resolve` fails where `exports` omits package.json. */
export function resolvePackage(name: string, fromDirectory: string): InstalledPackage {
  const directory = path.join(fromDirectory, 'node_modules', name);
  if (fs.existsSync(directory)) return readPackage(directory);
  const parentDirectory = path.dirname(fromDirectory);
  if (parentDirectory === fromDirectory) throw new Error(`Package "${name}" is not installed`);
  return resolvePackage(name, parentDirectory);
}

/** Returns the direct and transitive production dependencies, one entry per name and version. */
export function listShippedPackages(projectDirectory: string): InstalledPackage[] {
  const packagesById = new Map<string, InstalledPackage>();

  function visitDependencies({ dependencies = {}, directory }: InstalledPackage): void {
    for (const name of Object.keys(dependencies).filter(isShipped)) {
      const dependency = resolvePackage(name, directory);
      const id = `${dependency.name}@${dependency.version}`;
      if (packagesById.has(id)) continue;
      packagesById.set(id, dependency);
      visitDependencies(dependency);
    }
  }

  visitDependencies(readPackage(projectDirectory));
  return [...packagesById.values()];
}
