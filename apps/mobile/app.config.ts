import type { ExpoConfig } from 'expo/config';

// A phone build reads two settings from the environment or from `.env` in this folder:
// EXPO_PUBLIC_SERVER_URL, the server's address, and the optional EXPO_PUBLIC_SENTRY_DSN.

const APP_ID = 'org.lectern.app';
const ICON_BACKGROUND = '#000000';

const config: ExpoConfig = {
  name: 'Lectern',
  slug: 'lectern',
  scheme: 'lectern',
  version: '0.1.0',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'light',
  updates: { enabled: false },
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      // The share sheet's Save Image needs this.
      NSPhotoLibraryAddUsageDescription:
        'Lectern saves the pictures you choose, such as a certificate, to your photos.',
      NSLocalNetworkUsageDescription:
        'Lectern connects to your institution’s server on this network.',
    },
  },
  android: {
    package: APP_ID,
    // Expo's template asks to draw over other apps.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      backgroundColor: ICON_BACKGROUND,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 140, backgroundColor: ICON_BACKGROUND },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Lectern uploads the photos you choose, such as a logo or your homework.',
        cameraPermission: 'Lectern uses the camera for photos you upload and for live lessons.',
        microphonePermission: 'Lectern uses the microphone so that you can speak in live lessons.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', { barcodeScannerEnabled: false }],
    'expo-video',
    '@react-native-community/datetimepicker',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
