import isEqual from 'fast-deep-equal';
import { useState } from 'react';

import type { Item, ItemFields } from '@/domain/item';
import { hasAlternatives, listProposals } from '@/domain/scanning/proposals';
import type { DocumentReading } from '@/domain/scanning/reading/types';
import type { Proposal } from '@/domain/scanning/types';
import { useRecordContext } from '@/hooks/items/useRecordContext';
import { useSubjectNames } from '@/hooks/items/useSubjects';

export interface ProposalSelection {
  proposals: Proposal[];
  acceptedProposals: Proposal[];
  toggleProposal(proposal: Proposal): void;
  listReadingProposals(reading: DocumentReading | null): Proposal[];
}

/** The user's last answer for a name. It applies only to the same value on the same item. */
interface Answer {
  key: unknown;
  isAccepted: boolean;
}

/** A new item starts with every certain value accepted, since its editor follows. An existing item starts with none. */
export function useProposals(
  reading: DocumentReading | null,
  item: Item | null,
  editorFields?: Partial<ItemFields>,
): ProposalSelection {
  const context = { ...useRecordContext(), holderNames: useSubjectNames('person'), editorFields };
  const [answers, setAnswers] = useState<Partial<Record<Proposal['name'], Answer>>>({});
  const listReadingProposals = (source: DocumentReading | null): Proposal[] =>
    source ? listProposals(source, item, context) : [];
  const proposals = listReadingProposals(reading);
  const getKey = ({ value, date }: Proposal): unknown => [item?.id, value, date];

  function isAccepted(proposal: Proposal): boolean {
    const answer = answers[proposal.name];
    if (answer && isEqual(answer.key, getKey(proposal))) return answer.isAccepted;
    return item === null && !hasAlternatives(proposals, proposal.name);
  }

  return {
    proposals,
    acceptedProposals: proposals.filter(isAccepted),
    toggleProposal: (proposal) =>
      setAnswers({ ...answers, [proposal.name]: { key: getKey(proposal), isAccepted: !isAccepted(proposal) } }),
    listReadingProposals,
  };
}
