import type { ReactElement } from 'react';

import { LabelledProgress } from '@/components/LabelledProgress';
import { useLocalizer } from '@/i18n/useLocalizer';

/** The part of the bar that the pages fill. Printing reports no progress and takes the rest. */
const PREPARATION_SHARE = 0.85;

interface SavingProgressProps {
  preparedPageCount: number;
  pageCount: number;
}

export function SavingProgress({ preparedPageCount, pageCount }: SavingProgressProps): ReactElement {
  const { t } = useLocalizer();
  const label =
    preparedPageCount < pageCount
      ? t('scanner.progress.preparing', { number: preparedPageCount + 1, total: pageCount })
      : t('scanner.progress.printing');
  return <LabelledProgress label={label} progress={(preparedPageCount / pageCount) * PREPARATION_SHARE} />;
}
