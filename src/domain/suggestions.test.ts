import { listSuggestions, type SuggestionQuery } from './suggestions';

const QUERY: SuggestionQuery = {
  text: '',
  kind: 'payment',
  regionCode: 'CZ',
  getCategoryName: (category) => (category === 'driving_licence' ? 'Řidičský průkaz' : category),
};

test('a service fills in its id, category, cycle and auto-renew', () => {
  expect(listSuggestions({ ...QUERY, text: 'netf' })).toMatchObject([
    { name: 'Netflix', serviceId: 'netflix', category: 'streaming', cycle: 'monthly', autoRenew: true },
  ]);
});

test('a query finds translated names of every kind', () => {
  expect(listSuggestions({ ...QUERY, text: 'ridic' })).toMatchObject([{ category: 'driving_licence' }]);
});

test('an empty query lists the common items of the kind', () => {
  expect(listSuggestions({ ...QUERY, kind: 'vehicle' }).map(({ category }) => category)).toEqual([
    'vehicle_inspection',
    'vehicle_insurance',
    'vignette',
    'leasing',
    'vehicle_service',
    'vehicle_tax',
  ]);
});
