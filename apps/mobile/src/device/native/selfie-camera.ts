import type { SelfieCamera } from '../selfie-camera';

export const selfieCamera: SelfieCamera = {};
