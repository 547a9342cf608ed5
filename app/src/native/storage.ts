import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Small durable values. The library itself uses IndexedDB in a browser. */
export const storage = createAsyncStorage('kochi');
