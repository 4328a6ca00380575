import type { ReactElement } from 'react';

import {
  Card,
  CompactRow,
  Icon,
  IconTile,
  ListCard,
  ListRow,
  PagedListCard,
  Row,
  Screen,
  Section,
  Text,
} from '@/components/design-system';
import { PersonAvatar } from '@/components/household/PersonAvatar';
import { SUBJECT_ICONS, useOpenSubject } from '@/components/household/SubjectLinks';
import { LoadedItems } from '@/components/items/LoadedItems';
import { listAttentionItems } from '@/domain/attention';
import { listChecklistEntries } from '@/domain/household/tasks';
import type { Item } from '@/domain/item';
import { type Subject, SUBJECT_KINDS, type SubjectKind } from '@/domain/subjects';
import { calculateTotals } from '@/domain/totals';
import { useSubjects } from '@/hooks/items/useSubjects';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

import { describeProgress } from './Checklist';
import { describeMonthlyCosts } from './describeCosts';

export function HouseholdScreen({ navigation }: ScreenProps<'Household'>): ReactElement {
  const { t } = useLocalizer();
  const today = useToday();
  const title = t('household.subjects.title');

  function describeMove(items: Item[]): string {
    const entries = listChecklistEntries(items, 'moving', today);
    return entries.length > 0 ? describeProgress(t, entries) : t('household.moving.hint');
  }

  return (
    <LoadedItems title={title}>
      {(items) => (
        <Screen title={title}>
          <ListCard>
            <ListRow
              icon="truck-outline"
              tint="coral"
              title={t('household.moving.title')}
              subtitle={describeMove(items)}
              onPress={() => navigation.navigate('Moving')}
            />
            <ListRow
              icon="printer-outline"
              tint="blue"
              title={t('household.overview.title')}
              subtitle={t('household.overview.hint')}
              onPress={() => navigation.navigate('Overview')}
            />
          </ListCard>
          {SUBJECT_KINDS.map((kind) => (
            <SubjectSection key={kind} kind={kind} />
          ))}
        </Screen>
      )}
    </LoadedItems>
  );
}

function SubjectSection({ kind }: { kind: SubjectKind }): ReactElement {
  const { t } = useLocalizer();
  const subjects = useSubjects(kind);
  return (
    <Section title={t(`household.subjects.kinds.${kind}`)}>
      {subjects.length > 0 ? (
        <PagedListCard rows={subjects} renderRow={(subject) => <SubjectRow key={subject.key} subject={subject} />} />
      ) : (
        <Card>
          <Row gap="md">
            <IconTile icon={SUBJECT_ICONS[kind]} />
            <Text variant="small" color="muted">
              {t(`household.subjects.hints.${kind}`)}
            </Text>
          </Row>
        </Card>
      )}
    </Section>
  );
}

function SubjectRow({ subject }: { subject: Subject<Item> }): ReactElement {
  const { kind, name, items } = subject;
  const localizer = useLocalizer();
  const { t } = localizer;
  const openSubject = useOpenSubject();
  const today = useToday();
  const { defaultCurrency } = useSettings();
  const costs = describeMonthlyCosts(localizer, calculateTotals(items, today, defaultCurrency));
  const count = listAttentionItems(items, today).length;
  return (
    <CompactRow
      leading={
        kind === 'person' ? (
          <PersonAvatar name={name} />
        ) : (
          <IconTile icon={SUBJECT_ICONS[kind]} tint={kind === 'vehicle' ? 'amber' : 'blue'} />
        )
      }
      title={name}
      subtitle={costs || t('common.itemCount', { count: items.length })}
      badge={count > 0 ? { label: t('household.subjects.attentionCount', { count }), tint: 'amber' } : undefined}
      trailing={<Icon name="chevron-right" size={20} color="muted" />}
      onPress={() => openSubject(subject)}
    />
  );
}
