import type { ExpoConfig } from 'expo/config';

import tokens from './src/shared/ui/theme/tokens.json';

const BUNDLE_ID = 'app.landside.driver';
const BRAND_COLOR = tokens.colors.light.accent;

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

/** Libraries declare these, and Gradle would merge them into the app's manifest. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Push messages and install tracking, from the dependencies of expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badge counts, from ShortcutBadger in expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const plugins: ExpoConfig['plugins'] = [
  './plugins/with-release-environment-check',
  ['./plugins/with-android-accent-color', { light: BRAND_COLOR, dark: tokens.colors.dark.accent }],
  // Mods run in reverse order, so these two precede the plugins whose output they change.
  './plugins/without-push-entitlement',
  './plugins/with-share-extension-name',
  'expo-apple-authentication',
  ['expo-audio', { enableBackgroundPlayback: false, enableBackgroundRecording: false }],
  'expo-image-picker',
  [
    'expo-localization',
    {
      // Android keeps only these resources, and libraries file their Traditional Chinese under zh-TW.
      supportedLocales: { ios: Object.keys(IOS_PERMISSION_TEXTS), android: ['en', 'zh-TW'] },
      // Otherwise a phone set to Arabic or Hebrew mirrors the English screens.
      supportsRTL: false,
    },
  ],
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
  primaryColor: BRAND_COLOR,
  locales: {
    en: { ios: IOS_PERMISSION_TEXTS.en },
    'zh-Hant': { ios: IOS_PERMISSION_TEXTS['zh-Hant'] },
  },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    usesAppleSignIn: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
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
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Passengers' details stay out of cloud backups; the server restores them at sign-in.
    allowBackup: false,
    // Without an exact alarm, Android delivers a reminder up to an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins,
};

export default config;
