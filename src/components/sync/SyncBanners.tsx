import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner, useSnackbar } from '@/components/design-system';
import { useCorruptValue } from '@/hooks/sync/useCorruptValue';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useUploadStatus } from '@/hooks/sync/useUploadStatus';
import { useAction } from '@/hooks/useAction';
import { describeUploadFailure } from '@/i18n/describePdf';
import { useLocalizer } from '@/i18n/useLocalizer';

import { describeSyncFailure } from './describeSyncFailure';
import { LostItemsBanner } from './LostItemsBanner';
import { PendingPrivacyBanner } from './PendingPrivacyBanner';
import { ProfileMoveBanner } from './ProfileMoveBanner';
import { SyncNoticeBanner } from './SyncNoticeBanner';

/** Renders nothing while sync needs no attention. */
export function SyncBanners(): ReactElement {
  const { notices } = useSyncStatus();
  return (
    <>
      <ConnectionBanner />
      <PendingPrivacyBanner />
      <ProfileMoveBanner />
      <SyncNoticeBanner notices={notices} />
      <CorruptValueBanner />
      <LostItemsBanner />
      <UploadFailureBanner />
    </>
  );
}

function ConnectionBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const { phase, isOffline, errorCode, hasAllItems, synchronize } = useSyncStatus();

  if (isOffline) return <Banner icon="cloud-off-outline" tint="amber" message={t('sync.offline')} />;
  if (errorCode === null) return null;
  // Until every item has arrived, `IncompleteItemsNotice` has the retry button.
  const retry = { label: t('common.retry'), onPress: synchronize, disabled: phase === 'syncing' };
  const actions = hasAllItems ? [retry] : [];
  return <Banner icon="cloud-alert-outline" tint="amber" {...describeSyncFailure(errorCode, t)} actions={actions} />;
}

function CorruptValueBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const corruptValue = useCorruptValue();
  const dismissal = useAction(async () => corruptValue?.dismiss(), useSnackbar());
  if (!corruptValue) return null;
  const message = t(`sync.corrupt.${corruptValue.name}`);
  return <Banner icon="database-alert-outline" tint="amber" message={message} onDismiss={() => dismissal.run()} />;
}

function UploadFailureBanner(): ReactElement | null {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const { failedUpload } = useUploadStatus();
  if (!failedUpload) return null;
  const { itemId, name, state, failureCode } = failedUpload;
  return (
    <Banner
      icon="file-alert-outline"
      tint="amber"
      title={t('sync.status.pdfFailed', { name })}
      message={state === 'failed' ? describeUploadFailure(localizer, failureCode) : t('sync.failure.upload')}
      actions={[{ label: t('sync.notices.openItem'), onPress: () => navigation.navigate('ItemDetail', { itemId }) }]}
    />
  );
}
