import { strFromU8, strToU8 } from 'fflate';

import { concatenateBytes } from './files';

/** An invented page in front of the fake camera. */
export interface FakePage {
  /** The text that the fake recognizer reads from it. */
  lines: string[];
  isLandscape?: boolean;
}

const TEXT_MARKER = 'FAKE-PAGE-TEXT:';

export const PASSPORT_PAGE: FakePage = {
  isLandscape: true,
  lines: [
    'PASSPORT',
    'Surname NOVAK',
    'Given names TOMAS',
    'Date of expiry 02 FEB 2032',
    'P<CZENOVAK<<TOMAS<<<<<<<<<<<<<<<<<<<<<<<<<<<',
    '47120593<1CZE8503149M3202023<<<<<<<<<<<<<<00',
  ],
};

export function buildTextPage(pageNumber: number): FakePage {
  return { lines: [`Terms, part ${pageNumber}`] };
}

/** Returns a JPEG's markers without image data: enough for a PDF library to embed it. */
export function buildJpegHeader({ isLandscape }: FakePage): Uint8Array {
  const [width, height] = isLandscape ? [210, 148] : [148, 210];
  return Uint8Array.from([0xff, 0xd8, 0xff, 0xc0, 0, 11, 8, 0, height, 0, width, 1, 1, 0x11, 0, 0xff, 0xd9]);
}

/** Stores `lines` after the end of the image, where decoders ignore them. */
export function appendPageText(jpeg: Uint8Array, lines: string[]): Uint8Array {
  return concatenateBytes(jpeg, strToU8(TEXT_MARKER + JSON.stringify(lines)));
}

export function readPageText(jpeg: Uint8Array): string[] {
  const markerIndex = strFromU8(jpeg, true).indexOf(TEXT_MARKER);
  return markerIndex < 0 ? [] : JSON.parse(strFromU8(jpeg.subarray(markerIndex + TEXT_MARKER.length)));
}
