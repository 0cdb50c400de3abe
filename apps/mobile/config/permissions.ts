import type { ExpoConfig } from 'expo/config';

const REASONS = {
  location:
    'Hereabouts uses your location to show events and people near you. Others only ever see a rounded distance.',
  camera:
    'Hereabouts uses the camera for photos on your profile, events and chats, and for your verification selfie.',
  photos: 'Hereabouts uses the photos that you choose for your profile, events and chats.',
};

/** Each plugin asks for all that its library can do, unless told `false`. */
export const PERMISSION_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-location',
    {
      locationWhenInUsePermission: REASONS.location,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'expo-camera',
    {
      cameraPermission: REASONS.camera,
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission: REASONS.camera,
      photosPermission: REASONS.photos,
      microphonePermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
];

export const ANDROID_PERMISSIONS: ExpoConfig['android'] = {
  // Without it, Android may deliver a reminder up to an hour late.
  permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  // WRITE_EXTERNAL_STORAGE stays: up to Android 9, the picker cannot take a photo without it.
  blockedPermissions: [
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.READ_EXTERNAL_STORAGE',
  ],
};
