import type { SelfieCamera, ViewfinderProps } from '@hereabouts/mobile/src/device/selfie-camera';
import { type ReactNode, useEffect, useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';
import { create } from 'zustand';
import selfie from './selfie.json';

export const usePretendCamera = create(() => ({ isAllowed: true, works: true }));

function Viewfinder({ ref, onReady, onFail }: ViewfinderProps): ReactNode {
  const { works } = usePretendCamera();
  useImperativeHandle(ref, () => ({ take: async () => selfie }));
  useEffect(() => (works ? onReady() : onFail()), [works, onReady, onFail]);
  return <Image source={{ uri: selfie.uri }} style={StyleSheet.absoluteFill} />;
}

/** A camera that always sees the same drawn face. */
export function createStandInSelfieCamera(): SelfieCamera {
  return { requestAccess: async () => usePretendCamera.getState().isAllowed, Viewfinder };
}
