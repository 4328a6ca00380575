import type { ReactElement } from 'react';

import { ATTENTION_DAYS } from '@/domain/attention';
import { getCancellationOption, getNoticePeriod } from '@/domain/cancellation';
import { getDaysBetween } from '@/domain/dates';
import type { Item } from '@/domain/item';
import { isInTrial } from '@/domain/trial';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';

import { Badge, Column, DetailRow, IconTile, ListCard, Row, RowFrame, Section, Text } from '../design-system';
import { describeAttentionBadge } from '../items/describeItemRow';

/** The cancellation deadline, notice period, term, trial and last payment. Renders nothing for an item without any. */
export function ContractCard({ item }: { item: Item }): ReactElement | null {
  const { t, formatDate } = useLocalizer();
  const today = useToday();
  const { termEndDate, lastPaymentDate } = item;
  const noticePeriod = getNoticePeriod(item);
  const trialEndDate = isInTrial(item, today) ? item.trialEndDate : null;
  const hasTerms = noticePeriod !== null || termEndDate !== null || trialEndDate !== null;
  if (item.kind === 'document' || (!hasTerms && lastPaymentDate === null)) return null;

  return (
    <Section title={t('planning.contract.title')}>
      <ListCard>
        {trialEndDate && (
          <DetailRow
            icon="gift-outline"
            tint="violet"
            label={t('common.fields.trialEndDate')}
            value={formatDate(trialEndDate, 'long')}
          />
        )}
        <DeadlineRow item={item} />
        {noticePeriod && (
          <DetailRow
            icon="timer-sand"
            label={t('common.fields.noticePeriod')}
            value={t(`common.duration.${noticePeriod.unit}`, { count: noticePeriod.count })}
          />
        )}
        {termEndDate && (
          <DetailRow
            icon="file-sign"
            label={t(termEndDate < today ? 'planning.contract.termEnded' : 'common.fields.termEndDate')}
            value={formatDate(termEndDate, 'long')}
          />
        )}
        {lastPaymentDate && (
          <DetailRow
            icon="flag-checkered"
            label={t('common.fields.lastPaymentDate')}
            value={formatDate(lastPaymentDate, 'long')}
          />
        )}
      </ListCard>
    </Section>
  );
}

function DeadlineRow({ item }: { item: Item }): ReactElement | null {
  const { t, formatDate } = useLocalizer();
  const today = useToday();
  const option = getCancellationOption(item, today);
  if (option === null) return null;
  const badge = describeAttentionBadge(t, item, { reason: 'deadline', date: option.deadline }, today);
  const tint = getDaysBetween(today, option.deadline) <= ATTENTION_DAYS ? 'amber' : 'blue';

  return (
    <RowFrame label="">
      <IconTile icon="calendar-clock-outline" tint={tint} size={38} />
      <Column fill accessible>
        <Text variant="small" color="muted">
          {t('planning.contract.cancelBy')}
        </Text>
        <Row wrap justify="space-between" gap="xs">
          <Text variant="bodyBold">{formatDate(option.deadline, 'long')}</Text>
          <Badge {...badge} tint={tint} />
        </Row>
        <Text variant="small" color="muted">
          {t('planning.contract.endsOn', { date: formatDate(option.endDate, 'long') })}
        </Text>
      </Column>
    </RowFrame>
  );
}
