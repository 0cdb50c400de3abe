import type { SelfieCamera, ViewfinderProps } from '@hereabouts/mobile/src/device/selfie-camera';
import { type ReactNode, useEffect, useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';
import selfie from './selfie.json';

function Viewfinder({ ref, onReady }: ViewfinderProps): ReactNode {
  useImperativeHandle(ref, () => ({ take: async () => selfie }));
  useEffect(() => onReady(), [onReady]);
  return <Image source={{ uri: selfie.uri }} style={StyleSheet.absoluteFill} />;
}

/** A camera that always sees the same drawn face. */
export function createStandInSelfieCamera(): SelfieCamera {
  return { requestAccess: async () => true, Viewfinder };
}
