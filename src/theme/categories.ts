import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { Category } from '@/domain/item';

import type { TintName } from './palettes';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const CATEGORY_STYLES: Record<Category, { icon: IconName; tint: TintName }> = {
  streaming: { icon: 'play-box-outline', tint: 'violet' },
  software: { icon: 'laptop', tint: 'violet' },
  phone: { icon: 'cellphone', tint: 'blue' },
  internet: { icon: 'wifi', tint: 'blue' },
  utilities: { icon: 'lightning-bolt-outline', tint: 'amber' },
  rent: { icon: 'home-outline', tint: 'coral' },
  insurance: { icon: 'shield-check-outline', tint: 'green' },
  loan: { icon: 'bank-outline', tint: 'coral' },
  gym: { icon: 'dumbbell', tint: 'green' },
  vehicle_inspection: { icon: 'car-wrench', tint: 'amber' },
  vehicle_insurance: { icon: 'shield-car', tint: 'green' },
  vignette: { icon: 'highway', tint: 'amber' },
  leasing: { icon: 'car-outline', tint: 'amber' },
  id_card: { icon: 'card-account-details-outline', tint: 'blue' },
  driving_licence: { icon: 'steering', tint: 'violet' },
  passport: { icon: 'passport', tint: 'blue' },
  vehicle_registration: { icon: 'file-certificate-outline', tint: 'amber' },
  health_card: { icon: 'heart-plus-outline', tint: 'coral' },
  vaccination_card: { icon: 'needle', tint: 'green' },
  music: { icon: 'music-note-outline', tint: 'violet' },
  news: { icon: 'newspaper-variant-outline', tint: 'blue' },
  gaming: { icon: 'gamepad-variant-outline', tint: 'violet' },
  health: { icon: 'heart-pulse', tint: 'green' },
  education: { icon: 'school-outline', tint: 'blue' },
  transport: { icon: 'train', tint: 'amber' },
  taxes: { icon: 'receipt-text-outline', tint: 'coral' },
  membership: { icon: 'account-group-outline', tint: 'blue' },
  donation: { icon: 'hand-heart-outline', tint: 'coral' },
  vehicle_service: { icon: 'wrench-outline', tint: 'amber' },
  vehicle_tax: { icon: 'receipt-text-outline', tint: 'amber' },
  visa: { icon: 'earth', tint: 'violet' },
  certificate: { icon: 'certificate-outline', tint: 'blue' },
  payment_card: { icon: 'credit-card-outline', tint: 'blue' },
  warranty: { icon: 'shield-star-outline', tint: 'amber' },
  other: { icon: 'shape-outline', tint: 'neutral' },
};
