import { getService, getServiceFields } from '@/domain/catalogue/catalogue';
import type { ItemFields } from '@/domain/item';

import { getDateFromToday } from '../server/relativeDates';
import type { DemoPayment } from './history';

export const SHARED = { visibility: 'family' } as const;
export const CARD_NAME = 'Visa 4242';
export const FAMILY_CAR = { vehiclePlate: '4AB 2291', ...SHARED } as const;
const SECOND_CAR = { vehiclePlate: '7CK 5083', ...SHARED } as const;
const BY_CARD = { paymentMethod: CARD_NAME } as const;
const BY_ACCOUNT = { paymentMethod: 'Joint account' } as const;

function getCatalogueFields(serviceId: string): Partial<ItemFields> & Pick<ItemFields, 'name'> {
  const service = getService(serviceId);
  if (service === null) throw new Error(`serviceId must be in the catalogue, got ${serviceId}`);
  return getServiceFields(service);
}

/** Every status and contract feature, relative to today. */
export function listOwnerPayments(memberId: string): DemoPayment[] {
  return [
    {
      name: 'Rent',
      category: 'rent',
      amountMinor: 79000,
      laterPrices: [
        [-25, 82000],
        [-13, 85000],
      ],
      daysUntilDue: 22,
      noticePeriodCount: 3,
      noticePeriodUnit: 'month',
      ...BY_ACCOUNT,
      ...SHARED,
    },
    {
      ...getCatalogueFields('netflix'),
      amountMinor: 999,
      laterPrices: [
        [-22, 1199],
        [-9, 1399],
        [3, 1599],
      ],
      skippedMonthOffset: -3,
      daysUntilDue: 2,
      ...BY_CARD,
      ...SHARED,
    },
    {
      ...getCatalogueFields('spotify'),
      amountMinor: 1499,
      laterPrices: [[-15, 1799]],
      reimbursementMinor: 600,
      daysUntilDue: 13,
      ...BY_CARD,
      ...SHARED,
    },
    {
      ...getCatalogueFields('audible'),
      amountMinor: 999,
      daysUntilDue: 9,
      monthsOfHistory: 0,
      trialEndDate: getDateFromToday(8),
      ...BY_CARD,
    },
    {
      ...getCatalogueFields('vodafone'),
      category: 'internet',
      amountMinor: 1999,
      laterPrices: [[-6, 3999]],
      daysUntilDue: 5,
      monthsOfHistory: 18,
      termEndDate: getDateFromToday(185),
      noticePeriodCount: 1,
      noticePeriodUnit: 'month',
      contractNumber: '48 220 913',
      ...BY_CARD,
      ...SHARED,
    },
    {
      name: 'City Gym',
      category: 'gym',
      amountMinor: 3900,
      daysUntilDue: 18,
      monthsOfHistory: 12,
      termEndDate: getDateFromToday(17),
      noticePeriodCount: 2,
      noticePeriodUnit: 'week',
      providerName: 'City Gym',
      contractNumber: 'KD-204 118',
      providerPhone: '+44 20 7946 0142',
      providerEmail: 'members@example.com',
      providerAddress: '12 Lake Road\nRiverton',
      ...BY_ACCOUNT,
    },
    {
      name: 'Home insurance',
      category: 'insurance',
      amountMinor: 15318,
      laterPrices: [[-12, 16558]],
      cycle: 'yearly',
      daysUntilDue: 48,
      extraReminderDays: [30],
      ...BY_ACCOUNT,
      ...SHARED,
    },
    { name: 'Electricity', category: 'utilities', amountMinor: 7400, daysUntilDue: 16, ...BY_ACCOUNT, ...SHARED },
    {
      name: 'Water',
      category: 'utilities',
      amountMinor: 9650,
      cycle: 'quarterly',
      autoRenew: false,
      daysUntilDue: 64,
      ...SHARED,
    },
    {
      name: 'Swimming lessons',
      category: 'education',
      holderName: 'Mia',
      amountMinor: 4500,
      billingMonths: [1, 2, 3, 4, 5, 6, 9, 10, 11, 12],
      daysUntilDue: 26,
      monthsOfHistory: 24,
      ...BY_ACCOUNT,
      ...SHARED,
    },
    {
      ...getCatalogueFields('adobe-creative-cloud'),
      amountMinor: 9900,
      currency: 'USD',
      cycle: 'yearly',
      daysUntilDue: 121,
    },
    { ...getCatalogueFields('icloud-plus'), amountMinor: 299, daysUntilDue: 21, ...BY_CARD, ...SHARED },
    {
      ...getCatalogueFields('dazn'),
      amountMinor: 2490,
      daysUntilDue: 20,
      cancelled: true,
      cancellationDate: getDateFromToday(-240),
    },
    {
      ...getCatalogueFields('disney-plus'),
      amountMinor: 899,
      daysUntilDue: 7,
      monthsOfHistory: 14,
      pauses: { [getDateFromToday(-40)]: getDateFromToday(75) },
      ...SHARED,
    },
    {
      name: 'Car inspection',
      category: 'vehicle_inspection',
      amountMinor: 6500,
      cycle: 'yearly',
      cycleInterval: 2,
      daysUntilDue: -3,
      monthsOfHistory: 24,
      responsibleUserId: memberId,
      ...FAMILY_CAR,
    },
    {
      ...getCatalogueFields('allianz'),
      kind: 'vehicle',
      category: 'vehicle_insurance',
      amountMinor: 49200,
      cycle: 'yearly',
      daysUntilDue: 320,
      noticePeriodCount: 1,
      noticePeriodUnit: 'month',
      contractNumber: 'AS-9917 4402',
      ...BY_ACCOUNT,
      ...FAMILY_CAR,
    },
    {
      name: 'Motorway vignette',
      category: 'vignette',
      amountMinor: 10380,
      cycle: 'yearly',
      daysUntilDue: 39,
      ...FAMILY_CAR,
    },
  ];
}

export function listMemberPayments(): DemoPayment[] {
  return [
    {
      name: 'Car leasing',
      category: 'leasing',
      amountMinor: 21900,
      daysUntilDue: 11,
      monthsOfHistory: 34,
      lastPaymentDate: getDateFromToday(410),
      ...BY_ACCOUNT,
      ...FAMILY_CAR,
    },
    {
      name: 'Car insurance',
      category: 'vehicle_insurance',
      amountMinor: 28400,
      cycle: 'yearly',
      daysUntilDue: 150,
      ...BY_ACCOUNT,
      ...SECOND_CAR,
    },
    {
      name: 'Vehicle tax',
      category: 'vehicle_tax',
      amountMinor: 11800,
      cycle: 'yearly',
      daysUntilDue: 205,
      ...BY_ACCOUNT,
      ...SECOND_CAR,
    },
    { name: 'Student loan', category: 'loan', amountMinor: 12000, daysUntilDue: 19 },
  ];
}
