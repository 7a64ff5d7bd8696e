import { hideAsync } from 'expo-splash-screen';

export const splashScreen = { hide: hideAsync };
