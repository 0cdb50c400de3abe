import { Camera, CameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { SelfieCamera, ViewfinderProps } from '../selfie-camera';
import { shrinkPhoto } from './shrink-photo';

function Viewfinder({ ref, onReady, onFail }: ViewfinderProps): ReactNode {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async take() {
      const picture = await camera.current?.takePictureAsync();
      if (!picture) throw new Error('The camera took no picture.');
      return shrinkPhoto(picture.uri);
    },
  }));

  return (
    <CameraView
      ref={camera}
      facing="front"
      // So that the photo looks as the live picture did.
      mirror
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={onFail}
    />
  );
}

export const selfieCamera: SelfieCamera = {
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
