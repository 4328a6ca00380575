// PLACEHOLDER
export function FamilyBanners(): null {
  return null;
}
