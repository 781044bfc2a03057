import type { ExpoConfig } from 'expo/config';

const BUNDLE_ID = 'app.landside.driver';
const BRAND_COLOR = '#1659C9';

const IOS_PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Landside uses the camera to photograph an order and turn it into a trip.',
    NSMicrophoneUsageDescription: 'Landside uses the microphone to record an order and turn it into a trip.',
    NSPhotoLibraryUsageDescription: 'Landside reads the screenshot you choose to turn it into a trip.',
  },
  'zh-Hant': {
    NSCameraUsageDescription: 'Landside 需要使用相機拍下訂單，並轉成行程。',
    NSMicrophoneUsageDescription: 'Landside 需要使用麥克風錄下訂單，並轉成行程。',
    NSPhotoLibraryUsageDescription: 'Landside 需要讀取你選擇的截圖，並轉成行程。',
  },
};

const plugins: ExpoConfig['plugins'] = [
  './plugins/with-release-environment-check',
  // Mods run in reverse order, so this precedes expo-notifications to undo its entitlement.
  './plugins/without-push-entitlement',
  'expo-apple-authentication',
  ['expo-audio', { enableBackgroundPlayback: false, enableBackgroundRecording: false }],
  'expo-image-picker',
  ['expo-localization', { supportedLocales: Object.keys(IOS_PERMISSION_TEXTS) }],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
  ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
  ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
  [
    'expo-sharing',
    {
      ios: {
        enabled: true,
        appGroupId: `group.${BUNDLE_ID}`,
        activationRule: { supportsText: true, supportsImageWithMaxCount: 1 },
      },
      android: { enabled: true, singleShareMimeTypes: ['text/plain', 'image/*'] },
    },
  ],
  [
    'expo-splash-screen',
    { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
  ],
  '@sentry/react-native/expo',
];

const config: ExpoConfig = {
  name: 'Landside',
  slug: 'landside',
  version: '1.0.0',
  // The share extension takes a single scheme; the bundle id, for Google's redirect, is added per platform.
  scheme: 'landside',
  platforms: ['ios', 'android'],
  // expo-screen-orientation locks portrait on iOS, where the pick-up sign needs landscape declared.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: { ios: IOS_PERMISSION_TEXTS.en },
    'zh-Hant': { ios: IOS_PERMISSION_TEXTS['zh-Hant'] },
  },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...IOS_PERMISSION_TEXTS.en,
      UISupportedInterfaceOrientations: [
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ],
    },
  },
  android: {
    package: BUNDLE_ID,
    scheme: BUNDLE_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // Passengers' details stay out of cloud backups; the server restores them at sign-in.
    allowBackup: false,
    // Without an exact alarm, Android delivers a reminder up to an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins,
};

export default config;
