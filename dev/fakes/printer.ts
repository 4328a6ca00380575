import type { Files } from '@/platform/files/types';
import type { Printer } from '@/platform/printer/types';

/** `hang` imitates a renderer that ran out of memory. */
export type PrintFault = 'failure' | 'hang' | 'trailingBlankPage' | 'missingPage';

export interface FakePrinter extends Printer {
  /** Sets what goes wrong in the next print. */
  queueFault(fault: PrintFault): void;
  /** The HTML of the last print, whose text the fake's PDF does not contain. */
  getLastHtml(): string | undefined;
}

/** Android encodes the HTML as base64 for a data URL, and Chromium drops a URL that is longer than this. */
const MAX_DATA_URL_LENGTH = 20 * 1024 * 1024;

/** Builds a real PDF with one page for each base64 image, the only kind that iOS loads. */
export function createFakePrinter({ files }: { files: Files }): FakePrinter {
  const faults: PrintFault[] = [];
  let lastHtml: string | undefined;

  return {
    queueFault: (fault) => void faults.push(fault),
    getLastHtml: () => lastHtml,
    async printPdf({ html, pageSize: { width, height }, destination }) {
      lastHtml = html;
      const fault = faults.shift();
      if (fault === 'hang' || (html.length * 4) / 3 > MAX_DATA_URL_LENGTH) return new Promise(() => undefined);
      if (fault === 'failure') throw new Error('An error occurred while writing the PDF data');

      const { PDFDocument } = await import('@cantoo/pdf-lib');
      const pdf = await PDFDocument.create();
      const base64Images = html.split('src="data:image/jpeg;base64,').slice(fault === 'missingPage' ? 2 : 1);
      for (const text of base64Images) {
        const image = await pdf.embedJpg(text.slice(0, text.indexOf('"')));
        const size = image.scaleToFit(width, height);
        const position = { x: (width - size.width) / 2, y: (height - size.height) / 2 };
        pdf.addPage([width, height]).drawImage(image, { ...position, ...size });
      }
      if (fault === 'trailingBlankPage') pdf.addPage([width, height]);
      await files.write(destination, await pdf.save({ objectsPerTick: Infinity }));
    },
    deleteTemporaryFiles: () => Promise.resolve(),
  };
}
