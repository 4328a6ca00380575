import { estimateLongestWordWidth, estimateTextWidth } from './textWidth';

// The expected widths are sums of the advance widths in DMSans_500Medium.ttf and DMSans_700Bold.ttf.
test.each([
  ['Bearbeiten', 'label', 62],
  ['Dokumente', 'smallBold', 80],
  ['Deutschlandticket', 'bodyBold', 147],
  ['17.235,28 € im Jahr', 'smallMedium', 126],
] as const)('estimates the width of "%s" within 5%%', (text, variant, expectedWidth) => {
  expect(Math.abs(estimateTextWidth(text, variant) / expectedWidth - 1)).toBeLessThan(0.05);
});

test('the longest word ends at a space or a hyphen', () => {
  expect(estimateLongestWordWidth('Die E-Mail-Erinnerungen', 'body')).toBe(estimateTextWidth('Erinnerungen', 'body'));
});

test('a Chinese sentence is not one long word', () => {
  expect(estimateLongestWordWidth('保存并继续添加', 'body')).toBe(0);
});
