import { APPEARANCES } from './theme.js';

const { light, dark } = APPEARANCES;

// A development build installs beside the release and loads JavaScript from the local network.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
const appId = isDevelopmentBuild ? 'com.tallybus.monitor.dev' : 'com.tallybus.monitor';

/** Increment before each upload to a store. The version itself comes from package.json. */
const BUILD_NUMBER = 1;

// Expo's template and the libraries' manifests add these, or may after an upgrade.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.google.android.gms.permission.ACTIVITY_RECOGNITION',
];

export default {
  name: isDevelopmentBuild ? 'Tallybus Dev' : 'Tallybus',
  slug: 'tallybus',
  scheme: isDevelopmentBuild ? 'tallybus-dev' : 'tallybus',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(BUILD_NUMBER),
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopmentBuild,
      },
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: appId,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: light.colors.amber,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        // The corners of a wider tile would leave the 192 dp circle to which Android crops it.
        imageWidth: 144,
        backgroundColor: light.colors.surface,
        dark: { image: './assets/splash-icon.png', backgroundColor: dark.colors.surface },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Tallybus uses the camera to read students’ cards. It takes no pictures.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Tallybus shows the bus on the route map during a service. Your position is not saved or sent to the office.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    '@rnmapbox/maps',
  ],
};
