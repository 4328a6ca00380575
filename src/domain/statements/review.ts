// What the result screen shows of the findings, and what its button saves.
import type { IsoDate } from '@/domain/item';
import { applyItemPatch } from '@/domain/itemPatch';
import { calculateTotals, type CurrencyTotal } from '@/domain/totals';

import type { Finding, ItemFinding, NewFinding } from './reconciliation/types';

/** `dismissed` is an explicit "don't show this again". `disputed` accepts an unexpected charge as an error. */
export type FindingChoice = 'accepted' | 'disputed' | 'skipped' | 'dismissed';
export type FindingChoices = Readonly<Record<string, FindingChoice>>;

export interface FindingSections {
  confident: NewFinding[];
  /** A cancelled item that is still charged comes first. */
  differences: ItemFinding[];
  confirmations: ItemFinding[];
  uncertain: NewFinding[];
}

export interface ReviewOutcome {
  accepted: Finding[];
  /** Also what started selected and was deselected. */
  dismissed: Finding[];
  disputedIds: string[];
  newCount: number;
  updateCount: number;
}

const DIFFERENCE_ORDER: ItemFinding['type'][] = [
  'stillCharged',
  'chargedInPause',
  'priceChanged',
  'scheduleChanged',
  'stopped',
];
const UNCERTAIN_ORDER: NewFinding['status'][] = ['doubtful', 'ended', 'dismissed'];

export function groupFindings(findings: Finding[]): FindingSections {
  const newFindings = findings.filter((finding) => finding.type === 'new');
  const itemFindings = findings.filter((finding) => finding.type !== 'new');
  return {
    confident: newFindings.filter(({ status }) => status === 'confident'),
    differences: DIFFERENCE_ORDER.flatMap((type) => itemFindings.filter((finding) => finding.type === type)),
    confirmations: itemFindings.filter(({ type }) => type === 'confirmed'),
    uncertain: UNCERTAIN_ORDER.flatMap((status) => newFindings.filter((finding) => finding.status === status)),
  };
}

export function getChoice(finding: Finding, choices: FindingChoices): FindingChoice {
  return choices[finding.id] ?? (finding.isPreselected ? 'accepted' : 'skipped');
}

/** A confirmation of charges that are all recorded already has nothing to save. */
export function hasChanges(finding: Finding): boolean {
  return finding.type !== 'confirmed' || finding.chargeCount > 0;
}

export function isSelected(choice: FindingChoice): boolean {
  return choice === 'accepted' || choice === 'disputed';
}

export function getReviewOutcome(findings: Finding[], choices: FindingChoices): ReviewOutcome {
  const accepted = findings.filter((finding) => isSelected(getChoice(finding, choices)));
  const isDismissed = (finding: Finding): boolean =>
    choices[finding.id] === 'dismissed' ||
    (choices[finding.id] === 'skipped' && finding.isPreselected && finding.type !== 'confirmed');
  const updatedIds = accepted.flatMap((finding) =>
    finding.type !== 'new' && hasChanges(finding) ? [finding.item.id] : [],
  );
  return {
    accepted,
    dismissed: findings.filter(isDismissed),
    disputedIds: Object.keys(choices).filter((id) => choices[id] === 'disputed'),
    newCount: accepted.filter(({ type }) => type === 'new').length,
    updateCount: new Set(updatedIds).size,
  };
}

/** Counts and adds up the payments that the statement shows to be running. */
export function summarizeFindings(
  findings: Finding[],
  today: IsoDate,
  defaultCurrency: string,
): { paymentCount: number; totals: CurrencyTotal[] } {
  const stoppedIds = new Set(findings.flatMap((finding) => (finding.type === 'stopped' ? [finding.item.id] : [])));
  const payments = new Map(
    findings.flatMap((finding) => {
      if (finding.type === 'new') return finding.status === 'confident' ? [[finding.id, finding.fields] as const] : [];
      return stoppedIds.has(finding.item.id)
        ? []
        : [[finding.item.id, applyItemPatch(finding.item, finding.patch)] as const];
    }),
  );
  return { paymentCount: payments.size, totals: calculateTotals([...payments.values()], today, defaultCurrency) };
}

/** Returns whether money was taken after a cancellation or during a pause. */
export function isUnexpectedCharge(finding: Pick<Finding, 'type'>): boolean {
  return finding.type === 'stillCharged' || finding.type === 'chargedInPause';
}

/** These findings need a decision, not a tick. */
export function isAlert(finding: Pick<Finding, 'type'>): boolean {
  return isUnexpectedCharge(finding) || finding.type === 'stopped';
}
