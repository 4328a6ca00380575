import type { ReactElement, ReactNode } from 'react';

import {
  Banner,
  Button,
  Card,
  Column,
  ErrorBanner,
  IconTile,
  LoadErrorState,
  LoadingState,
  Row,
  Screen,
  Text,
} from '@/components/design-system';
import { LabelledProgress } from '@/components/LabelledProgress';
import { IncompleteItemsNotice } from '@/components/sync/IncompleteItemsNotice';
import { MAX_ARCHIVE_PDF_SIZE_BYTES } from '@/domain/limits';
import { useItems } from '@/hooks/items/useItems';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useExport } from '@/hooks/import-export/useExport';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { IconName, TintName } from '@/theme';

const CSV_FORMATS = ['summary', 'full', 'payments'] as const;

interface FormatCardProps {
  icon: IconName;
  tint: TintName;
  title: string;
  summary: string;
  description: string;
  children: ReactNode;
}

function FormatCard({ icon, tint, title, summary, description, children }: FormatCardProps): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tint={tint} />
        <Column fill>
          <Text role="heading" variant="bodyBold">
            {title}
          </Text>
          <Text variant="small" color="muted">
            {summary}
          </Text>
        </Column>
      </Row>
      <Text variant="small" color="body">
        {description}
      </Text>
      {children}
    </Card>
  );
}

function ExportOptions({ itemCount }: { itemCount: number }): ReactElement {
  const { t, formatFileSize } = useLocalizer();
  const { isOffline, hasAllItems } = useSyncStatus();
  const { archiveContents, runningFormat, failedFormat, progress, startExport, cancelExport } = useExport();
  const { pdfCount = 0, pdfSizeBytes = 0, remotePdfCount = 0 } = archiveContents ?? {};
  const isDisabled = itemCount === 0 || runningFormat !== undefined;
  const needsConnection = isOffline && remotePdfCount > 0;
  const isTooLarge = pdfSizeBytes > MAX_ARCHIVE_PDF_SIZE_BYTES;
  const itemSummary = t('common.itemCount', { count: itemCount });
  const pdfSummary = pdfCount > 0 ? [t('transfer.pdfCount', { count: pdfCount }), formatFileSize(pdfSizeBytes)] : [];

  return (
    <>
      <IncompleteItemsNotice isEmpty={false} />
      {itemCount === 0 && hasAllItems && (
        <Banner
          icon="information-outline"
          tint="blue"
          title={t('transfer.export.empty.title')}
          message={t('transfer.export.empty.message')}
        />
      )}
      <FormatCard
        icon="file-table-outline"
        tint="green"
        title={t('transfer.export.csv.title')}
        summary={itemSummary}
        description={t('transfer.export.csv.description')}
      >
        {failedFormat && failedFormat !== 'archive' && <ErrorBanner message={t('transfer.export.failed')} />}
        {CSV_FORMATS.map((format) => (
          <Button
            key={format}
            variant={format === 'summary' ? 'primary' : 'secondary'}
            label={t(`transfer.export.csv.actions.${format}`)}
            loading={runningFormat === format}
            disabled={isDisabled}
            onPress={() => startExport(format)}
          />
        ))}
      </FormatCard>
      <FormatCard
        icon="folder-zip-outline"
        tint="violet"
        title={t('transfer.export.archive.title')}
        summary={[itemSummary, ...pdfSummary].join(' · ')}
        description={t('transfer.export.archive.description')}
      >
        {isTooLarge && (
          <Banner
            icon="alert-circle-outline"
            tint="amber"
            message={t('transfer.export.archive.tooLarge', { limit: formatFileSize(MAX_ARCHIVE_PDF_SIZE_BYTES) })}
          />
        )}
        {needsConnection && (
          <Banner
            icon="cloud-off-outline"
            tint="amber"
            message={t('transfer.export.archive.offline', { count: remotePdfCount })}
          />
        )}
        {failedFormat === 'archive' && !needsConnection && (
          <Banner
            icon="alert-circle-outline"
            tint="red"
            message={t(remotePdfCount > 0 ? 'transfer.export.archive.downloadFailed' : 'transfer.export.failed')}
          />
        )}
        {runningFormat === 'archive' ? (
          <>
            <LabelledProgress label={t('transfer.export.archive.progress')} progress={progress} tint="violet" />
            <Button variant="neutral" label={t('common.cancel')} onPress={cancelExport} />
          </>
        ) : (
          <Button
            variant="secondary"
            label={t('transfer.export.archive.action')}
            disabled={isDisabled || needsConnection || isTooLarge}
            onPress={() => startExport('archive')}
          />
        )}
      </FormatCard>
      <Text variant="small" color="muted" align="center">
        {t('transfer.export.warning')}
      </Text>
    </>
  );
}

export function ExportScreen(): ReactElement {
  const { t } = useLocalizer();
  const { data: items, isError, isPending, refetch } = useItems();
  return (
    <Screen title={t('transfer.export.title')}>
      {isPending && <LoadingState rowCount={2} />}
      {isError ? (
        <LoadErrorState onRetry={() => void refetch()} />
      ) : (
        items && <ExportOptions itemCount={items.length} />
      )}
    </Screen>
  );
}
