import { File } from 'expo-file-system';

import type { AssetName } from '@/python-runtime/protocol';

import { getRuntimeAsset } from './runtime-assets';

/** Reads a bundled asset as base64, encoded natively. */
export async function readDeviceAsset(name: AssetName): Promise<string> {
  // In a release build this uses no network: it yields the file in the app bundle on iOS, and a
  // cached copy of the raw resource on Android.
  const { localUri } = await getRuntimeAsset(name).downloadAsync();
  if (localUri === null) throw new Error(`Asset "${name}" has no localUri after downloadAsync`);
  return new File(localUri).base64();
}
