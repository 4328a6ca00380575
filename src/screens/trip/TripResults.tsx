import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { type BadgeProps, Banner, CompactRow, ListCard, ListRow, Section } from '@/components/design-system';
import { ItemMark } from '@/components/items/ItemMark';
import { useOpenItem } from '@/components/items/useOpenItem';
import { MAX_DATE } from '@/domain/dates';
import type { IsoDate } from '@/domain/item';
import {
  checkTrip,
  getRequiredValidityDate,
  type SubjectCheck,
  type Trip,
  type TripResult,
  type TripSubject,
  type ValidityStatus,
} from '@/domain/planning/tripCheck';
import { useLocalizer } from '@/i18n/useLocalizer';

import { describeSubject } from './describeSubject';

const STATUS_STYLES: Record<ValidityStatus, Omit<BadgeProps, 'label'>> = {
  valid: { tint: 'green', icon: 'check' },
  renewsAutomatically: { tint: 'green', icon: 'autorenew' },
  expiresBeforeDeparture: { tint: 'red', icon: 'alert-circle-outline' },
  expiresDuringTrip: { tint: 'red', icon: 'alert-circle-outline' },
  expiresTooSoonAfterReturn: { tint: 'red', icon: 'clock-alert-outline' },
};

interface TripResultsProps {
  subjects: readonly TripSubject[];
  today: IsoDate;
  trip: Trip;
}

export function TripResults({ subjects, today, trip }: TripResultsProps): ReactElement {
  const result = checkTrip(subjects, today, trip);
  return (
    <>
      <TripSummary result={result} trip={trip} />
      {result.subjectChecks.map((check) => (
        <SubjectSection key={check.subject.key} check={check} />
      ))}
    </>
  );
}

function TripSummary({ result, trip }: { result: TripResult; trip: Trip }): ReactElement {
  const { t, formatDate } = useLocalizer();
  const hasTraveller = result.subjectChecks.some(({ subject }) => subject.type === 'traveller');
  const requiredDate = hasTraveller ? getRequiredValidityDate(trip) : trip.returnDate;
  const message = t('planning.trip.requiredUntil', { date: formatDate(requiredDate, 'long') });
  const isIncomplete = result.incompleteTravellerCount > 0;
  const missingText = t('planning.trip.documentsMissing');
  if (result.renewalCount > 0) {
    const title = t('planning.trip.renewalCount', { count: result.renewalCount });
    return (
      <>
        <Banner icon="alert-circle-outline" tint="red" title={title} message={message} />
        {isIncomplete && <Banner icon="help-circle-outline" tint="amber" message={missingText} />}
      </>
    );
  }
  if (isIncomplete) return <Banner icon="help-circle-outline" tint="amber" title={missingText} message={message} />;
  return <Banner icon="check-circle-outline" tint="green" title={t('planning.trip.allValid')} message={message} />;
}

function SubjectSection({ check }: { check: SubjectCheck }): ReactElement {
  const { t, formatDate } = useLocalizer();
  const navigation = useNavigation();
  const openItem = useOpenItem();
  return (
    <Section title={describeSubject(t, check.subject)}>
      <ListCard>
        {check.missing && (
          <ListRow
            icon="file-question-outline"
            tint="amber"
            title={t(`planning.trip.missing.${check.missing}`)}
            subtitle={t('planning.trip.missingHint')}
            onPress={() =>
              navigation.navigate('ItemEditor', {
                initialFields: {
                  kind: 'document',
                  category: 'passport',
                  name: t('common.categories.passport'),
                  holderName: check.subject.name,
                },
              })
            }
          />
        )}
        {check.itemChecks.map(({ item, expiryDate, status }) => (
          <CompactRow
            key={item.id}
            leading={<ItemMark item={item} />}
            title={item.name}
            subtitle={
              expiryDate === MAX_DATE
                ? t('household.row.neverExpires')
                : t(status === 'renewsAutomatically' ? 'planning.trip.renewsOn' : 'planning.trip.validUntil', {
                    date: formatDate(expiryDate),
                  })
            }
            badge={{ label: t(`planning.trip.verdicts.${status}`), ...STATUS_STYLES[status] }}
            onPress={() => openItem(item)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
