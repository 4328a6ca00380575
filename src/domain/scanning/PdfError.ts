export type PdfProblem =
  | { code: 'notPdf' }
  | { code: 'damaged' }
  | { code: 'tooManyPages'; pageCount: number }
  | { code: 'tooLarge'; sizeBytes: number }
  | { code: 'tooManyAttachments' };

/** A PDF that cannot be attached, for a reason that the user can act on. */
export class PdfError extends Error {
  constructor(
    readonly problem: PdfProblem,
    options?: ErrorOptions,
  ) {
    super(`PDF refused: ${JSON.stringify(problem)}`, options);
    this.name = 'PdfError';
  }
}
