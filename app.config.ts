import type { ExpoConfig } from 'expo/config';
import { description, version } from './package.json';

const id = 'app.propertydefectchecklist';
const cameraPermission = 'The camera takes photos of defects and paper plans for your reports.';
const ground = { light: '#F4F3EF', dark: '#121619' };

/** Plans and backups, as Android and iOS name them. */
const mimeTypes = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'application/zip',
  'application/x-zip-compressed',
];
const typeIdentifiers = ['com.adobe.pdf', 'public.jpeg', 'public.png', 'public.zip-archive'];

const config: ExpoConfig = {
  name: 'Property Defect Checklist',
  slug: 'property-defect-checklist',
  scheme: 'property-defect-checklist',
  description,
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: ground.light,
  ios: {
    bundleIdentifier: id,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Plan or backup',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: typeIdentifiers,
        },
      ],
    },
  },
  android: {
    package: id,
    allowBackup: false,
    softwareKeyboardLayoutMode: 'resize',
    adaptiveIcon: {
      backgroundImage: './assets/android-background.png',
      foregroundImage: './assets/android-foreground.png',
      monochromeImage: './assets/android-foreground.png',
    },
    permissions: ['CAMERA'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        category: 'DEFAULT',
        data: [{ scheme: 'content' }, ...mimeTypes.map((mimeType) => ({ mimeType }))],
      },
    ],
  },
  web: { bundler: 'metro', output: 'single' },
  // Only the web build sets it: on phones and in development it would break asset addresses.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        // Android cuts a circle 192 wide, which must clear the picture's corners.
        imageWidth: 128,
        backgroundColor: ground.light,
        dark: { backgroundColor: ground.dark },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission,
        // Never shown, but App Store Connect wants it of any app that links the Photos library.
        photosPermission: 'Photos that you choose are added to your reports.',
        microphonePermission: false,
      },
    ],
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: mimeTypes } }],
    './plugins/with-android-privacy',
    './plugins/with-open-in',
  ],
};

export default config;
