import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './ListRow';
import { RowFrame } from './RowFrame';

interface ChoiceRowProps extends RowContentProps {
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
}

const MARKS = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

export function ChoiceRow({ selected, onPress, role = 'radio', disabled, ...content }: ChoiceRowProps): ReactElement {
  return (
    <RowFrame
      role={role}
      aria-checked={selected}
      label={[content.title, content.subtitle].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => onPress()}
    >
      <RowContent {...content} />
      <Icon name={MARKS[role][selected ? 'selected' : 'unselected']} color={selected ? 'primary' : 'inputBorder'} />
    </RowFrame>
  );
}
