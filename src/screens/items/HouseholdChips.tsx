import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/design-system';
import { SubjectChip } from '@/components/household/SubjectLinks';
import type { ItemKind } from '@/domain/item';
import { useSubjects } from '@/hooks/items/useSubjects';
import { useLocalizer } from '@/i18n/useLocalizer';

/** The Household screen lists the rest. */
const MAX_CHIP_COUNT = 12;

/** Links to the subjects' pages. Vehicles and Documents have none, because their group headers are those links. */
export function HouseholdChips({ kind }: { kind: ItemKind | null }): ReactElement | null {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const people = useSubjects('person');
  const vehicles = useSubjects('vehicle');
  const paymentMethods = useSubjects('paymentMethod');
  if (kind === 'vehicle' || kind === 'document') return null;
  const subjects = kind === 'payment' ? paymentMethods : [...people, ...vehicles, ...paymentMethods];

  return (
    <ChipGroup layout="scroll">
      <Chip
        icon="home-outline"
        label={t('household.subjects.title')}
        onPress={() => navigation.navigate('Household')}
      />
      {subjects.slice(0, MAX_CHIP_COUNT).map((subject) => (
        <SubjectChip key={`${subject.kind}:${subject.key}`} subject={subject} />
      ))}
    </ChipGroup>
  );
}
