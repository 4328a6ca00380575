import { type ReactElement, useMemo, useState } from 'react';

import { DateField } from '@/components/DateField';
import {
  Card,
  Chip,
  ChipGroup,
  EmptyState,
  ListCard,
  LoadErrorState,
  LoadingState,
  Screen,
  Section,
  SegmentedControl,
  Text,
  useSheets,
} from '@/components/design-system';
import { IncompleteItemsNotice } from '@/components/sync/IncompleteItemsNotice';
import type { IsoDate, Item } from '@/domain/item';
import {
  findReturnDateError,
  getTripSubjectKey,
  listNamesWithoutDocuments,
  listTripSubjects,
  REQUIRED_VALIDITY_MONTHS,
  type RequiredValidityMonths,
  type TripSubject,
} from '@/domain/planning/tripCheck';
import { useOptionalUser } from '@/hooks/account/useCurrentUser';
import { useFamily } from '@/hooks/family/useFamily';
import { useItems } from '@/hooks/items/useItems';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';

import { AddTravellerSheet } from './AddTravellerSheet';
import { describeSubject } from './describeSubject';
import { TripResults } from './TripResults';

export function TripCheckScreen(): ReactElement {
  const { t } = useLocalizer();
  const { data: items, isError, refetch } = useItems();

  function renderContent(): ReactElement {
    if (isError) return <LoadErrorState onRetry={refetch} />;
    return items ? <TripCheckForm items={items} /> : <LoadingState />;
  }

  return <Screen title={t('planning.trip.title')}>{renderContent()}</Screen>;
}

function useTripSubjects(items: Item[], today: IsoDate, addedNames: string[]): TripSubject[] {
  const user = useOptionalUser();
  const { group } = useFamily();
  return useMemo(() => {
    const householdNames = (group?.members ?? (user ? [user] : [])).map(({ displayName }) => displayName);
    return listTripSubjects(items, today, [...listNamesWithoutDocuments(householdNames, items), ...addedNames]);
  }, [items, today, addedNames, user, group]);
}

function TripCheckForm({ items }: { items: Item[] }): ReactElement {
  const { t } = useLocalizer();
  const today = useToday();
  const { hasAllItems } = useSyncStatus();
  const [departureDate, setDepartureDate] = useState<IsoDate | null>(null);
  const [returnDate, setReturnDate] = useState<IsoDate | null>(null);
  const [requiredValidityMonths, setRequiredValidityMonths] = useState<RequiredValidityMonths>(0);
  const [addedNames, setAddedNames] = useState<string[]>([]);
  const [selectedKeys, setSelectedKeys] = useState<string[]>([]);
  const { openSheet } = useSheets();

  const subjects = useTripSubjects(items, today, addedNames);
  const travellers = subjects.filter(({ type }) => type === 'traveller');
  const vehicles = subjects.filter(({ type }) => type === 'vehicle');
  const selectedSubjects = [...travellers, ...vehicles].filter(({ key }) => selectedKeys.includes(key));
  const returnDateError = returnDate && findReturnDateError(departureDate, returnDate, today);

  async function addTraveller(): Promise<void> {
    const name = await openSheet<string>((close) => <AddTravellerSheet close={close} />);
    if (!name) return;
    setAddedNames([...addedNames, name]);
    setSelectedKeys([...selectedKeys, getTripSubjectKey('traveller', name)]);
  }

  function renderChip(subject: TripSubject): ReactElement {
    const isSelected = selectedKeys.includes(subject.key);
    return (
      <Chip
        key={subject.key}
        role="checkbox"
        icon={isSelected ? 'check' : subject.type === 'vehicle' ? 'car-outline' : 'account-outline'}
        label={describeSubject(t, subject)}
        selected={isSelected}
        onPress={() =>
          setSelectedKeys(
            isSelected ? selectedKeys.filter((key) => key !== subject.key) : [...selectedKeys, subject.key],
          )
        }
      />
    );
  }

  function renderResults(): ReactElement {
    // A partial download could pass a trip that a missing item would fail.
    if (!hasAllItems) return <IncompleteItemsNotice isEmpty />;
    if (departureDate && returnDate && !returnDateError && selectedSubjects.length > 0) {
      const trip = { departureDate, returnDate, requiredValidityMonths };
      return <TripResults subjects={selectedSubjects} today={today} trip={trip} />;
    }
    return (
      <Card>
        <EmptyState
          icon="bag-suitcase-outline"
          title={t('planning.trip.promptTitle')}
          message={t('planning.trip.promptMessage')}
        />
      </Card>
    );
  }

  return (
    <>
      <ListCard>
        <DateField
          label={t('planning.trip.departure')}
          placeholder={t('items.editor.chooseDate')}
          value={departureDate}
          onChange={setDepartureDate}
        />
        <DateField
          label={t('planning.trip.return')}
          placeholder={t('items.editor.chooseDate')}
          value={returnDate}
          initialDate={departureDate ?? undefined}
          error={returnDateError ? t(`planning.trip.${returnDateError}`) : undefined}
          onChange={setReturnDate}
        />
      </ListCard>
      <Section title={t('planning.trip.validity')}>
        <SegmentedControl
          label={t('planning.trip.validity')}
          options={REQUIRED_VALIDITY_MONTHS.map((count) => ({
            value: count,
            label: count === 0 ? t('common.none') : t('common.duration.month', { count }),
          }))}
          value={requiredValidityMonths}
          onChange={setRequiredValidityMonths}
        />
      </Section>
      <Section title={t('planning.trip.travellers')}>
        <ChipGroup>
          {travellers.map(renderChip)}
          <Chip icon="plus" label={t('planning.trip.addTraveller')} onPress={addTraveller} />
        </ChipGroup>
      </Section>
      {vehicles.length > 0 && (
        <Section title={t('planning.trip.vehicles')}>
          <ChipGroup>{vehicles.map(renderChip)}</ChipGroup>
        </Section>
      )}
      {renderResults()}
      <Text variant="small" color="muted" align="center">
        {t('planning.trip.disclaimer')}
      </Text>
    </>
  );
}
