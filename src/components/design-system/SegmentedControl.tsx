import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles, radii, sizes, spacing, typography } from '@/theme';

import { Text } from './Text';
import { estimateTextWidth, sumWidths } from './textWidth';
import { Touchable } from './Touchable';
import { useContentWidth } from './useContentWidth';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const TRACK_PADDING = 3;
/** The least room around a label, on both sides together. */
const SEGMENT_PADDING = spacing.md;
const MIN_LABEL_SCALE = typography.label.fontSize / typography.smallBold.fontSize;
const MAX_LABEL_SCALE = 1.4;

/** A full-width control. Its labels are sized to stay in one row, and its segments are equal where the labels allow. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const trackWidth = useContentWidth() - 2 * TRACK_PADDING;
  const labelWidths = options.map((option) => estimateTextWidth(option.label, 'smallBold'));
  const fittingScale = (trackWidth - options.length * SEGMENT_PADDING) / sumWidths(labelWidths);
  const labelScale = Math.max(MIN_LABEL_SCALE, Math.min(fontScale, MAX_LABEL_SCALE, fittingScale));
  const hasEqualSegments = (Math.max(...labelWidths) * labelScale + SEGMENT_PADDING) * options.length <= trackWidth;

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, hasEqualSegments && styles.equalSegment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant={isSelected ? 'smallBold' : 'smallMedium'}
              color={isSelected ? 'heading' : 'body'}
              align="center"
              allowFontScaling={false}
              style={{ fontSize: typography.smallBold.fontSize * labelScale }}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radii.control + TRACK_PADDING,
    backgroundColor: colors.inset,
  },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  equalSegment: { flexBasis: 0 },
  selectedSegment: { backgroundColor: colors.raised, boxShadow: shadows.card },
}));
