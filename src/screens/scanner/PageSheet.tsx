import { type ReactElement, useState } from 'react';
import { Image, View } from 'react-native';

import { Button, Row, Sheet, type SheetProps } from '@/components/design-system';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScanPage } from '@/services/scans/scanDraft';
import { createStyles, radii, spacing } from '@/theme';

interface PageSheetProps extends SheetProps<{ deletedIndex: number }> {
  page: ScanPage;
  initialIndex: number;
  pageCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** A page at full size, with the buttons that replace dragging. */
export function PageSheet({ page, initialIndex, pageCount, onMove, close }: PageSheetProps): ReactElement {
  const { t } = useLocalizer();
  const styles = useStyles();
  const [index, setIndex] = useState(initialIndex);
  const title = t('scanner.page.title', { number: index + 1, total: pageCount });

  function movePage(toIndex: number): void {
    onMove(index, toIndex);
    setIndex(toIndex);
  }

  return (
    <Sheet
      title={title}
      scroll={false}
      footer={
        <>
          <Row gap="sm" align="stretch">
            <Button
              variant="neutral"
              icon="arrow-left"
              compact
              label={t('scanner.page.moveEarlier')}
              disabled={index === 0}
              repeatable
              onPress={() => movePage(index - 1)}
              style={styles.fill}
            />
            <Button
              variant="neutral"
              icon="arrow-right"
              compact
              label={t('scanner.page.moveLater')}
              disabled={index === pageCount - 1}
              repeatable
              onPress={() => movePage(index + 1)}
              style={styles.fill}
            />
          </Row>
          <Button
            variant="dangerText"
            icon="trash-can-outline"
            label={t('common.delete')}
            onPress={() => close({ deletedIndex: index })}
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
