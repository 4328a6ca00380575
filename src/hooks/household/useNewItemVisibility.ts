import { getVisibilityFields, type VisibilityFields } from '@/domain/household/sharing';

import { useFamily } from '../family/useFamily';
import { useSettings } from '../useSettings';

/** The visibility that a new item starts with: the user's setting, and private without a family. */
export function useNewItemVisibility(): VisibilityFields {
  return getVisibilityFields(useSettings().defaultVisibility, useFamily().groupId);
}
