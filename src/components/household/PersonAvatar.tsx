import type { ReactElement } from 'react';

import { getNameTint } from '@/theme/nameTint';

import { Avatar } from '../design-system';

export function PersonAvatar({ name, size }: { name: string; size?: number }): ReactElement {
  return <Avatar name={name} size={size} tint={getNameTint(name)} />;
}
