import { INITIAL_TRANSFORM, panTransform, toggleZoom, zoomTransform } from './zoom';

const VIEWPORT = { width: 400, height: 600 };
const CENTER = { x: 200, y: 300 };

test('a pinch keeps the point between the fingers in position', () => {
  const transform = zoomTransform(INITIAL_TRANSFORM, 2, { x: 100, y: 400 }, VIEWPORT);

  expect(transform).toEqual({ x: 100, y: -100, scale: 2 });
});

test.each([
  [0.5, 1],
  [20, 6],
])('a pinch by %d stops at scale %d', (factor, expectedScale) => {
  expect(zoomTransform(INITIAL_TRANSFORM, factor, CENTER, VIEWPORT).scale).toBe(expectedScale);
});

test('a pan stops at the edge of the image', () => {
  const transform = panTransform({ x: 0, y: 0, scale: 2 }, { x: 900, y: -900 }, VIEWPORT);

  expect(transform).toEqual({ x: 200, y: -300, scale: 2 });
});

test('a double tap zooms in', () => {
  expect(toggleZoom(INITIAL_TRANSFORM, CENTER, VIEWPORT).scale).toBe(2.5);
});

test('a double tap on a zoomed image resets it', () => {
  expect(toggleZoom({ x: 50, y: 20, scale: 3 }, CENTER, VIEWPORT)).toEqual(INITIAL_TRANSFORM);
});
