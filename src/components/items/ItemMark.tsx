import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type MarkedItem, resolveMark } from '@/domain/catalogue/marks';
import { sizes, useTheme } from '@/theme';
import { BRAND_ICON_PATHS, BRAND_MARK_COLORS } from '@/theme/brandMarks';
import { getNameTint } from '@/theme/nameTint';

import { Text } from '../design-system';
import { CategoryTile } from './CategoryTile';

/** Decorative: the item's name stands beside it. */
export function ItemMark({ item, size = sizes.iconTile }: { item: MarkedItem; size?: number }): ReactElement {
  const { colors, tints, isDark } = useTheme();
  const mark = resolveMark(item);
  if (mark.type === 'category') return <CategoryTile category={item.category} size={size} />;

  const { foreground, background } = mark.service
    ? {
        foreground: BRAND_MARK_COLORS[mark.service.isLightColor ? 'onLight' : 'onDark'],
        background: mark.service.color,
      }
    : tints[getNameTint(item.name)];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: background },
        // A black tile would vanish on a dark card.
        isDark && { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.gradientPanel },
      ]}
    >
      {mark.type === 'brand' ? (
        <Svg width={size * 0.58} height={size * 0.58} viewBox="0 0 24 24">
          <Path d={BRAND_ICON_PATHS[mark.icon]} fill={foreground} />
        </Svg>
      ) : (
        <Text
          variant="bodyBold"
          allowFontScaling={false}
          style={{ color: foreground, fontSize: size * 0.46, lineHeight: size * 0.7 }}
        >
          {mark.letter}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
