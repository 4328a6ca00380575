import type { ReactElement } from 'react';

import { Banner } from '@/components/design-system';
import { ImportError } from '@/domain/import/errors';
import { MAX_IMPORT_ROW_COUNT, MAX_IMPORT_SIZE_BYTES, MAX_OWNED_ITEM_COUNT } from '@/domain/limits';
import { useLocalizer } from '@/i18n/useLocalizer';

export function ImportErrorBanner({ error }: { error: Error | null }): ReactElement | null {
  const { t, formatNumber, formatFileSize } = useLocalizer();
  if (!error) return null;

  const message =
    error instanceof ImportError
      ? t(`transfer.import.errors.${error.code}`, {
          ...error.details,
          maxSize: formatFileSize(MAX_IMPORT_SIZE_BYTES),
          maxRowCount: formatNumber(MAX_IMPORT_ROW_COUNT),
          maxItemCount: formatNumber(MAX_OWNED_ITEM_COUNT),
        })
      : t('transfer.import.errors.unexpected');
  const fileName = error instanceof ImportError ? error.details.fileName : undefined;
  const title = fileName ? t('transfer.import.errors.fileTitle', { fileName }) : t('transfer.import.errors.title');
  return <Banner icon="alert-circle-outline" tint="red" title={title} message={message} />;
}
