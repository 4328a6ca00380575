import { listProposals, toNewItemFields } from '@/domain/scanning/proposals';
import { readDocument } from '@/domain/scanning/reading/readDocument';

import { INSPECTION_CURRENCY, type Inspector } from './types';

/** The file holds one recognized line per line, and a form feed between pages. */
export const inspectScan: Inspector = (bytes, today) => {
  const pages = new TextDecoder()
    .decode(bytes)
    .split('\f')
    .map((page) => page.split(/\r?\n/));
  const reading = readDocument(pages, { today, dateOrder: 'monthFirst', defaultCurrency: INSPECTION_CURRENCY });
  const proposals = listProposals(reading, null, { today, userId: null, holderNames: [] });
  const firstAlternatives = proposals.filter(({ name }, index) => name !== proposals[index - 1]?.name);
  // The kind follows from the category and the amount, and is not a proposal.
  const { kind, ...fields } = toNewItemFields(reading, firstAlternatives);
  return fields;
};
