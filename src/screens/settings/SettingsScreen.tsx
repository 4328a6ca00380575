import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SecuritySettingsRows } from '@/components/account/SecuritySettingsRows';
import { SignOutButton } from '@/components/account/SignOutButton';
import { CurrencySheet } from '@/components/CurrencySheet';
import { ListCard, ListRow, Section, TabScreen, useSheets, useSnackbar } from '@/components/design-system';
import { useHasAccount } from '@/hooks/account/useCurrentUser';
import { useDeletedItems } from '@/hooks/items/useItems';
import { useAppVersion } from '@/hooks/settings/useAppVersion';
import { useLogSharing } from '@/hooks/settings/useLogSharing';
import { useAction } from '@/hooks/useAction';
import { useSettings } from '@/hooks/useSettings';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { useLocalizer } from '@/i18n/useLocalizer';

import { DataErasureRow } from './DataErasureRow';
import { DefaultVisibilityRow } from './DefaultVisibilityRow';
import { LocalProfileCard } from './LocalProfileCard';
import { ProfileCard } from './ProfileCard';
import { useSettingsUpdate } from './useSettingsUpdate';

export function SettingsScreen(): ReactElement {
  const { t, language, formatNumber, formatTime } = useLocalizer();
  const { navigate } = useNavigation();
  const { theme, defaultCurrency, notifyHour } = useSettings();
  const updateSettings = useSettingsUpdate();
  const appVersion = useAppVersion();
  const deletedItemCount = useDeletedItems().data?.length ?? 0;
  const hasAccount = useHasAccount();
  const logSharing = useAction(useLogSharing(), useSnackbar());
  const { openSheet } = useSheets();

  async function chooseCurrency(): Promise<void> {
    const currency = await openSheet<string>((close) => <CurrencySheet value={defaultCurrency} close={close} />);
    if (currency) updateSettings({ defaultCurrency: currency });
  }

  return (
    <TabScreen title={t('common.tabs.settings')}>
      {hasAccount ? <ProfileCard /> : <LocalProfileCard />}
      <Section title={t('settings.sections.household')}>
        <ListCard>
          {hasAccount && (
            <ListRow
              icon="account-group-outline"
              tint="blue"
              title={t('settings.family')}
              onPress={() => navigate('Family')}
            />
          )}
          <DefaultVisibilityRow />
          <ListRow
            icon="bell-outline"
            tint="amber"
            title={t('settings.reminders')}
            value={formatTime(notifyHour)}
            onPress={() => navigate('Reminders')}
          />
        </ListCard>
      </Section>
      <Section title={t('settings.sections.preferences')}>
        <ListCard>
          <ListRow
            icon="palette-outline"
            tint="coral"
            title={t('settings.appearance.title')}
            value={t(`settings.appearance.themes.${theme}`)}
            onPress={() => navigate('Appearance')}
          />
          <ListRow
            icon="translate"
            tint="violet"
            title={t('settings.language.title')}
            value={LANGUAGE_NAMES[language]}
            onPress={() => navigate('Language')}
          />
          <ListRow
            icon="wallet-outline"
            tint="green"
            title={t('settings.defaultCurrency')}
            value={defaultCurrency}
            onPress={chooseCurrency}
          />
        </ListCard>
      </Section>
      <Section title={t('settings.sections.security')}>
        <ListCard>
          <SecuritySettingsRows />
        </ListCard>
      </Section>
      <Section title={t('settings.sections.data')}>
        <ListCard>
          <ListRow
            icon="tray-arrow-down"
            tint="green"
            title={t('transfer.import.title')}
            subtitle={t('settings.importHint')}
            onPress={() => navigate('Import')}
          />
          <ListRow
            icon="tray-arrow-up"
            tint="blue"
            title={t('transfer.export.title')}
            subtitle={t('settings.exportHint')}
            onPress={() => navigate('Export')}
          />
          <ListRow
            icon="delete-restore"
            tint="amber"
            title={t('settings.deleted.title')}
            value={deletedItemCount > 0 ? formatNumber(deletedItemCount) : undefined}
            onPress={() => navigate('RecentlyDeleted')}
          />
        </ListCard>
      </Section>
      <Section title={t('common.appName')}>
        <ListCard>
          <ListRow
            icon="shield-lock-outline"
            tint="violet"
            title={t('settings.privacy.title')}
            onPress={() => navigate('Privacy')}
          />
          <ListRow
            icon="information-outline"
            title={t('settings.about.title')}
            value={appVersion}
            onPress={() => navigate('About')}
          />
          <ListRow
            icon="file-document-outline"
            title={t('settings.log.title')}
            subtitle={t('settings.log.hint')}
            onPress={logSharing.run}
          />
          <DataErasureRow />
        </ListCard>
      </Section>
      {hasAccount && <SignOutButton />}
    </TabScreen>
  );
}
