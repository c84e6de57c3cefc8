import { getBasketLayout } from './basket-layout';

const REGULAR_HEIGHT = 763;
const SMALL_HEIGHT = 548;

test.each([
  [REGULAR_HEIGHT, 2, true],
  [REGULAR_HEIGHT, 3, false],
  [SMALL_HEIGHT, 1, true],
  [SMALL_HEIGHT, 2, false],
])('at a height of %i with %i items, isListInline is %s', (height, itemCount, isListInline) => {
  expect(getBasketLayout(height, itemCount)).toMatchObject({ isListInline });
});

test('a small screen gets the compact layout with a smaller QR code', () => {
  expect(getBasketLayout(SMALL_HEIGHT, 4)).toMatchObject({ qrSize: 144, isCompact: true });
});
