import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '@/theme';

import { Badge, type BadgeProps } from './Badge';
import { FittedText } from './FittedText';
import { Column, Row } from './Layout';
import { ROW_RESERVED_WIDTH, RowFrame } from './RowFrame';
import { Text } from './Text';
import { estimateLongestWordWidth, estimateTextWidth } from './textWidth';
import { TickCircle } from './TickCircle';

export interface CompactRowProps {
  /** A mark, an icon tile or a tick. */
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  /** An amount at the row's end, above `caption` or `badge`. */
  value?: string;
  caption?: string;
  badge?: BadgeProps;
  /** A remark below everything else, across the row. */
  note?: string;
  /** Makes the row a checkbox, with a tick at its end. */
  checked?: boolean;
  /** Static content at the row's end. */
  trailing?: ReactNode;
  /** A separate control at the row's end. */
  accessory?: ReactNode;
  /** What a screen reader adds for icons in `leading` or `trailing`. */
  labelSuffix?: string;
  onPress?: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
}

/** At the normal text size. */
const MIN_TITLE_WIDTH = 104;
/** In a narrower window, an end of two lines would not fit beside the title. At the normal text size. */
const MIN_TWO_COLUMN_WIDTH = 360;
/** A wider title would need three lines beside the row's end. At the normal text size. */
const MAX_TWO_COLUMN_TITLE_WIDTH = 280;

/** A row of a `ListCard` for an item, a charge or a task. Its end moves below the title when both do not fit. */
export function CompactRow(props: CompactRowProps): ReactElement {
  const { leading, title, subtitle, value, caption, badge, note, checked, trailing, accessory, onPress, disabled } =
    props;
  const { width, fontScale } = useWindowDimensions();
  const isEndBelow =
    estimateTextWidth(title, 'bodyBold') > MAX_TWO_COLUMN_TITLE_WIDTH ||
    (!!value && (!!caption || !!badge) && width / fontScale < MIN_TWO_COLUMN_WIDTH);
  const minTitleWidth = Math.max(MIN_TITLE_WIDTH, estimateLongestWordWidth(title, 'bodyBold')) * fontScale;
  return (
    <RowFrame
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      label={[title, subtitle, value, caption, badge?.label, note, props.labelSuffix].filter(Boolean).join(', ')}
      onPress={onPress && (() => onPress())}
      onLongPress={props.onLongPress}
      disabled={disabled}
      accessory={accessory}
    >
      {leading}
      <Row fill wrap style={styles.content}>
        <Column style={[styles.titles, { flexBasis: minTitleWidth }]}>
          <FittedText variant="bodyBold" reservedWidth={ROW_RESERVED_WIDTH}>
            {title}
          </FittedText>
          {!!subtitle && (
            <Text variant="small" color="muted">
              {subtitle}
            </Text>
          )}
        </Column>
        {(!!value || !!caption || badge) && (
          <Column style={isEndBelow ? styles.endBelow : [styles.end, !!value && styles.amountEnd]}>
            {!!value && (
              <FittedText variant="bodyBold" reservedWidth={ROW_RESERVED_WIDTH}>
                {value}
              </FittedText>
            )}
            {!!caption && (
              <Text variant="small" color="muted" align="right">
                {caption}
              </Text>
            )}
            {badge && <Badge {...badge} />}
          </Column>
        )}
        {!!note && (
          <Text variant="small" color="body" style={styles.note}>
            {note}
          </Text>
        )}
      </Row>
      {trailing}
      {checked !== undefined && <TickCircle selected={checked} />}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  content: { columnGap: spacing.sm, rowGap: spacing.xs },
  titles: { flexGrow: 1, flexShrink: 1 },
  end: { maxWidth: '100%', alignItems: 'flex-end' },
  endBelow: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  note: { width: '100%' },
  amountEnd: { marginLeft: 'auto' },
});
