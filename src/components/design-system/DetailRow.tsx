import type { ReactElement, ReactNode } from 'react';

import type { IconName, TintName } from '@/theme';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { RowFrame } from './RowFrame';
import { Text } from './Text';

interface DetailRowProps {
  icon: IconName;
  tint?: TintName;
  label: string;
  value: string;
  /** A separate control or a badge at the row's end. */
  accessory?: ReactNode;
  onPress?: () => void;
}

/** A fact on a detail screen: a small label above its value. */
export function DetailRow({ icon, tint, label, value, accessory, onPress }: DetailRowProps): ReactElement {
  return (
    <RowFrame label={`${label}, ${value}`} accessory={accessory} onPress={onPress && (() => onPress())}>
      <IconTile icon={icon} tint={tint} size={38} />
      <Column fill>
        <Text variant="small" color="muted">
          {label}
        </Text>
        <Text variant="bodyBold" selectable={!onPress}>
          {value}
        </Text>
      </Column>
      {onPress && !accessory && <Icon name="chevron-right" size={20} color="muted" />}
    </RowFrame>
  );
}
