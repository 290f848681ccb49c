import { darkPalette, lightPalette } from '@/lib/theme/tokens';

/** WCAG 2 relative luminance of a '#RRGGBB' colour. */
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...['canvas', 'surface', 'inputFill'].flatMap((fill) =>
    ['text', 'secondaryText', 'action', 'red'].map((text) => [text, fill]),
  ),
  ...['green', 'yellow', 'red'].flatMap((zone) =>
    [zone, 'text', 'action'].map((text) => [text, `${zone}Fill`]),
  ),
  ['onAction', 'action'],
  ['action', 'actionFill'],
  ['text', 'selectedFill'],
  ['canvas', 'text'],
  ['actionFill', 'text'],
];

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('%s palette', (_name, palette) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of 4.5', (text, fill) => {
    expect(calculateContrast(palette[text], palette[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test('a control outline has a contrast of 3', () => {
    expect(calculateContrast(palette.outline, palette.canvas)).toBeGreaterThanOrEqual(3);
  });
});
