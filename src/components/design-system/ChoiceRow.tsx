import type { ReactElement } from 'react';

import { RowContent, type RowContentProps } from './ListRow';
import { RowFrame } from './RowFrame';
import { TickCircle } from './TickCircle';

interface ChoiceRowProps extends RowContentProps {
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
}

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
      <TickCircle selected={selected} />
    </RowFrame>
  );
}
