import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row, Text } from '@/components/design-system';
import type { StagedPdf } from '@/domain/scanning/types';
import { usePdfView } from '@/hooks/attachments/usePdfView';
import { describePdf } from '@/i18n/describePdf';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, spacing, useTheme } from '@/theme';

interface PdfPagesProps {
  uri: string;
  pdf: Pick<StagedPdf, 'pageCount' | 'sizeBytes'>;
  onError: () => void;
  /** A button beside the page number. */
  action?: ReactNode;
}

export function PdfPages({ uri, pdf, onError, action }: PdfPagesProps): ReactElement {
  const localizer = useLocalizer();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const pdfView = usePdfView();
  const [position, setPosition] = useState<{ number: number; total: number } | null>(null);
  return (
    <>
      <View style={styles.document}>
        <pdfView.Component
          uri={uri}
          backgroundColor={colors.inset}
          onPageChange={(pageIndex, total) => setPosition({ number: pageIndex + 1, total })}
          onError={onError}
        />
      </View>
      <Row gap="md" justify="space-between" style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
        <Text variant="smallMedium" color="muted">
          {position ? localizer.t('scanner.page.title', position) : describePdf(localizer, pdf)}
        </Text>
        {action}
      </Row>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  document: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.divider },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.md },
}));
