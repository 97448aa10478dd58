import { dirname, join } from 'node:path';
import type { ExpoConfig } from 'expo/config';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const release = ['preview', 'production'].includes(process.env.EAS_BUILD_PROFILE ?? '');
if (release && !serverUrl?.startsWith('https://')) {
  throw new Error('Set EXPO_PUBLIC_SERVER_URL to the https:// address of your SkinGrade server.');
}

const notifeeLibs = join(dirname(require.resolve('@notifee/react-native/package.json')), 'android/libs');

const cameraPermission =
  'SkinGrade uses the camera to scan barcodes and photograph ingredient lists. Photos stay on this device.';

const config: ExpoConfig = {
  name: 'SkinGrade',
  slug: 'skingrade',
  scheme: 'skingrade',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.skingrade', config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.skingrade',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#6E2B54' },
    permissions: ['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'RECEIVE_BOOT_COMPLETED'],
    // What Expo's template and the libraries' manifests ask for, and the app never uses.
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'ACCESS_WIFI_STATE',
      'FOREGROUND_SERVICE',
      'ACCESS_NOTIFICATION_POLICY',
      'USE_FULL_SCREEN_INTENT',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ].map((name) => `android.permission.${name}`),
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    [
      'expo-build-properties',
      {
        ios: { enableSceneSupport: true },
        android: { extraMavenRepos: [notifeeLibs] },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#FAF6F0',
        dark: { backgroundColor: '#191513' },
      },
    ],
    './src/platform/reminder-icon.plugin.ts',
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission:
          'SkinGrade reads the ingredient list in a photo that you choose. The photo stays on this device.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
  ],
};

export default config;
