/** In points. */
export const A4_PAGE_SIZE = { width: 595, height: 842 };

// A page's height is a share of its width, because iOS and Android scale `pt` and `vh` differently in print. It stays
// below A4's 141.5%, and breaks come only between pages, so that rounding never adds a blank page.
const STYLE = `
@page { margin: 0; }
html, body { margin: 0; padding: 0; }
div { position: relative; padding-top: 140%; overflow: hidden; page-break-inside: avoid; }
div + div { page-break-before: always; }
img { position: absolute; top: 0; left: 0; width: 100%; height: 100%; object-fit: contain; }
`;

/** Returns a document with one A4 page for each image. The images are inline, because iOS loads no `file:` URI. */
export function buildPrintHtml(base64Jpegs: string[]): string {
  const pages = base64Jpegs.map((jpeg) => `<div><img src="data:image/jpeg;base64,${jpeg}"></div>`);
  return `<!DOCTYPE html><html><head><meta charset="utf-8"><style>${STYLE}</style></head><body>${pages.join('')}</body></html>`;
}
