import { expect, test } from 'vitest';
import { ZOOM } from '../../device/maps';
import { boundsAt } from './bounds';
import { cameraToFit, cameraToLift } from './camera';

const VIEWPORT = {
  centre: { latitude: 0, longitude: 0 },
  zoom: 13,
  bounds: { west: -0.04, south: -0.04, east: 0.04, north: 0.04 },
};

test('events on one spot take the camera to street level, and no closer', () => {
  const spot = { latitude: 0.01, longitude: 0.02 };

  expect(cameraToFit(boundsAt(spot), VIEWPORT)).toEqual({ centre: spot, zoom: ZOOM.street });
});

test('a cluster a sixteenth of the view wide is fitted with room to spare', () => {
  const { zoom } = cameraToFit({ west: 0, south: 0, east: 0.005, north: 0.001 }, VIEWPORT);

  expect(zoom).toBeGreaterThan(16);
  expect(zoom).toBeLessThan(17);
});

test('a cluster as wide as the view still zooms in', () => {
  expect(cameraToFit(VIEWPORT.bounds, VIEWPORT).zoom).toBe(14);
});

test('a pin that its card would cover is lifted above the middle', () => {
  const camera = cameraToLift({ latitude: -0.03, longitude: 0 }, VIEWPORT);

  expect(camera.centre.latitude).toBeLessThan(-0.03);
});

test('a pin near the top leaves the camera alone', () => {
  expect(cameraToLift({ latitude: 0.03, longitude: 0 }, VIEWPORT)).toBeNull();
});
