import { toAttachmentName } from './attachmentName';

test('drops the extension of a picked file', () => {
  expect(toAttachmentName('Policy 2027.PDF')).toBe('Policy 2027');
});

test('shortens a long name without splitting a character', () => {
  expect(toAttachmentName('🚗'.repeat(100))).toBe('🚗'.repeat(80));
});

test('replaces characters that cannot be sent in a header', () => {
  expect(toAttachmentName('a\u0000b\ud83dc')).toBe('a b c');
});

test('names a file that has only an extension', () => {
  expect(toAttachmentName('.pdf')).toBe('PDF');
});
