import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Item } from '@/domain/item';
import { listSubjects, type Subject, SUBJECT_KINDS, type SubjectKind } from '@/domain/subjects';
import type { IconName } from '@/theme';

import { Badge, Chip, ChipGroup, Touchable } from '../design-system';

export const SUBJECT_ICONS: Record<SubjectKind, IconName> = {
  person: 'account-outline',
  vehicle: 'car-outline',
  paymentMethod: 'credit-card-outline',
};

const BADGE_TARGET_PADDING = 11;

export function useOpenSubject(): (subject: Pick<Subject<Item>, 'kind' | 'key'>) => void {
  const navigation = useNavigation();
  return ({ kind, key }) => navigation.navigate('Subject', { kind, subjectKey: key });
}

export function SubjectChip({ subject }: { subject: Subject<Item> }): ReactElement {
  const openSubject = useOpenSubject();
  return <Chip icon={SUBJECT_ICONS[subject.kind]} label={subject.name} onPress={() => openSubject(subject)} />;
}

/** A link in a row of badges. The negative margin keeps its touch target from making that row taller. */
export function SubjectBadge({ subject }: { subject: Subject<Item> }): ReactElement {
  const openSubject = useOpenSubject();
  return (
    <Touchable
      label={subject.name}
      onPress={() => openSubject(subject)}
      style={{ maxWidth: '100%', paddingVertical: BADGE_TARGET_PADDING, marginVertical: -BADGE_TARGET_PADDING }}
    >
      <Badge icon={SUBJECT_ICONS[subject.kind]} label={subject.name} trailingIcon="chevron-right" />
    </Touchable>
  );
}

/** Returns the holder or the vehicle that a document's card names. */
export function findCardSubject(item: Item): Subject<Item> | undefined {
  if (item.kind !== 'document') return undefined;
  return listSubjects([item], 'person')[0] ?? listSubjects([item], 'vehicle')[0];
}

/** Returns the item's holder, vehicle and payment method, except the one that its card links to. */
export function listLinkedSubjects(item: Item): Subject<Item>[] {
  return SUBJECT_KINDS.filter((kind) => kind !== findCardSubject(item)?.kind).flatMap((kind) =>
    listSubjects([item], kind),
  );
}

export function SubjectLinks({ item }: { item: Item }): ReactElement | null {
  const subjects = listLinkedSubjects(item);
  if (subjects.length === 0) return null;
  return (
    <ChipGroup>
      {subjects.map((subject) => (
        <SubjectChip key={subject.kind} subject={subject} />
      ))}
    </ChipGroup>
  );
}
