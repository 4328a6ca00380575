/** In points: 20 mm. */
export const PAGE_MARGIN = 57;

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

const BASE_STYLE = `
@page { margin: ${PAGE_MARGIN}pt; }
body { margin: 0; font: 11pt/1.45 -apple-system, Roboto, sans-serif; color: #1A1A2E; overflow-wrap: anywhere; }
`;

/** Escapes `text` for an element's content, and keeps its line breaks. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => ENTITIES[character] ?? character).replace(/\r?\n/g, '<br>');
}

/** `language` selects the system's font for Chinese and Hindi. `bodyHtml` must already be escaped. */
export function buildHtmlDocument({
  language,
  style,
  bodyHtml,
}: {
  language: string;
  style: string;
  bodyHtml: string;
}): string {
  return `<!DOCTYPE html><html lang="${language}"><head><meta charset="utf-8"><style>${BASE_STYLE}${style}</style></head><body>${bodyHtml}</body></html>`;
}
