import type { Bounds, Point } from '@hereabouts/contract';
import type { ComponentType, ReactNode, Ref } from 'react';

/** At zoom 0 the globe is 256 points wide, and each step doubles that. */
export const ZOOM = {
  min: 2,
  city: 13,
  neighbourhood: 15,
  blocks: 16,
  street: 18,
  max: 20,
} as const;

/** The degrees of longitude under one point of the screen. */
export function degreesPerPoint(zoom: number): number {
  return 360 / 256 / 2 ** zoom;
}

export interface Camera {
  centre: Point;
  zoom: number;
}

/** What the map shows, inside its padding. */
export interface Viewport extends Camera {
  bounds: Bounds;
}

export interface MapHandle {
  /** Glides there. A map that is not ready yet goes there once it is. */
  moveTo: (camera: Camera) => void;
}

export interface MapProps {
  ref?: Ref<MapHandle>;
  initialCamera: Camera;
  /** How far controls cover the map. Its centre and its maker's logo stay in the rest. */
  padding?: { top: number; bottom: number };
  /** Shows the dot for where the phone is. */
  ownPosition?: Point | null;
  /** Called when the map first shows, and whenever it comes to rest, whoever moved it. */
  onSettle: (viewport: Viewport) => void;
  /** A tap beside the markers. */
  onPress?: () => void;
  /** `Marker`s. */
  children?: ReactNode;
}

export interface MarkerProps {
  point: Point;
  label: string;
  /** Android draws the children once, so this must change whenever they would look different. */
  look: string;
  raised?: boolean;
  onPress: () => void;
  /** A view of a fixed size, which is centred on `point`. */
  children: ReactNode;
}

export interface Maps {
  /** Fills its parent. North is always up. */
  Map: ComponentType<MapProps>;
  Marker: ComponentType<MarkerProps>;
}
