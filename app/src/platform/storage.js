import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// The package's default export is its version 2 store, which holds 6 MB in total on Android.
export const storage = { openDatabase: createAsyncStorage };
