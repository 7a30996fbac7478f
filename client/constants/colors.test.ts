import { FIXED_COLORS, GRADIENTS, PALETTES } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance, as WCAG 2 defines it. */
function computeLuminance(hexColor: string) {
  const readChannel = (offset: number) => {
    const value = Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

function computeContrast(foreground: string, background: string) {
  const luminances = [computeLuminance(foreground), computeLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))(
  'the %s theme',
  (_, { page, card, subtle, text, muted, tones }) => {
    const toneEntries = Object.entries(tones);
    const textColors = [
      ['text', text],
      ['muted', muted],
      ...toneEntries.map(([name, tone]) => [name, tone.text]),
    ];

    it.each(textColors)('has readable %s text on each surface', (_name, color) => {
      const contrasts = [page, card, subtle].map((surface) => computeContrast(color, surface));
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it.each(toneEntries)('has readable %s text on its tint', (_name, tone) => {
      expect(computeContrast(tone.text, tone.tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it.each(toneEntries)('has a readable label on a solid %s button', (_name, tone) => {
      expect(computeContrast(FIXED_COLORS.onSolid, tone.solid)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    });
  },
);

it.each(Object.values(GRADIENTS).flat())('has readable text on the gradient colour %s', (color) => {
  expect(computeContrast(FIXED_COLORS.onSolid, color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
