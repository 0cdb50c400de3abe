import { PHOTO_LIMITS } from '@hereabouts/contract';
import { location } from '@hereabouts/mobile/src/device/native/location';
import { photos } from '@hereabouts/mobile/src/device/native/photos';
import { system } from '@hereabouts/mobile/src/device/native/system';
import { tokenStore } from '@hereabouts/mobile/src/device/native/token-store';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';

jest.mock('expo-secure-store');
jest.mock('expo-location');
jest.mock('expo-image-picker');
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

describe('the token store', () => {
  beforeEach(() => AsyncStorage.clear());

  test('keeps the token in secure storage and nowhere else', async () => {
    await tokenStore.write('secret');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'secret');
    expect(AsyncStorage.setItem).not.toHaveBeenCalledWith(expect.anything(), 'secret');
  });

  test('ignores a token that an earlier install left in the keychain', async () => {
    SecureStore.getItemAsync.mockResolvedValue('left behind');

    expect(await tokenStore.read()).toBeNull();
  });

  test('takes a token that cannot be decrypted as none', async () => {
    await tokenStore.write('secret');
    SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt'));

    expect(await tokenStore.read()).toBeNull();
  });
});

describe('location', () => {
  test.each([
    ['granted', { granted: true }, true],
    ['switched_off', { granted: true }, false],
    ['unasked', { granted: false, canAskAgain: true }, true],
    ['denied', { granted: false, canAskAgain: false }, true],
  ])('is %s with permission %j and services %j', async (access, permission, servicesOn) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    Location.hasServicesEnabledAsync.mockResolvedValue(servicesOn);

    expect(await location.access()).toBe(access);
  });

  describe('asked for while it is switched off', () => {
    beforeEach(() => {
      Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
      Location.hasServicesEnabledAsync.mockResolvedValue(false);
    });

    test('is granted when the member accepts the system’s dialog', async () => {
      Location.enableNetworkProviderAsync.mockImplementation(async () => {
        Location.hasServicesEnabledAsync.mockResolvedValue(true);
      });

      expect(await location.requestAccess()).toBe('granted');
    });

    test('stays off when they decline it', async () => {
      Location.enableNetworkProviderAsync.mockRejectedValue(new Error('Unsatisfied settings'));

      expect(await location.requestAccess()).toBe('switched_off');
    });
  });
});

describe('picking a photo', () => {
  /** The library holds one picture, whose size the picker reports as 0, as it can on a phone. */
  function libraryHolds({ bytes = 500_000, ...size }) {
    const saveAsync = jest.fn(async () => ({ uri: 'file:///small.jpg' }));
    const editor = { resize: jest.fn(), renderAsync: async () => ({ ...size, saveAsync }) };
    ImageManipulator.manipulate.mockReturnValue(editor);
    File.mockImplementation(() => ({ size: bytes }));
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: 'file:///original.heic', width: 0, height: 0 }],
    });
    return { resize: editor.resize, saveAsync };
  }

  test.each([
    [{ width: 4032, height: 3024 }, { width: 1600 }],
    [{ width: 3024, height: 4032 }, { height: 1600 }],
  ])('shrinks %j by its longest side', async (size, resized) => {
    const { resize } = libraryHolds(size);

    await photos.pick('library');

    expect(resize).toHaveBeenCalledWith(resized);
  });

  test('never enlarges a small one', async () => {
    const { resize } = libraryHolds({ width: 640, height: 480 });

    await photos.pick('library');

    expect(resize).not.toHaveBeenCalled();
  });

  test('compresses harder when the JPEG is over the limit', async () => {
    const { saveAsync } = libraryHolds({
      width: 1600,
      height: 1600,
      bytes: PHOTO_LIMITS.bytes + 1,
    });

    await photos.pick('library');

    expect(saveAsync).toHaveBeenLastCalledWith({ format: 'jpeg', compress: 0.5 });
  });

  test('says so when the camera is denied', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await photos.pick('camera')).toBe('denied');
  });
});

test('the link that started the app is reported by its path', async () => {
  Linking.getInitialURL.mockResolvedValue('hereabouts://e/42');

  expect(await new Promise((resolve) => system.onLink(resolve))).toBe('/e/42');
});
