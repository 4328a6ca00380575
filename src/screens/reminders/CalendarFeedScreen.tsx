import { type ReactElement, useState } from 'react';

import type { FeedOptions } from '@/api/generated';
import {
  Button,
  Card,
  Column,
  EmptyState,
  ErrorBanner,
  ListCard,
  ListRow,
  LoadingState,
  Screen,
  Section,
  SwitchRow,
  Text,
  useSheets,
  useSnackbar,
} from '@/components/design-system';
import { useCopyText } from '@/components/useCopyText';
import { type CalendarFeed, useCalendarFeed } from '@/hooks/reminders/useCalendarFeed';
import { useAction } from '@/hooks/useAction';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useLocalizer } from '@/i18n/useLocalizer';
import { radii, spacing, useTheme } from '@/theme';

const INITIAL_OPTIONS: FeedOptions = { includesPrivateItems: true, includesAmounts: false };

interface OptionRowsProps {
  options: FeedOptions;
  disabled: boolean;
  onChange(options: FeedOptions): void;
}

function OptionRows({
  options: { includesPrivateItems, includesAmounts },
  disabled,
  onChange,
}: OptionRowsProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <Section title={t('reminders.feed.content')} footer={t('reminders.feed.privacy')}>
      <ListCard>
        <SwitchRow
          icon="lock-outline"
          tint="violet"
          title={t('reminders.feed.privateItems')}
          value={includesPrivateItems}
          disabled={disabled}
          onValueChange={(value) => onChange({ includesPrivateItems: value, includesAmounts })}
        />
        <SwitchRow
          icon="cash"
          tint="green"
          title={t('reminders.feed.amounts')}
          value={includesAmounts}
          disabled={disabled}
          onValueChange={(value) => onChange({ includesPrivateItems, includesAmounts: value })}
        />
      </ListCard>
    </Section>
  );
}

function FeedSetup({ createFeed }: CalendarFeed): ReactElement {
  const { t } = useLocalizer();
  const [options, setOptions] = useState(INITIAL_OPTIONS);
  const creation = useAction(() => createFeed(options));
  return (
    <Screen
      title={t('reminders.feed.title')}
      footer={
        <>
          <ErrorBanner message={creation.errorMessage} />
          <Button label={t('reminders.feed.turnOn')} loading={creation.isPending} onPress={creation.run} />
        </>
      }
    >
      <Card>
        <EmptyState
          icon="calendar-sync-outline"
          title={t('reminders.feed.introTitle')}
          message={t('reminders.feed.introMessage')}
        />
      </Card>
      <OptionRows options={options} disabled={creation.isPending} onChange={setOptions} />
    </Screen>
  );
}

function AddressCard({ url, openInCalendarApp }: CalendarFeed): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const copyText = useCopyText();
  const opening = useAction(openInCalendarApp, useSnackbar());
  return (
    <Card>
      <Text role="heading" variant="bodyBold">
        {t('reminders.feed.isOn')}
      </Text>
      <Text variant="small" color="body">
        {t(url ? 'reminders.feed.addressHint' : 'reminders.feed.addressHidden')}
      </Text>
      {url && (
        <>
          <Column style={{ padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.inset }}>
            <Text selectable variant="smallMedium" numberOfLines={1} ellipsizeMode="middle">
              {url}
            </Text>
          </Column>
          <Button icon="content-copy" label={t('reminders.feed.copy')} onPress={() => copyText(url)} />
          <Button variant="secondary" label={t('reminders.feed.open')} onPress={() => opening.run(url)} />
        </>
      )}
    </Card>
  );
}

function FeedSettings({ calendarFeed, options }: { calendarFeed: CalendarFeed; options: FeedOptions }): ReactElement {
  const { t } = useLocalizer();
  const { confirm } = useSheets();
  const showSnackbar = useSnackbar();
  const { includesPrivateItems, includesAmounts } = options;
  const update = useAction(calendarFeed.updateFeed, showSnackbar);
  const revocation = useAction(async (action: 'replace' | 'turnOff') => {
    const isConfirmed = await confirm({
      title: t(`reminders.feed.${action}`),
      message: t('reminders.feed.revocationMessage'),
      confirmLabel: t(`reminders.feed.${action}`),
      destructive: true,
    });
    if (!isConfirmed) return;
    if (action === 'replace') await calendarFeed.createFeed({ includesPrivateItems, includesAmounts });
    else await calendarFeed.deleteFeed();
  }, showSnackbar);
  const isBusy = update.isPending || revocation.isPending;

  return (
    <Screen title={t('reminders.feed.title')}>
      <AddressCard {...calendarFeed} />
      <OptionRows options={options} disabled={isBusy} onChange={update.run} />
      <ListCard>
        <ListRow
          icon="refresh"
          title={t('reminders.feed.replace')}
          trailing={null}
          disabled={isBusy}
          onPress={() => revocation.run('replace')}
        />
        <ListRow
          destructive
          icon="calendar-remove-outline"
          title={t('reminders.feed.turnOff')}
          disabled={isBusy}
          onPress={() => revocation.run('turnOff')}
        />
      </ListCard>
    </Screen>
  );
}

export function CalendarFeedScreen(): ReactElement {
  const { t } = useLocalizer();
  const getErrorMessage = useErrorMessage();
  const calendarFeed = useCalendarFeed();
  const { feed, loadError, reload } = calendarFeed;
  if (feed) return <FeedSettings calendarFeed={calendarFeed} options={feed} />;
  if (feed === null) return <FeedSetup {...calendarFeed} />;

  return (
    <Screen title={t('reminders.feed.title')}>
      {loadError ? (
        <EmptyState
          icon="cloud-off-outline"
          tint="amber"
          title={t('reminders.feed.loadFailed')}
          message={getErrorMessage(loadError)}
        >
          <Button label={t('common.retry')} onPress={reload} />
        </EmptyState>
      ) : (
        <LoadingState rowCount={2} />
      )}
    </Screen>
  );
}
