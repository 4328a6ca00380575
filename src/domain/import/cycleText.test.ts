import { parseCycle, parseNoticePeriod } from './cycleText';

describe('parseCycle', () => {
  test.each([
    'every 6 months',
    'Half-yearly',
    'každých 6 měsíců',
    'halbjährlich',
    'alle 6 Monate',
    'tous les 6 mois',
    'cada 6 meses',
    'co 6 miesięcy',
    '每6个月',
    'हर 6 महीने',
    '2x jährlich',
    'twice a year',
    'every six months',
  ])('reads %s as six months', (text) => {
    expect(parseCycle(text)).toEqual({ cycle: 'monthly', cycleInterval: 6 });
  });

  test.each([
    ['Annual', 'yearly', 1],
    ['/yr', 'yearly', 1],
    ['per month', 'monthly', 1],
    ['Every 2 Years', 'yearly', 2],
    ['fortnightly', 'weekly', 2],
    ['one_time', 'one_time', 1],
    ['Billed annually', 'yearly', 1],
    ['连续包月', 'monthly', 1],
    ['every other week', 'weekly', 2],
    ['Bimestral', 'monthly', 2],
    ['raz w roku', 'yearly', 1],
    ['4 times a year', 'quarterly', 1],
    ['26/year', 'weekly', 2],
  ])('reads %s as %s × %i', (text, cycle, cycleInterval) => {
    expect(parseCycle(text)).toEqual({ cycle, cycleInterval });
  });

  test.each([
    '2x monatlich',
    'twice monthly',
    '5 times a year',
    'bimonthly',
    'every 0 months',
    'every 400 days',
    '1.5 months',
    '12',
  ])('refuses %s', (text) => {
    expect(parseCycle(text)).toBeNull();
  });
});

describe('parseNoticePeriod', () => {
  test('reads a count with its unit', () => {
    expect(parseNoticePeriod('3 Monate')).toEqual({ noticePeriodCount: 3, noticePeriodUnit: 'month' });
  });

  test('refuses a number without a unit', () => {
    expect(parseNoticePeriod('3')).toBeNull();
  });
});
