import { getErasureDate } from './deletion';

test('dates the erasure 14 days after the request', () => {
  expect(getErasureDate(new Date(2027, 0, 20, 23, 30).toISOString())).toBe('2027-02-03');
});
