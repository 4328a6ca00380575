import type { ReactElement, ReactNode } from 'react';

import { type IconName, spacing, type TintName } from '@/theme';

import { FittedText } from './FittedText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { ROW_RESERVED_WIDTH, RowFrame } from './RowFrame';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tint?: TintName;
  /** Replaces the icon tile, for an avatar or a thumbnail. */
  leading?: ReactNode;
  destructive?: boolean;
}

export function RowContent(props: RowContentProps & { value?: string }): ReactElement {
  const { title, subtitle, value, icon, tint, leading, destructive } = props;
  return (
    <>
      {leading ?? (icon && <IconTile icon={icon} tint={destructive ? 'red' : tint} size={38} />)}
      <Column fill>
        <Row wrap justify="space-between" style={{ columnGap: spacing.md }}>
          <FittedText
            variant="bodyMedium"
            color={destructive ? 'danger' : 'heading'}
            reservedWidth={ROW_RESERVED_WIDTH}
          >
            {title}
          </FittedText>
          {!!value && (
            <Text variant="small" color="muted">
              {value}
            </Text>
          )}
        </Row>
        {!!subtitle && (
          <FittedText variant="small" color="muted" reservedWidth={ROW_RESERVED_WIDTH}>
            {subtitle}
          </FittedText>
        )}
      </Column>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** A short current value, shown at the row's end. */
  value?: string;
  /** Static content at the row's end, in place of the chevron. Pass null for nothing. */
  trailing?: ReactNode;
  /** A separate control at the row's end. */
  accessory?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

/** A settings-style row. */
export function ListRow({ value, trailing, accessory, onPress, disabled, ...content }: ListRowProps): ReactElement {
  const hasChevron = onPress && trailing === undefined && !accessory && !content.destructive;
  return (
    <RowFrame
      label={[content.title, value, content.subtitle].filter(Boolean).join(', ')}
      onPress={onPress && (() => onPress())}
      disabled={disabled}
      accessory={accessory}
    >
      <RowContent {...content} value={value} />
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={20} color="muted" />}
    </RowFrame>
  );
}
