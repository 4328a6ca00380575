import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './types';

export function createKeyValueStoreAdapter(): KeyValueStore {
  return AsyncStorage;
}
