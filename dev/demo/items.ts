import { getDateFromToday } from '../server/relativeDates';
import type { ItemSeed } from '../server/seeder';

export interface DemoItem extends ItemSeed {
  /** Earlier prices, oldest first. The item reaches `amountMinor` through one change a year. */
  previousAmountsMinor?: number[];
}

const AUTO_RENEWING = { autoRenew: true } as const;
const SHARED = { visibility: 'family' } as const;
const CAR = { vehiclePlate: '4AB 2291', ...SHARED } as const;

/** The items of the household's owner: every kind, status and contract feature, relative to today. */
export function listOwnerItems(): DemoItem[] {
  return [
    {
      name: 'Rent',
      category: 'rent',
      amountMinor: 85000,
      previousAmountsMinor: [79000, 82000],
      nextDate: getDateFromToday(22),
      noticePeriodCount: 3,
      noticePeriodUnit: 'month',
      ...AUTO_RENEWING,
      ...SHARED,
    },
    {
      name: 'Film streaming',
      category: 'streaming',
      amountMinor: 1399,
      previousAmountsMinor: [999, 1199],
      nextDate: getDateFromToday(2),
      ...AUTO_RENEWING,
      ...SHARED,
    },
    {
      name: 'Music',
      category: 'streaming',
      amountMinor: 1799,
      nextDate: getDateFromToday(13),
      ...AUTO_RENEWING,
      ...SHARED,
    },
    {
      name: 'Audiobooks',
      category: 'streaming',
      amountMinor: 999,
      trialEndDate: getDateFromToday(8),
      nextDate: getDateFromToday(9),
      ...AUTO_RENEWING,
    },
    {
      name: 'Home internet',
      category: 'internet',
      amountMinor: 3490,
      nextDate: getDateFromToday(5),
      startDate: getDateFromToday(-545),
      termEndDate: getDateFromToday(185),
      noticePeriodCount: 1,
      noticePeriodUnit: 'month',
      notes: 'Customer number 48 220 913. The router is rented and goes back when we cancel.',
      ...AUTO_RENEWING,
      ...SHARED,
    },
    {
      name: 'City Gym',
      category: 'gym',
      amountMinor: 3900,
      nextDate: getDateFromToday(18),
      startDate: getDateFromToday(-320),
      noticePeriodCount: 2,
      noticePeriodUnit: 'week',
      ...AUTO_RENEWING,
    },
    {
      name: 'Home insurance',
      category: 'insurance',
      amountMinor: 16558,
      previousAmountsMinor: [15318],
      cycle: 'yearly',
      nextDate: getDateFromToday(48),
      extraReminderDays: [30],
      ...AUTO_RENEWING,
      ...SHARED,
    },
    {
      name: 'Electricity',
      category: 'utilities',
      amountMinor: 7400,
      nextDate: getDateFromToday(16),
      ...AUTO_RENEWING,
      ...SHARED,
    },
    {
      name: 'Water',
      category: 'utilities',
      amountMinor: 9650,
      cycle: 'quarterly',
      nextDate: getDateFromToday(64),
      ...SHARED,
    },
    { name: 'Mobile plan', category: 'phone', amountMinor: 1990, nextDate: getDateFromToday(26), ...AUTO_RENEWING },
    {
      name: 'Cloud storage',
      category: 'software',
      amountMinor: 9900,
      currency: 'USD',
      cycle: 'yearly',
      nextDate: getDateFromToday(121),
      ...AUTO_RENEWING,
    },
    { name: 'Newspaper', category: 'other', amountMinor: 1200, nextDate: getDateFromToday(-35), cancelled: true },
    {
      name: 'Car inspection',
      category: 'vehicle_inspection',
      amountMinor: null,
      nextDate: getDateFromToday(-3),
      ...CAR,
    },
    {
      name: 'Car insurance',
      category: 'vehicle_insurance',
      amountMinor: 24600,
      cycleInterval: 6,
      nextDate: getDateFromToday(83),
      ...AUTO_RENEWING,
      ...CAR,
    },
    {
      name: 'Motorway vignette',
      category: 'vignette',
      amountMinor: 10380,
      cycle: 'yearly',
      nextDate: getDateFromToday(39),
      ...CAR,
    },
    {
      name: 'Vehicle registration',
      category: 'vehicle_registration',
      documentNumber: 'UAX 482913',
      nextDate: getDateFromToday(1290),
      ...SHARED,
    },
    {
      name: 'Identity card',
      category: 'id_card',
      holderName: 'Eva',
      documentNumber: '204418735',
      nextDate: getDateFromToday(870),
      extraReminderDays: [90],
    },
    {
      name: 'Driving licence',
      category: 'driving_licence',
      holderName: 'Eva',
      documentNumber: 'EK 552901',
      nextDate: getDateFromToday(152),
    },
    { name: 'Health card', category: 'health_card', holderName: 'Eva', nextDate: getDateFromToday(410) },
  ];
}

/** The items of the household's second member. */
export function listMemberItems(): DemoItem[] {
  return [
    {
      name: 'Passport',
      category: 'passport',
      holderName: 'Tomas',
      documentNumber: '45120987',
      nextDate: getDateFromToday(23),
      extraReminderDays: [180, 90],
      ...SHARED,
    },
    {
      name: 'Car leasing',
      category: 'leasing',
      amountMinor: 21900,
      nextDate: getDateFromToday(11),
      startDate: getDateFromToday(-720),
      termEndDate: getDateFromToday(375),
      ...AUTO_RENEWING,
      ...CAR,
    },
    {
      name: 'Vaccination card',
      category: 'vaccination_card',
      holderName: 'Mia',
      nextDate: getDateFromToday(230),
      ...SHARED,
    },
    { name: 'Student loan', category: 'loan', amountMinor: 12000, nextDate: getDateFromToday(19), ...AUTO_RENEWING },
  ];
}
