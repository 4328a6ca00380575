import { type ReactElement, useState } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/design-system';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScanPage } from '@/services/scans/scanDraft';
import { createStyles, radii, spacing, useTheme } from '@/theme';

import { createGridLayout, getIndexAfterMove, type Move, type Point } from './gridLayout';
import { PageTile } from './PageTile';

interface PageGridProps {
  pages: ScanPage[];
  isCapturing: boolean;
  onAdd: () => void;
  onOpen: (index: number) => void;
  onDelete: (index: number) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export function PageGrid({ pages, isCapturing, onAdd, onOpen, onDelete, onMove }: PageGridProps): ReactElement {
  const { t } = useLocalizer();
  const styles = useStyles();
  const { tints } = useTheme();
  const layout = createGridLayout(useWindowDimensions().width - 2 * spacing.xl);
  // The list is reordered only on the drop, because reordering the native views would cancel the gesture.
  const [move, setMove] = useState<Move | null>(null);
  const addPosition = layout.getPosition(pages.length);

  function handleDrag(fromIndex: number, position: Point): void {
    const toIndex = layout.getNearestIndex(position, pages.length);
    setMove((current) => (current?.toIndex === toIndex ? current : { fromIndex, toIndex }));
  }

  function handleDrop(fromIndex: number, position: Point | null): void {
    if (position) onMove(fromIndex, layout.getNearestIndex(position, pages.length));
    setMove(null);
  }

  return (
    <View style={{ height: addPosition.y + layout.tileSize.height }}>
      {pages.map((page, index) => (
        <PageTile
          key={page.path}
          uri={page.uri}
          index={move ? getIndexAfterMove(index, move) : index}
          originIndex={index}
          layout={layout}
          isDragged={move?.fromIndex === index}
          onOpen={() => onOpen(index)}
          onDelete={() => onDelete(index)}
          onDrag={(position) => handleDrag(index, position)}
          onDrop={(position) => handleDrop(index, position)}
        />
      ))}
      <Touchable
        label={t('scanner.addPages')}
        aria-busy={isCapturing}
        onPress={isCapturing ? undefined : () => onAdd()}
        style={[styles.addTile, layout.tileSize, { left: addPosition.x, top: addPosition.y }]}
      >
        {isCapturing ? (
          <ActivityIndicator aria-hidden size={28} color={tints.coral.foreground} />
        ) : (
          <Icon name="camera-plus-outline" size={28} tint="coral" />
        )}
        <Text variant="smallBold" tint="coral" align="center" maxFontSizeMultiplier={1.1}>
          {t('scanner.addPages')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ tints }) => ({
  addTile: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: tints.coral.foreground,
    backgroundColor: tints.coral.background,
  },
}));
