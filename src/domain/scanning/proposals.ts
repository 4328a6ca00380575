import type { Item, ItemFields } from '@/domain/item';

import { findLabelledExpiryDate } from './labelledExpiryDate';
import { readMachineReadableZone } from './machineReadableZone';
import { RECOGNIZED_FIELD_NAMES, type RecognizedFieldName, type RecognizedFields } from './types';

export interface Proposal {
  fieldName: RecognizedFieldName;
  value: string;
}

function recognizeFields(pages: string[][]): RecognizedFields {
  const zones = pages.map(readMachineReadableZone).filter((fields) => Object.keys(fields).length > 0);
  // One zone supplies every value, so that two people's documents in one scan are not mixed.
  const zone = zones.find((fields) => fields.nextDate) ?? zones[0];
  return { ...zone, nextDate: zone?.nextDate ?? pages.map(findLabelledExpiryDate).find((date) => date !== null) };
}

/**
 * Lists the values in the pages' text lines that would change `item`. Without an item, the scan is for a new
 * document.
 */
export function listProposals(pages: string[][], item?: Item | null): Proposal[] {
  const fields = recognizeFields(pages);
  const isDocument = !item || item.kind === 'document';
  return RECOGNIZED_FIELD_NAMES.flatMap((fieldName) => {
    const value = fields[fieldName];
    const isApplicable = isDocument || fieldName === 'nextDate';
    return value && isApplicable && value !== item?.[fieldName] ? [{ fieldName, value }] : [];
  });
}

export function toItemChanges(proposals: Proposal[]): Partial<ItemFields> {
  const changes: RecognizedFields = Object.fromEntries(proposals.map(({ fieldName, value }) => [fieldName, value]));
  // A null billing day follows the new date.
  return changes.nextDate ? { ...changes, billingDay: null } : changes;
}
