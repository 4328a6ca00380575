import { decodePDFRawStream, PDFDocument, type PDFPage, PDFRawStream } from '@cantoo/pdf-lib';
import { strFromU8 } from 'fflate';

const EURO_SIGN_CODE = 0x80;

function decodeHexText(hex: string): string {
  return hex.replace(/../g, (pair) =>
    parseInt(pair, 16) === EURO_SIGN_CODE ? '€' : String.fromCharCode(parseInt(pair, 16)),
  );
}

/** Reads the text that `buildPdf` draws. Other producers' fonts and operators give nothing. */
export function listDrawnLines({ node, doc }: PDFPage): string[] {
  return (node.normalizedEntries().Contents?.asArray() ?? []).flatMap((reference) => {
    const stream = doc.context.lookup(reference);
    if (!(stream instanceof PDFRawStream)) return [];
    const operators = strFromU8(decodePDFRawStream(stream).decode(), true);
    return Array.from(operators.matchAll(/<([0-9A-F]+)> Tj/g), ([, hex]) => decodeHexText(hex!));
  });
}

/** Rejects for a file that needs a password, as both platforms do. */
export async function readPdfLines(bytes: Uint8Array): Promise<string[]> {
  return (await PDFDocument.load(bytes)).getPages().flatMap(listDrawnLines);
}
