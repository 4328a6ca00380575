import { hex as getContrastRatio } from 'wcag-contrast';

import { DARK_THEME, LIGHT_THEME } from './palettes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** Composites a `#RRGGBBAA` colour over an opaque one. */
function blendColors(overlay, base) {
  const getChannel = (color, index) => parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16);
  const alpha = getChannel(overlay, 3) / 255;
  const channels = [0, 1, 2].map((index) => getChannel(overlay, index) * alpha + getChannel(base, index) * (1 - alpha));
  return `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('%s theme', (_name, { colors, tints, gradients }) => {
  const surfacePairs = ['heading', 'body', 'muted', 'primary', 'danger'].flatMap((text) =>
    ['page', 'card', 'inset'].map((surface) => [text, surface]),
  );

  test.each([
    ...surfacePairs,
    ['heading', 'raised'],
    ['onPrimary', 'primary'],
    ['onDanger', 'danger'],
    ['onInverse', 'inverse'],
    ['onInverseAccent', 'inverse'],
  ])('%s text is readable on %s', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.keys(tints))('%s text is readable on its tint', (name) => {
    expect(getContrastRatio(tints[name].foreground, tints[name].background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('a secondary button is readable', () => {
    expect(getContrastRatio(colors.primary, tints.coral.background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.values(gradients).flat())('a label on a gradient card is readable over %s', (stop) => {
    expect(getContrastRatio(colors.onGradientMuted, stop)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(gradients.hero)('a label on a panel of the totals card is readable over %s', (stop) => {
    const panel = blendColors(colors.gradientPanel, stop);

    expect(getContrastRatio(colors.onGradientMuted, panel)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.keys(tints))('a %s bar is visible on a card', (name) => {
    expect(getContrastRatio(tints[name].accent, colors.card)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  test.each([
    ['inputBorder', 'card'],
    ['onAccent', 'plusButton'],
  ])('%s is visible on %s', (graphic, surface) => {
    expect(getContrastRatio(colors[graphic], colors[surface])).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});
