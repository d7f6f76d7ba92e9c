import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'multiGet' | 'setItem' | 'multiRemove'
>;
