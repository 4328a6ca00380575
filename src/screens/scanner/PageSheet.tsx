import { type ReactElement, useState } from 'react';
import { Image, View } from 'react-native';

import { Button, Row, Sheet } from '@/components/design-system';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScanPage } from '@/services/scans/scanDraft';
import { createStyles, radii, spacing } from '@/theme';

interface PageSheetProps {
  pages: ScanPage[];
  page: ScanPage;
  onMove: (fromIndex: number, toIndex: number) => void;
  onDelete: (index: number) => void;
  onClosed: () => void;
}

/** A page at full size, with the buttons that replace dragging. Opens when it mounts. */
export function PageSheet({ pages, page, onMove, onDelete, onClosed }: PageSheetProps): ReactElement {
  const { t } = useLocalizer();
  const styles = useStyles();
  const [closingAction, setClosingAction] = useState<'close' | 'delete' | null>(null);
  const index = pages.findIndex(({ path }) => path === page.path);
  const title = t('scanner.page.title', { number: index + 1, total: pages.length });

  return (
    <Sheet
      visible={closingAction === null}
      title={title}
      scroll={false}
      onClose={() => setClosingAction('close')}
      onClosed={() => {
        onClosed();
        if (closingAction === 'delete') onDelete(index);
      }}
      footer={
        <>
          <Row gap="sm" align="stretch">
            <Button
              variant="neutral"
              icon="arrow-left"
              compact
              label={t('scanner.page.moveEarlier')}
              disabled={index === 0}
              onPress={() => onMove(index, index - 1)}
              style={styles.fill}
            />
            <Button
              variant="neutral"
              icon="arrow-right"
              compact
              label={t('scanner.page.moveLater')}
              disabled={index === pages.length - 1}
              onPress={() => onMove(index, index + 1)}
              style={styles.fill}
            />
          </Row>
          <Button
            variant="dangerText"
            icon="trash-can-outline"
            label={t('common.delete')}
            onPress={() => setClosingAction('delete')}
          />
        </>
      }
    >
      <View style={styles.frame}>
        <Image
          accessibilityLabel={title}
          source={{ uri: page.uri }}
          resizeMode="contain"
          resizeMethod="resize"
          style={styles.fill}
        />
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  frame: {
    flex: 1,
    marginHorizontal: spacing.xl,
    marginBottom: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.divider,
  },
}));
