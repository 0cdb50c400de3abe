const MAX_SCALE = 5;

/** `x` and `y` are measured from the centre of the screen. */
export type Zoom = { scale: number; x: number; y: number };

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };

function within(value: number, lowest: number, highest: number): number {
  'worklet';
  return Math.min(Math.max(value, lowest), highest);
}

/** Zooms so that what lies under `point` stays there. */
export function zoomedAbout(zoom: Zoom, point: { x: number; y: number }, factor: number): Zoom {
  'worklet';
  const scale = within(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale;
  return {
    scale,
    x: point.x + (zoom.x - point.x) * growth,
    y: point.y + (zoom.y - point.y) * growth,
  };
}

/** Moves a photo back until none of its edges has come further in than it must. */
export function keptOnScreen(
  { scale, x, y }: Zoom,
  screen: { width: number; height: number },
  aspect: number,
): Zoom {
  'worklet';
  const width = Math.min(screen.width, screen.height * aspect) * scale;
  const slackX = Math.max(0, width - screen.width) / 2;
  const slackY = Math.max(0, width / aspect - screen.height) / 2;
  return { scale, x: within(x, -slackX, slackX), y: within(y, -slackY, slackY) };
}
