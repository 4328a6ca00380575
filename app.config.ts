import type { ConfigContext, ExpoConfig } from 'expo/config';

import permissionTexts from './assets/permissionTexts.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.foredue';
const CORAL = '#D66A4E';
const NAVY = '#1A1A2E';
const LIGHT_PAGE = '#FAFAF8';
const DARK_PAGE = '#0F111A';

/** `text/plain` is left out because expo-sharing reads it as a message and ignores its file. */
const SHARED_MIME_TYPES = [
  'application/pdf',
  'image/*',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/x-ofx',
  'application/vnd.intu.qfx',
  'application/xml',
  'text/xml',
  // Android has no type for the extensions .ofx and .qfx.
  'application/octet-stream',
];

const IOS_LOCALES = Object.keys(permissionTexts);
const ANDROID_LOCALES = IOS_LOCALES.map((locale) => (locale === 'zh-Hans' ? 'zh-CN' : locale));

/** Expo sets NODE_ENV to `production` whenever it makes a release bundle, in Xcode and Gradle too. */
function assertReleaseApiUrl(): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const isRelease = process.env.NODE_ENV === 'production' || process.env.EAS_BUILD_PROFILE === 'production';
  if (isRelease && !/^https:\/\/[^\s/]+(\/\S*[^\s/])?$/.test(apiUrl ?? '')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// address without a trailing slash in a release build, got ${apiUrl}`,
    );
  }
}

function buildShortcutIcon(name: string): { foregroundImage: string; backgroundColor: string } {
  return { foregroundImage: `./assets/shortcut-${name}.png`, backgroundColor: NAVY };
}

/** `config` is app.json, to which `eas init` writes the project's id. */
export default function getConfig({ config }: ConfigContext): ExpoConfig {
  assertReleaseApiUrl();
  return {
    ...config,
    name: 'Foredue',
    slug: 'foredue',
    scheme: 'foredue',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: CORAL,
    // Android words its permission prompts itself.
    locales: Object.fromEntries(
      Object.entries(permissionTexts).map(([locale, { camera, faceId, photos }]) => [
        locale,
        {
          ios: {
            NSCameraUsageDescription: camera,
            NSFaceIDUsageDescription: faceId,
            NSPhotoLibraryUsageDescription: photos,
          },
        },
      ]),
    ),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: NAVY,
      },
      // Libraries and Expo's template declare these for features that the app does not use.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.READ_MEDIA_IMAGES',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      'expo-background-task',
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-image-picker',
        {
          cameraPermission: permissionTexts.en.camera,
          photosPermission: permissionTexts.en.photos,
          microphonePermission: false,
        },
      ],
      ['expo-local-authentication', { faceIDPermission: permissionTexts.en.faceId }],
      ['expo-localization', { supportedLocales: { ios: IOS_LOCALES, android: ANDROID_LOCALES } }],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: CORAL, defaultChannel: 'reminders' }],
      [
        'expo-quick-actions',
        {
          androidIcons: {
            shortcut_add: buildShortcutIcon('add'),
            shortcut_scan: buildShortcutIcon('scan'),
            shortcut_expiring: buildShortcutIcon('expiring'),
          },
        },
      ],
      ['expo-secure-store', { faceIDPermission: permissionTexts.en.faceId, configureAndroidBackup: false }],
      [
        'expo-sharing',
        {
          ios: {
            enabled: true,
            appGroupId: `group.${APPLICATION_ID}`,
            activationRule: { supportsImageWithMaxCount: 25, supportsFileWithMaxCount: 25 },
          },
          android: {
            enabled: true,
            singleShareMimeTypes: SHARED_MIME_TYPES,
            multipleShareMimeTypes: SHARED_MIME_TYPES,
          },
        },
      ],
      './plugins/withDataExtractionRules',
      './plugins/withShareExtensionName',
      './plugins/withSingleUseLaunchIntent',
      './plugins/withTextRecognitionModel',
      [
        'expo-splash-screen',
        {
          image: './assets/splash-light.png',
          imageWidth: 120,
          backgroundColor: LIGHT_PAGE,
          dark: { image: './assets/splash-dark.png', backgroundColor: DARK_PAGE },
        },
      ],
    ],
  };
}
