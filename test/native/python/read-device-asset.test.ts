import { Asset } from 'expo-asset';

import { readDeviceAsset } from '@/services/python/read-device-asset';

jest.mock('@/generated/runtime/worker.bin', () => 1);
jest.mock('@/generated/runtime/interpreter.bin', () => 2);
jest.mock('@/generated/runtime/stdlib.zip', () => 3);
jest.mock('@/generated/runtime/bootstrap.zip', () => 4);
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ base64: async () => `content of ${uri}` })),
}));

function mockLocalUri(getLocalUri) {
  Asset.fromModule.mockImplementation((assetId) => ({
    downloadAsync: async () => ({ localUri: getLocalUri(assetId) }),
  }));
}

it.each([
  ['worker', 'content of file:///cache/1'],
  ['interpreter', 'content of file:///cache/2'],
  ['stdlib', 'content of file:///cache/3'],
  ['bootstrap', 'content of file:///cache/4'],
])('reads the %s asset from its local file', async (name, expected) => {
  mockLocalUri((assetId) => `file:///cache/${assetId}`);
  expect(await readDeviceAsset(name)).toBe(expected);
});

it('rejects when the asset has no local file', async () => {
  mockLocalUri(() => null);
  await expect(readDeviceAsset('stdlib')).rejects.toThrow('Asset "stdlib" has no localUri');
});
