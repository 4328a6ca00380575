import type { ReactElement } from 'react';

import { Icon } from './Icon';

/** Decorative: the enclosing control has the role and the `aria-checked` state. */
export function TickCircle({ selected, size = 24 }: { selected: boolean; size?: number }): ReactElement {
  return (
    <Icon
      name={selected ? 'check-circle' : 'circle-outline'}
      size={size}
      color={selected ? 'primary' : 'inputBorder'}
    />
  );
}
