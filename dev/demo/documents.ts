import { addMonths } from '@/domain/dates';
import type { ItemFields } from '@/domain/item';
import { buildItemFields } from '@/domain/itemDefaults';

import { getDateFromToday } from '../server/relativeDates';
import { buildDemoTasks } from './history';
import { CARD_NAME, FAMILY_CAR, SHARED } from './payments';

type DemoDocument = Parameters<typeof buildItemFields>[0];

export function listOwnerDocuments(memberId: string): ItemFields[] {
  const purchaseDate = getDateFromToday(-215);
  const documents: DemoDocument[] = [
    {
      name: 'Passport',
      category: 'passport',
      holderName: 'Eva',
      documentNumber: '43907216',
      nextDate: getDateFromToday(975),
      ...SHARED,
    },
    {
      name: 'Identity card',
      category: 'id_card',
      holderName: 'Eva',
      documentNumber: '204418735',
      nextDate: getDateFromToday(870),
    },
    {
      name: 'Driving licence',
      category: 'driving_licence',
      holderName: 'Eva',
      documentNumber: 'EK 552901',
      nextDate: getDateFromToday(152),
    },
    { name: 'Health card', category: 'health_card', holderName: 'Eva', nextDate: getDateFromToday(410) },
    {
      name: 'Passport',
      category: 'passport',
      holderName: 'Anna',
      documentNumber: '47120593',
      nextDate: getDateFromToday(23),
      responsibleUserId: memberId,
      tasks: buildDemoTasks({ title: 'Take a new photo', completedBy: memberId }, { title: 'Apply at the town hall' }),
      ...SHARED,
    },
    { name: 'Birth certificate', category: 'certificate', holderName: 'Anna', nextDate: null, ...SHARED },
    {
      name: 'Vehicle registration',
      category: 'vehicle_registration',
      documentNumber: 'UAX 482913',
      nextDate: null,
      ...FAMILY_CAR,
    },
    {
      name: CARD_NAME,
      category: 'payment_card',
      paymentMethod: CARD_NAME,
      nextDate: addMonths(getDateFromToday(0), 2, 31),
      ...SHARED,
    },
    {
      name: 'Washing machine',
      category: 'warranty',
      documentNumber: 'WM-7741-0932',
      startDate: purchaseDate,
      warrantyMonths: 24,
      nextDate: addMonths(purchaseDate, 24),
      ...SHARED,
    },
  ];
  return documents.map((document) => buildItemFields(document));
}

export function listMemberDocuments(): ItemFields[] {
  const documents: DemoDocument[] = [
    {
      name: 'Passport',
      category: 'passport',
      holderName: 'Tomas',
      documentNumber: '45120987',
      nextDate: getDateFromToday(1480),
      ...SHARED,
    },
    {
      name: 'Vaccination card',
      category: 'vaccination_card',
      holderName: 'Mia',
      nextDate: getDateFromToday(230),
      ...SHARED,
    },
  ];
  return documents.map((document) => buildItemFields(document));
}
