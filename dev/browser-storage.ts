import AsyncStorage from '@react-native-async-storage/async-storage';
import * as indexedDb from 'idb-keyval';
import partition from 'lodash/partition';

import { parseContentId } from '@/domain/storage-keys';
import type { KeyValueStorage } from '@/services/key-value-storage';

function isChunkKey(key: string): boolean {
  return parseContentId(key) !== null;
}

/** In a browser AsyncStorage is `localStorage`, which holds 5 MB, so file chunks use IndexedDB. */
export const browserStorage: KeyValueStorage = {
  ...AsyncStorage,
  getAllKeys: async () => [
    ...(await AsyncStorage.getAllKeys()),
    ...(await indexedDb.keys<string>()),
  ],
  getItem: async (key) =>
    isChunkKey(key) ? ((await indexedDb.get<string>(key)) ?? null) : AsyncStorage.getItem(key),
  setItem: (key, value) =>
    isChunkKey(key) ? indexedDb.set(key, value) : AsyncStorage.setItem(key, value),
  multiRemove: async (keys) => {
    const [chunkKeys, recordKeys] = partition(keys, isChunkKey);
    await AsyncStorage.multiRemove(recordKeys);
    if (chunkKeys.length > 0) await indexedDb.delMany(chunkKeys);
  },
};
