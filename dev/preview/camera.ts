import type { Files } from '@/platform/files/types';

import { createFakeCamera, type FakeCamera } from '../fakes/camera';
import { buildTextPage, PASSPORT_PAGE, type FakePage } from '../fakes/pageImages';

const SHORT_SIDE = 600;
const LONG_SIDE = 850;
const MARGIN = 56;

type Context = OffscreenCanvasRenderingContext2D;

function drawCard(context: Context, lines: string[]): void {
  context.fillStyle = '#e4edf2';
  context.fillRect(0, 0, LONG_SIDE, SHORT_SIDE);
  context.fillStyle = '#c3d1db';
  context.fillRect(MARGIN, 90, 210, 280);
  context.fillStyle = '#8ea3b3';
  context.beginPath();
  context.arc(MARGIN + 105, 200, 52, 0, 2 * Math.PI);
  context.ellipse(MARGIN + 105, 370, 88, 100, 0, Math.PI, 0);
  context.fill();
  context.fillStyle = '#22303c';
  lines.forEach((line, index) => {
    const isMachineReadable = line.includes('<');
    context.font = isMachineReadable ? '28px monospace' : `${index === 0 ? 'bold 40px' : '30px'} sans-serif`;
    if (isMachineReadable) context.fillText(line, MARGIN, SHORT_SIDE - (lines.length - index) * 52);
    else context.fillText(line, 310, 125 + index * 76);
  });
}

function drawTextPage(context: Context, lines: string[]): void {
  context.fillStyle = '#fdfcf9';
  context.fillRect(0, 0, SHORT_SIDE, LONG_SIDE);
  context.fillStyle = '#2b2b33';
  lines.forEach((line, index) => {
    context.font = `${index === 0 ? 'bold 40px' : '28px'} sans-serif`;
    context.fillText(line, MARGIN, 130 + index * 48);
  });
  context.fillStyle = '#d6d5d0';
  for (let index = 0, y = 140 + lines.length * 48; y < LONG_SIDE - 2 * MARGIN; index += 1) {
    const isParagraphEnd = index % 4 === 3;
    context.fillRect(MARGIN, y, isParagraphEnd ? 260 : SHORT_SIDE - 2 * MARGIN - (index % 3) * 24, 12);
    y += isParagraphEnd ? 62 : 34;
  }
}

export async function renderPage({ lines, isLandscape }: FakePage): Promise<Uint8Array> {
  const canvas = isLandscape ? new OffscreenCanvas(LONG_SIDE, SHORT_SIDE) : new OffscreenCanvas(SHORT_SIDE, LONG_SIDE);
  (isLandscape ? drawCard : drawTextPage)(canvas.getContext('2d')!, lines);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return new Uint8Array(await blob.arrayBuffer());
}

/** Captures invented pages that are drawn as real JPEG images. */
export function createPreviewCamera({ files }: { files: Files }): FakeCamera {
  return createFakeCamera(
    { files },
    { renderPage, defaultCapture: [PASSPORT_PAGE, buildTextPage(1), buildTextPage(2)] },
  );
}
