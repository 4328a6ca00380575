import type { ReactElement } from 'react';

import type { Category } from '@/domain/item';
import { CATEGORY_STYLES } from '@/theme';

import { IconTile } from '../design-system';

export function CategoryTile({ category, size }: { category: Category; size?: number }): ReactElement {
  return <IconTile {...CATEGORY_STYLES[category]} size={size} />;
}
