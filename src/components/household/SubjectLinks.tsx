import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Item } from '@/domain/item';
import { listSubjects, type Subject, SUBJECT_KINDS, type SubjectKind } from '@/domain/subjects';
import type { IconName } from '@/theme';

import { Chip, ChipGroup } from '../design-system';

export const SUBJECT_ICONS: Record<SubjectKind, IconName> = {
  person: 'account-outline',
  vehicle: 'car-outline',
  paymentMethod: 'credit-card-outline',
};

export function useOpenSubject(): (subject: Pick<Subject<Item>, 'kind' | 'key'>) => void {
  const navigation = useNavigation();
  return ({ kind, key }) => navigation.navigate('Subject', { kind, subjectKey: key });
}

export function SubjectChip({ subject }: { subject: Subject<Item> }): ReactElement {
  const openSubject = useOpenSubject();
  return <Chip icon={SUBJECT_ICONS[subject.kind]} label={subject.name} onPress={() => openSubject(subject)} />;
}

/** Returns the holder or the vehicle that a document's card names. */
export function findCardSubject(item: Item): Subject<Item> | undefined {
  if (item.kind !== 'document') return undefined;
  return listSubjects([item], 'person')[0] ?? listSubjects([item], 'vehicle')[0];
}

/** Links to the pages of the item's holder, vehicle and payment method, except the one that its card links to. */
export function SubjectLinks({ item }: { item: Item }): ReactElement | null {
  const subjects = SUBJECT_KINDS.filter((kind) => kind !== findCardSubject(item)?.kind).flatMap((kind) =>
    listSubjects([item], kind),
  );
  if (subjects.length === 0) return null;
  return (
    <ChipGroup>
      {subjects.map((subject) => (
        <SubjectChip key={subject.kind} subject={subject} />
      ))}
    </ChipGroup>
  );
}
