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

export function SubjectChip({ subject: { kind, key, name } }: { subject: Subject<Item> }): ReactElement {
  const navigation = useNavigation();
  return (
    <Chip
      icon={SUBJECT_ICONS[kind]}
      label={name}
      onPress={() => navigation.navigate('Subject', { kind, subjectKey: key })}
    />
  );
}

/** Links to the pages of the item's holder, vehicle and payment method. Renders nothing for an item with none. */
export function SubjectLinks({ item }: { item: Item }): ReactElement | null {
  const subjects = SUBJECT_KINDS.flatMap((kind) => listSubjects([item], kind));
  if (subjects.length === 0) return null;
  return (
    <ChipGroup>
      {subjects.map((subject) => (
        <SubjectChip key={subject.kind} subject={subject} />
      ))}
    </ChipGroup>
  );
}
