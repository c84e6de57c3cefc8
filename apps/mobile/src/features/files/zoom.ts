/** The geometry of a zoomed image. These functions run on the UI thread. */

type Point = { x: number; y: number };
type Size = { width: number; height: number };

/** A translation of the image's center, and a scale around it. */
type Transform = Point & { scale: number };

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

export const INITIAL_TRANSFORM: Transform = { x: 0, y: 0, scale: 1 };

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Move by `offset`, but never so far that an edge comes into the viewport. */
export function panTransform({ x, y, scale }: Transform, offset: Point, viewport: Size): Transform {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return {
    x: clampValue(x + offset.x, -maxX, maxX),
    y: clampValue(y + offset.y, -maxY, maxY),
    scale,
  };
}

/** Scale by `factor`, keeping the part of the image at `focus` in its position. */
export function zoomTransform(
  transform: Transform,
  factor: number,
  focus: Point,
  viewport: Size,
): Transform {
  'worklet';
  const scale = clampValue(transform.scale * factor, 1, MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const offset = {
    x: (transform.x + viewport.width / 2 - focus.x) * growth,
    y: (transform.y + viewport.height / 2 - focus.y) * growth,
  };
  return panTransform({ ...transform, scale }, offset, viewport);
}

export function toggleZoom(transform: Transform, focus: Point, viewport: Size): Transform {
  'worklet';
  if (transform.scale > 1) return { ...INITIAL_TRANSFORM };
  return zoomTransform(transform, DOUBLE_TAP_SCALE, focus, viewport);
}
