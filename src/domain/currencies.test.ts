import { listCurrencies } from './currencies';

const listCodes = (pinnedCodes) => listCurrencies(pinnedCodes).map(({ code }) => code);

test('lists the pinned currencies first', () => {
  expect(listCodes(['JPY', 'CZK']).slice(0, 3)).toEqual(['JPY', 'CZK', 'EUR']);
});

test('lists a pinned currency once', () => {
  expect(listCodes(['JPY', 'JPY']).filter((code) => code === 'JPY')).toHaveLength(1);
});

test('leaves out gold and the test code but keeps the CFA franc', () => {
  expect(listCodes([]).filter((code) => ['XAU', 'XTS', 'XOF'].includes(code))).toEqual(['XOF']);
});

test.each(['XCG', 'ZWG'])('lists the recent currency %s', (code) => {
  expect(listCodes([])).toContain(code);
});
