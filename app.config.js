const { androidFirebaseFile, iosFirebaseFile, hasFirebase } = require('./firebase.config');

const APPLICATION_ID = 'co.trato.app';
const BRAND_COLOR = '#E01A66';
const CAMERA_PERMISSION = 'Trato usa la cámara para tomar las fotos de tu vehículo.';
const FIREBASE_PLUGINS = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  './plugins/withDynamicFrameworks',
];

if (!process.env.SERVER_URL) {
  throw new Error('SERVER_URL must be set to the API address, such as https://api.example.com.');
}

module.exports = {
  name: 'Trato',
  slug: 'trato',
  scheme: 'trato',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: iosFirebaseFile,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'es' },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: androidFirebaseFile,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
    },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.ACCESS_WIFI_STATE',
      // Alerts are local and immediate, so none is pushed or rescheduled.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Listed first because config mods run in reverse order.
    './plugins/withoutPushEntitlement',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: '#F9F9F9' },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Trato usa tus fotos para mostrar tu vehículo en la publicación.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['es', 'en'] }],
    // These plugins fail without a Firebase configuration file.
    ...(hasFirebase ? FIREBASE_PLUGINS : []),
  ],
  extra: { serverUrl: process.env.SERVER_URL.replace(/\/$/, ''), hasFirebase },
};
