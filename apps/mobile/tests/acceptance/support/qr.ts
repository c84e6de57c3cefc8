import { screen, within } from '@testing-library/react-native';
import jsQR from 'jsqr';
import { Path } from 'react-native-svg';

const MARGIN = 40;

/** Rasterize the horizontal strokes of the QR code on screen, and decode the pixels. */
export function decodeRenderedQr() {
  const path = within(screen.getByLabelText('Transfer QR code')).UNSAFE_getByType(Path);
  const { d, strokeWidth } = path.props;
  const strokes = [...d.matchAll(/M([\d.]+) ([\d.]+) L([\d.]+)/g)].map((match) =>
    match.slice(1).map((coordinate) => Number(coordinate) + MARGIN),
  );
  const size = Math.ceil(Math.max(...strokes.flat())) + MARGIN;
  const pixels = new Uint8ClampedArray(size * size * 4).fill(255);
  for (const [left, middle, right] of strokes) {
    const top = Math.round(middle - strokeWidth / 2);
    for (let row = top; row < Math.round(middle + strokeWidth / 2); row++) {
      pixels.fill(0, (row * size + Math.round(left)) * 4, (row * size + Math.round(right)) * 4);
    }
  }
  return jsQR(pixels, size, size)?.data;
}
