// The store configuration. `expo prebuild` generates both native projects from it.
const APP_IDENTIFIER = 'com.workmark.app';
const ACCENT_COLOUR = '#F2C31B';

const CAMERA_PERMISSION_TEXT = 'Workmark uses the camera to take photos of your work for the job record.';
const LOCATION_PERMISSION_TEXT =
  'Workmark records where each photo was taken, so your reports show you were on site. It only checks while the camera is open.';
const PHOTOS_PERMISSION_TEXT =
  'Workmark opens your photos so you can choose a company logo or add photos to a project.';
const LOCAL_NETWORK_PERMISSION_TEXT = 'Workmark connects to your company’s server when it is on the same network.';
// Never shown. expo-location links Core Motion whatever its options, and App Store Connect refuses a binary that
// does so without this text (https://github.com/expo/expo/issues/49319).
const MOTION_PERMISSION_TEXT = 'Workmark does not read or record your motion or fitness activity.';

// Libraries and Expo's template declare these. The app reaches outside files only through the system pickers.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const COLLECTED_DATA_TYPES = [
  'NSPrivacyCollectedDataTypeEmailAddress',
  'NSPrivacyCollectedDataTypeName',
  'NSPrivacyCollectedDataTypeOtherUserContent',
  'NSPrivacyCollectedDataTypePhoneNumber',
  'NSPrivacyCollectedDataTypePhotosorVideos',
  'NSPrivacyCollectedDataTypePhysicalAddress',
  'NSPrivacyCollectedDataTypePreciseLocation',
  'NSPrivacyCollectedDataTypeUserID',
];

// The categories that the native libraries declare in their own PrivacyInfo.xcprivacy files.
const REASONS_BY_API_CATEGORY = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: dataType,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: category,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

// Expo evaluates this file with NODE_ENV=production when it bundles a release, so throwing here fails that build.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (process.env.NODE_ENV === 'production' && URL.parse(apiUrl)?.protocol !== 'https:') {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address in a release build, received "${apiUrl}"`);
}

const buildNumber = Number(process.env.BUILD_NUMBER ?? 1);
if (!Number.isInteger(buildNumber) || buildNumber < 1) {
  throw new Error(`BUILD_NUMBER must be a positive integer, received "${process.env.BUILD_NUMBER}"`);
}

export default {
  name: 'Workmark',
  slug: 'workmark',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  primaryColor: ACCENT_COLOUR,
  userInterfaceStyle: 'automatic',
  // For phones. iPads get every orientation from `supportsTablet`, and the navigator unlocks Android tablets.
  orientation: 'portrait',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocalNetworkUsageDescription: LOCAL_NETWORK_PERMISSION_TEXT },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: buildNumber,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      // Themed icons use only the alpha channel, so the one-colour foreground serves as both layers.
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOUR,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    'expo-background-task',
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    // `cameraPermission: false` here would remove the camera permission from the whole app.
    ['expo-image-picker', { photosPermission: PHOTOS_PERMISSION_TEXT, microphonePermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION_TEXT,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: MOTION_PERMISSION_TEXT,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 112, backgroundColor: '#FFFFFF', dark: { backgroundColor: '#0A0A0A' } },
    ],
  ],
};
