// PLACEHOLDER
export function ItemOwnershipCard(): null {
  return null;
}
