import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const BUNDLE_IDENTIFIER = 'app.punnet.mobile';
const CAMERA_PERMISSION = 'Punnet uses the camera to scan barcodes and to photograph recipes.';
const PHOTOS_PERMISSION = 'Punnet reads a recipe from the photo that you choose.';

const googleUrlScheme = process.env.GOOGLE_IOS_URL_SCHEME;

function declareCollectedData(type: string) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: type !== 'CrashData',
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  };
}

function declareAccessedApi(category: string, reason: string) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  };
}

const plugins: NonNullable<ExpoConfig['plugins']> = [
  'expo-router',
  'expo-apple-authentication',
  'expo-font',
  'expo-image',
  'expo-sharing',
  'expo-status-bar',
  'expo-web-browser',
  ['expo-localization', { supportedLocales: ['en', 'fr'] }],
  ['expo-notifications', { color: '#47682C' }],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-camera',
    { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission: CAMERA_PERMISSION,
      photosPermission: PHOTOS_PERMISSION,
      microphonePermission: false,
    },
  ],
  [
    'expo-share-intent',
    {
      iosActivationRules: {
        NSExtensionActivationSupportsText: true,
        NSExtensionActivationSupportsWebURLWithMaxCount: 1,
        NSExtensionActivationSupportsWebPageWithMaxCount: 1,
        NSExtensionActivationSupportsImageWithMaxCount: 1,
      },
      androidIntentFilters: ['text/*', 'image/*'],
    },
  ],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 160,
      backgroundColor: '#EFF6E0',
      dark: { backgroundColor: '#0A130D' },
    },
  ],
  [
    '@sentry/react-native/expo',
    { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
  ],
];

// The Google plugin refuses to run without the reversed iOS client ID.
if (googleUrlScheme) {
  plugins.push(['react-native-nitro-google-signin', { iosUrlScheme: googleUrlScheme }]);
}

const config: ExpoConfig = {
  name: 'Punnet',
  slug: 'punnet',
  version: '1.0.0',
  scheme: googleUrlScheme ? ['punnet', googleUrlScheme] : 'punnet',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    fr: {
      ios: {
        NSCameraUsageDescription:
          'Punnet utilise l’appareil photo pour scanner des codes-barres et photographier des recettes.',
        NSPhotoLibraryUsageDescription: 'Punnet lit la recette sur la photo que vous choisissez.',
      },
    },
  },
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        'EmailAddress',
        'Name',
        'UserID',
        'PhotosorVideos',
        'PurchaseHistory',
        'SearchHistory',
        'OtherUserContent',
        'CrashData',
      ].map(declareCollectedData),
      NSPrivacyAccessedAPITypes: [
        declareAccessedApi('UserDefaults', 'CA92.1'),
        declareAccessedApi('FileTimestamp', 'C617.1'),
        declareAccessedApi('SystemBootTime', '35F9.1'),
        declareAccessedApi('DiskSpace', 'E174.1'),
      ],
    },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#28502E' },
    // Without it, Android 12 and later may deliver a cooking timer's notification late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it to take a photo on Android 7 to 9.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins,
  experiments: { typedRoutes: true, reactCompiler: true },
};

// Android caps AsyncStorage at 6 MB by default, and a full cache would block the write queue.
export default withGradleProperties(config, (gradleConfig) => {
  const key = 'AsyncStorage_db_size_in_MB';
  if (!gradleConfig.modResults.some((entry) => 'key' in entry && entry.key === key)) {
    gradleConfig.modResults.push({ type: 'property', key, value: '64' });
  }
  return gradleConfig;
});
