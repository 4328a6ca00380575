import { getSubjectKey } from '@/domain/subjects';

import type { TintName } from './palettes';

const TINTS = ['coral', 'violet', 'green', 'blue', 'amber'] as const;

/** The tint follows from the name, so an avatar or a monogram has the same one on every screen and phone. */
export function getNameTint(name: string): TintName {
  const checksum = [...getSubjectKey(name)].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TINTS[checksum % TINTS.length] ?? 'neutral';
}
