import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

import { version } from './package.json';

const APP_ID = 'org.charitymembership.hub';
/** From `npx eas-cli init`, which cannot write it into this file by itself. */
const EAS_PROJECT_ID = '';
const ACCENT = '#5B2A6B';
const MICROPHONE_REASON = 'To record a voice note that you want to send.';

// An app that reached a store without its server's address would be offline for good.
if (process.env.EAS_BUILD && !/^https:\/\/.+\/api$/.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
  throw new Error('Set EXPO_PUBLIC_API_URL to the https PUBLIC_URL followed by /api.');
}

const config: ExpoConfig = {
  name: 'Community Hub',
  slug: 'charity-membership',
  version,
  scheme: 'communityhub',
  icon: './assets/icon.png',

  ios: {
    bundleIdentifier: APP_ID,
    userInterfaceStyle: 'light',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: ACCENT },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      // Only for notifications that an app schedules itself.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  web: { output: 'single' },
  extra: EAS_PROJECT_ID ? { eas: { projectId: EAS_PROJECT_ID } } : {},
  plugins: [
    [
      'expo-image-picker',
      {
        cameraPermission: 'To take a photo that you want to send.',
        photosPermission: 'To choose a photo that you want to send.',
        microphonePermission: MICROPHONE_REASON,
      },
    ],
    ['expo-audio', { microphonePermission: MICROPHONE_REASON, enableBackgroundPlayback: false }],
    ['expo-notifications', { icon: './assets/icon-foreground.png', color: ACCENT }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 200, backgroundColor: ACCENT },
    ],
    // An app built with the iOS 27 SDK does not launch without it.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // All five languages read left to right, also on an employer's old phone set to Arabic.
    ['expo-localization', { supportsRTL: false }],
  ],
};

/** The picker opens no camera on Android 7 to 9 without this permission. No later Android is asked for it. */
const withOldAndroidCamera: ConfigPlugin = (app) =>
  withAndroidManifest(app, (mod) => {
    const { manifest } = mod.modResults;
    const permission = {
      'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    };
    const others = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => $['android:name'] !== permission['android:name'],
    );
    manifest['uses-permission'] = [...others, { $: permission }];
    return mod;
  });

export default withOldAndroidCamera(config);
