const path = require('node:path');

const privacyManifest = require('./privacyManifest');
const { version } = require('../package.json');

/** Absolute, because dev/ is a second project root that reuses this configuration. */
const resolveAsset = (fileName) => path.join(__dirname, '../assets', fileName);

const CAMERA_PERMISSION = 'Evenkeel uses the camera to take your private progress photos.';
const FACE_ID_PERMISSION = 'Evenkeel uses Face ID to keep your progress photos private.';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Evenkeel',
  slug: 'evenkeel',
  scheme: 'evenkeel',
  version,
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  ios: {
    bundleIdentifier: 'app.evenkeel',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The default would lose the diary on a new phone when sync is off.
      RCTAsyncStorageExcludeFromBackup: false,
      // Plain HTTP reaches only the local network, where the development server runs.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: privacyManifest,
  },
  plugins: [
    './plugins/withoutPushEntitlement',
    './modules/cloud-sync/app.plugin',
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: resolveAsset('splash.png'),
        imageWidth: 160,
        backgroundColor: '#F2F3EB',
        dark: { image: resolveAsset('splash-dark.png'), backgroundColor: '#19231F' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: 'Evenkeel copies the photo you choose into your private progress photos.',
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
  ],
};
