/** What spreadsheet apps and banks write in the regions of the app's languages, by WHATWG label. */
export const TEXT_ENCODINGS = [
  'utf-8',
  'windows-1252',
  'windows-1250',
  'iso-8859-2',
  'gb18030',
  'utf-16le',
  'utf-16be',
] as const;
export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

export interface EncodingPreview {
  encoding: TextEncoding;
  /** Words of the file that differ between encodings. */
  sample: string;
}
