// PLACEHOLDER
export function FamilyScreen(): null {
  return null;
}
