import { darkColors, lightColors, tones } from './tokens';

const SURFACES = ['page', 'card', 'fill'];

const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'primary', 'danger'].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ['onPrimary', 'primary'],
  ['page', 'text'],
  ['summaryStart', 'onSummary'],
  ['onSummary', 'summaryEnd'],
  ['onSummarySecondary', 'summaryStart'],
  ['onSummarySecondary', 'summaryEnd'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const [darker, lighter] = hexColors.map(getLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s scheme', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (text, surface) => {
    expect(getContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(SURFACES)('a field border on %s has a contrast of at least 3', (surface) => {
    expect(getContrast(colors.fieldBorder, colors[surface])).toBeGreaterThanOrEqual(3);
  });
});
