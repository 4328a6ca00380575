import { buildItem } from '../testing/buildItem';
import { buildProviderPatch, createLetterSchema, getLetterDefaults, type LetterValues } from './letterForm';

const TODAY = '2027-01-10';
const USER = { name: 'Eva', address: '' };
const VALUES = getLetterDefaults(buildItem({ name: 'City Gym' }), USER, TODAY);

function listInvalidFields(overrides: Partial<LetterValues>): unknown[] {
  const { error } = createLetterSchema(TODAY).safeParse({ ...VALUES, ...overrides });
  return error?.issues.map(({ path }) => path[0]) ?? [];
}

test("proposes the term's end", () => {
  const item = buildItem({ noticePeriodCount: 3, noticePeriodUnit: 'month', termEndDate: '2027-06-01' });

  expect(getLetterDefaults(item, USER, TODAY).endDate).toBe('2027-06-01');
});

test('proposes e-mail for a provider with only a mail address', () => {
  expect(getLetterDefaults(buildItem({ providerEmail: 'help@gym.example' }), USER, TODAY).format).toBe('email');
});

test('a letter needs both postal addresses', () => {
  expect(listInvalidFields({})).toEqual(['senderAddress', 'providerAddress']);
});

test('an e-mail needs only a mail address', () => {
  expect(listInvalidFields({ format: 'email' })).toEqual(['providerEmail']);
});

test('refuses an end date in the past', () => {
  expect(listInvalidFields({ format: 'email', providerEmail: 'help@gym.example', endDate: '2027-01-09' })).toEqual([
    'endDate',
  ]);
});

test('stores only the fields that are filled in and valid', () => {
  expect(buildProviderPatch({ ...VALUES, contractNumber: 'KD-204', providerEmail: 'help' }, buildItem())).toEqual({
    providerName: 'City Gym',
    contractNumber: 'KD-204',
  });
});

test('does not write back a value that the user left as it was, which another phone may have changed', () => {
  const item = buildItem({ providerName: 'City Gym', contractNumber: 'KD-204' });

  expect(buildProviderPatch(getLetterDefaults(item, USER, TODAY), item)).toEqual({});
});
