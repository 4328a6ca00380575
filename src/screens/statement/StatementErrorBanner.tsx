import type { ReactElement } from 'react';

import { Banner } from '@/components/design-system';
import { ImportErrorBanner } from '@/components/import/ImportErrorBanner';
import { MAX_STATEMENT_FILE_COUNT, MAX_TRANSACTION_COUNT, StatementError } from '@/domain/statements/errors';
import { useLocalizer } from '@/i18n/useLocalizer';

export function StatementErrorBanner({ error }: { error: Error | null }): ReactElement {
  const { t, formatNumber } = useLocalizer();
  if (!(error instanceof StatementError)) return <ImportErrorBanner error={error} />;

  const { fileName } = error.details;
  const limits = { maxCount: formatNumber(MAX_TRANSACTION_COUNT), maxFileCount: MAX_STATEMENT_FILE_COUNT };
  return (
    <Banner
      icon="alert-circle-outline"
      tint="red"
      title={fileName ? t('transfer.import.errors.fileTitle', { fileName }) : t('transfer.import.errors.title')}
      message={t(`statements.errors.${error.code}`, { ...error.details, ...limits })}
    />
  );
}
