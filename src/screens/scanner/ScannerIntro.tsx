import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, EmptyState } from '@/components/design-system';
import { MAX_PDF_PAGE_COUNT } from '@/domain/limits';
import { useLocalizer } from '@/i18n/useLocalizer';

import { ScanIllustration } from './ScanIllustration';

/** About the height of the header, the footer and the system's bars. */
const SURROUNDING_HEIGHT = 300;
const ILLUSTRATION_SHARE = 0.38;

/** What the Scanner shows before it has pages. */
export function ScannerIntro({ isDenied }: { isDenied: boolean }): ReactElement {
  const { t } = useLocalizer();
  const freeHeight = useWindowDimensions().height - SURROUNDING_HEIGHT;
  const variant = isDenied ? 'denied' : 'intro';
  return (
    <Column justify="center" style={{ minHeight: freeHeight }}>
      <EmptyState
        illustration={<ScanIllustration size={freeHeight * ILLUSTRATION_SHARE} isBlocked={isDenied} />}
        title={t(`scanner.${variant}.title`)}
        message={t(`scanner.${variant}.message`, { max: MAX_PDF_PAGE_COUNT })}
      />
    </Column>
  );
}
