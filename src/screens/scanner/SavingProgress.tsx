import type { ReactElement } from 'react';

import { Column, ProgressBar, Text } from '@/components/design-system';
import { useLocalizer } from '@/i18n/useLocalizer';
import { sizes } from '@/theme';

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
  return (
    <Column gap="sm" justify="center" style={{ minHeight: sizes.button }}>
      <Text variant="smallBold" align="center">
        {label}
      </Text>
      <ProgressBar label={label} progress={(preparedPageCount / pageCount) * PREPARATION_SHARE} />
    </Column>
  );
}
