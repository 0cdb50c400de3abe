import { selfieCamera } from '@hereabouts/mobile/src/device/native/selfie-camera';
import { shrinkPhoto } from '@hereabouts/mobile/src/device/native/shrink-photo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef } from 'react';

const mockTakePicture = jest.fn();

jest.mock('@hereabouts/mobile/src/device/native/shrink-photo', () => ({ shrinkPhoto: jest.fn() }));
jest.mock('expo-camera', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    Camera: { requestCameraPermissionsAsync: jest.fn() },
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
      return <View testID="camera" {...props} />;
    },
  };
});

function showViewfinder() {
  const props = { ref: createRef(), onReady: jest.fn(), onFail: jest.fn() };
  render(<selfieCamera.Viewfinder {...props} />);
  return props;
}

test.each([true, false])('access is %s when the system says so', async (granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await selfieCamera.requestAccess()).toBe(granted);
});

test('the viewfinder is the front camera', () => {
  showViewfinder();

  expect(screen.getByTestId('camera')).toHaveProp('facing', 'front');
});

test.each([
  ['cameraReady', 'onReady'],
  ['mountError', 'onFail'],
])('the camera’s %s calls %s', (event, callback) => {
  const props = showViewfinder();

  fireEvent(screen.getByTestId('camera'), event);

  expect(props[callback]).toHaveBeenCalled();
});

test('a selfie is shrunk to the limits before the app gets it', async () => {
  mockTakePicture.mockResolvedValue({ uri: 'file:///large.jpg' });
  shrinkPhoto.mockImplementation(async (uri) => ({ uri: uri.replace('large', 'small') }));

  expect(await showViewfinder().ref.current.take()).toEqual({ uri: 'file:///small.jpg' });
});
