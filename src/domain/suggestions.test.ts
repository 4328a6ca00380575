import { listSuggestions, listUsedValues } from './suggestions';
import { buildDocument } from './testing/buildItem';

const getCategoryName = (category) => (category === 'driving_licence' ? 'Řidičský průkaz' : category);

test('a service fills in its category, cycle and auto-renew', () => {
  expect(listSuggestions('netf', 'payment', getCategoryName)).toEqual([
    { name: 'Netflix', category: 'streaming', cycle: 'monthly', cycleInterval: 1, autoRenew: true },
  ]);
});

test('a query finds translated names of every kind', () => {
  expect(listSuggestions('ridic', 'payment', getCategoryName)).toMatchObject([{ category: 'driving_licence' }]);
});

test('an empty query lists the common items of the kind', () => {
  expect(listSuggestions('', 'vehicle', getCategoryName).map(({ category }) => category)).toEqual([
    'vehicle_inspection',
    'vehicle_insurance',
    'vignette',
    'leasing',
  ]);
});

test('each holder is offered once', () => {
  const items = ['Tomas', 'Eva', null, 'Eva'].map((holderName) => buildDocument({ holderName }));

  expect(listUsedValues(items, 'holderName')).toEqual(['Eva', 'Tomas']);
});
