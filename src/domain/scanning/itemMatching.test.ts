import type { Item } from '@/domain/item';
import { buildDocument, buildItem } from '@/domain/testing/buildItem';

import { listLikelyItems } from './itemMatching';
import { readText, TODAY } from './reading/testing/readText';

function listLikelyNames(items: Item[], text: string): string[] {
  return listLikelyItems(items, readText(text), text.replaceAll('|', '\n'), TODAY).map(({ name }) => name);
}

test('puts the contract with the same customer number before others of the provider', () => {
  const items = [
    buildItem({ name: 'Rent', category: 'rent' }),
    buildItem({ name: 'Vodafone Eva' }),
    buildItem({ name: 'Vodafone Anna', contractNumber: '4471-2290' }),
  ];

  expect(listLikelyNames(items, 'Vodafone|Customer number 44712290|Total €39.99')).toEqual([
    'Vodafone Anna',
    'Vodafone Eva',
  ]);
});

test('finds a provider that the catalogue lacks by the name of the item', () => {
  expect(listLikelyNames([buildItem({ name: 'City Gym' })], 'City Gym Ltd.|Total €24.90')).toEqual(['City Gym']);
});

test('leaves out the passport of another holder', () => {
  const items = [
    buildDocument({ name: 'Eva', category: 'passport', holderName: 'Eva Novak' }),
    buildDocument({ name: 'Tomas', category: 'passport', holderName: 'Tomáš Novák' }),
  ];
  const text = 'P<CZENOVAK<<TOMAS<<<<<<<<<<<<<<<<<<<<<<<<<<<|47120593<1CZE8503149M3202023<<<<<<<<<<<<<<00';

  expect(listLikelyNames(items, text)).toEqual(['Tomas']);
});
