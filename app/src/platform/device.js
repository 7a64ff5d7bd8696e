import Constants from 'expo-constants';
import { modelName } from 'expo-device';
import { Linking, Platform } from 'react-native';

export const device = {
  model: modelName ?? Platform.OS,
  appVersion: Constants.expoConfig.version,
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
};
