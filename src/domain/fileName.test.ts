import { toFileName } from './fileName';

test('keeps letters of every script', () => {
  expect(toFileName('Řidičský průkaz 护照', 'pdf')).toBe('Řidičský průkaz 护照.pdf');
});

test('replaces path separators and leading dots', () => {
  expect(toFileName('../../etc/passwd', 'pdf')).toBe('etc passwd.pdf');
});

test('replaces characters that a file URI would misread', () => {
  expect(toFileName('50% off #1?', 'csv')).toBe('50 off 1.csv');
});

test('keeps a name of four-byte characters within 255 bytes', () => {
  expect(toFileName('🚗'.repeat(80), 'pdf')).toBe(`${'🚗'.repeat(60)}.pdf`);
});

test('falls back to the app name when nothing usable remains', () => {
  expect(toFileName(' /// ', 'zip')).toBe('Foredue.zip');
});
