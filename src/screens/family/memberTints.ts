import type { TintName } from '@/theme';

const MEMBER_TINTS: TintName[] = ['coral', 'blue', 'green', 'violet', 'amber', 'neutral'];

/** Gives each of a group's six people a different tint. */
export function getMemberTint(memberIndex: number): TintName {
  return MEMBER_TINTS[memberIndex] ?? 'neutral';
}
