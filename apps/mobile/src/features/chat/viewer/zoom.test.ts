import { expect, test } from 'vitest';
import { FITTED, keptOnScreen, zoomedAbout } from './zoom';

const SCREEN = { width: 400, height: 800 };

test('what lies under the fingers stays there', () => {
  expect(zoomedAbout(FITTED, { x: 100, y: -50 }, 2)).toEqual({ scale: 2, x: -100, y: 50 });
});

test('zoom stays between the fitted size and five times that', () => {
  const scales = [0.1, 100].map((factor) => zoomedAbout(FITTED, { x: 0, y: 0 }, factor).scale);

  expect(scales).toEqual([1, 5]);
});

test('a wide photo can be dragged to its side edge, and stays centred from top to bottom', () => {
  expect(keptOnScreen({ scale: 2, x: 900, y: 900 }, SCREEN, 2)).toEqual({ scale: 2, x: 200, y: 0 });
});
