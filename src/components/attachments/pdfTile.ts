/** The icon and tint of a PDF in every list. */
export const PDF_TILE = { icon: 'file-pdf-box', tint: 'red' } as const;
