import type { ComponentType, Ref } from 'react';
import type { LocalPhoto } from './photos';

export interface Shutter {
  /** Works only after `onReady`. */
  take: () => Promise<LocalPhoto>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  onReady: () => void;
  onFail: () => void;
}

export interface SelfieCamera {
  /** Shows the system's prompt if it still may, and says whether the camera can be used. */
  requestAccess: () => Promise<boolean>;
  /** The front camera's live picture, filling its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
