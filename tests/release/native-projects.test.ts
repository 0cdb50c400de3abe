import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse as parsePlist } from 'plist';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { createScratchFolder, expo, RELEASE_SETTINGS } from './expo';

const IOS = 'ios/Hereabouts';
const ANDROID = 'android/app/src/main';

// Prebuild runs on a copy, so that a developer's own ios and android folders are left alone.
const project = await createScratchFolder();
const read = (path) => readFile(join(project, path), 'utf8');

let infoPlist, manifest;

beforeAll(async () => {
  for (const name of ['package.json', 'app.config.ts', 'config', 'assets']) {
    await cp(join('apps/mobile', name), join(project, name), { recursive: true });
  }
  await expo(project, ['prebuild', '--no-install'], {
    ...RELEASE_SETTINGS,
    GOOGLE_WEB_CLIENT_ID: 'web.apps.googleusercontent.com',
    GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com',
  });
  infoPlist = parsePlist(await read(`${IOS}/Info.plist`));
  manifest = await read(`${ANDROID}/AndroidManifest.xml`);
});

describe('the iOS project', () => {
  test('is named Hereabouts', () => {
    expect(infoPlist.CFBundleDisplayName).toBe('Hereabouts');
  });

  test('opens our links, and Google’s way back from sign-in', () => {
    const schemes = infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

    expect(schemes).toEqual(['hereabouts', 'app.hereabouts', 'com.googleusercontent.apps.ios']);
  });

  test('asks only for the camera, photos and location in use, each with our reason', () => {
    const prompts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(prompts)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('verification selfie'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('events and people near you'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('profile, events and chats'),
    });
  });

  test('allows no cleartext traffic', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });

  test('uses the scene life cycle', () => {
    expect(infoPlist).toHaveProperty('UIApplicationSceneManifest.UISceneConfigurations');
  });

  test('hands Google Maps its key', async () => {
    expect(await read(`${IOS}/AppDelegate.swift`)).toContain('provideAPIKey("ios-map-key")');
  });

  test('may use Sign in with Apple', async () => {
    expect(await read(`${IOS}/Hereabouts.entitlements`)).toContain(
      'com.apple.developer.applesignin',
    );
  });

  test('has an icon without transparency, as the App Store demands', async () => {
    const icon = join(project, IOS, 'Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png');

    expect(await sharp(icon).metadata()).toMatchObject({ width: 1024, hasAlpha: false });
  });

  test('shows the logo at launch', async () => {
    expect(await read(`${IOS}/SplashScreen.storyboard`)).toContain('image="SplashScreenLogo"');
  });
});

describe('the Android project', () => {
  test('is named Hereabouts', async () => {
    expect(await read(`${ANDROID}/res/values/strings.xml`)).toContain('"app_name">Hereabouts<');
  });

  test('opens our links', () => {
    expect(manifest).toContain('android:scheme="hereabouts"');
  });

  test('asks only for the permissions that we use', () => {
    const kept = manifest.matchAll(/"android\.permission\.(\w+)"(?! tools:node="remove")/g);

    expect([...kept].map(([, name]) => name)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('allows no cleartext traffic', () => {
    expect(manifest).not.toMatch(/usesCleartextTraffic="true"|networkSecurityConfig/);
  });

  test('keeps the member’s data out of backups', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  test('hands Google Maps its key', () => {
    expect(manifest).toContain('"com.google.android.geo.API_KEY" android:value="android-map-key"');
  });

  test('has an adaptive icon that follows the phone’s theme', async () => {
    expect(await read(`${ANDROID}/res/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('<monochrome');
  });

  test('has its own notification icon', () => {
    expect(manifest).toContain('@drawable/notification_icon');
  });

  test('shows the logo at launch', async () => {
    expect(await read(`${ANDROID}/res/values/styles.xml`)).toContain('@drawable/splashscreen_logo');
  });
});
