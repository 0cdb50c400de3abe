import { type Bounds, haversineKm, type Point } from '@hereabouts/contract';
import { type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import { locate, turnOnLocation, usePosition } from '../../core/place/position';
import { useMe } from '../../core/session/session-state';
import { type Camera, type MapHandle, type Viewport, ZOOM } from '../../device/maps';
import { type Area, areaFor } from './area';
import { cameraToFit, cameraToLift } from './camera';

/** These never change, so that a pan does not render the markers that hold them. */
interface Moves {
  moveTo: (camera: Camera) => void;
  fit: (bounds: Bounds) => void;
  lift: (point: Point) => void;
  /** Goes to the member, by way of the system's prompt or Settings when location is off. */
  findMe: () => Promise<void>;
  onSettle: (viewport: Viewport) => void;
}

interface CameraState extends Moves {
  mapRef: RefObject<MapHandle | null>;
  initialCamera: Camera;
  /** Both are null until the map first shows. */
  viewport: Viewport | null;
  area: Area | null;
}

function hasMoved(from: Camera, to: Camera): boolean {
  return haversineKm(from.centre, to.centre) > 1 || Math.abs(from.zoom - to.zoom) > 0.5;
}

export function useCamera(): CameraState {
  const { city } = useMe();
  const mapRef = useRef<MapHandle>(null);
  const latestViewport = useRef<Viewport>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [area, setArea] = useState<Area | null>(null);

  const ownPoint = usePosition(({ point }) => point);
  const [initialCamera] = useState({ centre: ownPoint ?? city.location, zoom: ZOOM.city });
  // The map centres on the first fix, unless the member has looked elsewhere by then.
  const awaitsFix = useRef(ownPoint === null);

  useEffect(() => {
    if (!ownPoint || !awaitsFix.current) return;
    awaitsFix.current = false;
    mapRef.current?.moveTo({ centre: ownPoint, zoom: ZOOM.city });
  }, [ownPoint]);

  const moves = useMemo((): Moves => {
    function moveTo(camera: Camera | null): void {
      if (camera) mapRef.current?.moveTo(camera);
    }

    async function findMe(): Promise<void> {
      const { point, status } = usePosition.getState();
      const zoom = Math.max(latestViewport.current?.zoom ?? 0, ZOOM.city);
      if (point) return moveTo({ centre: point, zoom });

      awaitsFix.current = true;
      await (status === 'locating' || status === 'no_fix' ? locate() : turnOnLocation());
    }

    return {
      moveTo,
      findMe,
      fit: (bounds) =>
        moveTo(latestViewport.current && cameraToFit(bounds, latestViewport.current)),
      lift: (point) =>
        moveTo(latestViewport.current && cameraToLift(point, latestViewport.current)),
      onSettle(settled) {
        if (hasMoved(latestViewport.current ?? settled, settled)) awaitsFix.current = false;
        latestViewport.current = settled;
        setViewport(settled);
        setArea((current) => areaFor(settled, current));
      },
    };
  }, []);

  return { mapRef, initialCamera, viewport, area, ...moves };
}
