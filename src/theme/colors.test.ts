import { darkColors, lightColors } from './colors';

const TONES = ['primary', 'danger', 'warning', 'success', 'protein', 'carb', 'fat', 'mixed'];

/** Includes the summary gradient, whose contrast axe cannot evaluate. */
const TEXT_ON_BACKGROUND = [
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Tint`],
    [tone, 'surface'],
  ]),
  ['textSecondary', 'backgroundMuted'],
  ['onPrimary', 'primary'],
  ['onSummary', 'summaryStart'],
  ['onSummarySecondary', 'summaryStart'],
  ['onSummaryDangerTint', 'summaryDangerTint'],
  ['onDangerFill', 'dangerFill'],
  ['tabInactive', 'tabBar'],
  ['toastAction', 'toast'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s scheme', (_scheme, colors) => {
  test.each(TEXT_ON_BACKGROUND)(
    '%s on %s has a WCAG contrast of at least 4.5',
    (text, background) => {
      const luminances = [text, background].map((name) => getLuminance(colors[name]) + 0.05);
      expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
