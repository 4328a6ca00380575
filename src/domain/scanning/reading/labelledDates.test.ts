// The layouts are invented and their expected values are model-labelled. "|" separates recognized lines.
import { readText } from './testing/readText';

test.each([
  'Valid until: 3rd February 2027',
  'Expiry date February 3, 2027',
  'Date of expiry 03 FEB/FÉV 27',
  'Expiration 2027-02-03',
  'Platnost do 3. 2. 2027',
  'Platí do 3. února 2027',
  'Gültig bis 03.02.27',
  "Valable jusqu'au 3 février 2027",
  'Válido hasta el 3 de febrero de 2027',
  'VALIDEZ 03 02 2027',
  'Ważne do 3 lutego 2027',
  '有效期至2027年2月3日',
  'वैधता: 03-02-2027',
  '03/02/2027 तक वैध',
  'Gültig bis|03.02.2027',
  'Expires O3.O2.2O27',
  'Your cover expires at midnight on Wednesday 3 February 2027.',
  'Der Ausweis ist gültig in allen Staaten bis zum 03.02.2027',
  "Date of expiry / Date d'expiration (8)|03 FEB /FEV 27",
  'Printed 01.01.2030, valid until 03.02.2027',
  'Date of issue|Date of expiry|04.02.2017|03.02.2027',
  'Date of expiry Date of issue|03.02.2027 04.02.2017',
  'Authority Date of expiry|HMPO 03 FEB 2027',
  'Expiry date|03.02.27|Date of birth 14.03.85',
  'Expiry date|3 February 2027|Printed 02/04/2028',
  'expire le 3 février 2027, tel 01 02 34 56 78',
  '3. 02.02.1981|4a. 04.02.2017 4b. 03.02.2027',
  '4a 04.02.2017 4c DVLA|4b 03.02.2027',
  'Issue Date Validity(NT) Validity(TR)|04-02-2007 03-02-2027',
  'Gültig vom 04.02.2026 bis 03.02.2027',
  'Valid from 04.02.2026|Valid to 03.02.2027',
  'Period of insurance|From 00:01 on 4 Feb 2026 to 23:59 on 3 Feb 2027',
  'Okres ubezpieczenia: 04.02.2026 - 03.02.2027',
  'Valable du 04/02/2026 au 03/02/2027',
  'Vigencia: desde el 04/02/2026 hasta el 03/02/2027',
  'Platnost od 4. 2. 2026 do 3. 2. 2027',
  '有效期限 2017.02.03-2027.02.03',
  'Valid Period 2021-02-03 2027-02-03',
  '保险期间：自2026年2月4日0时起至2027年2月3日24时止',
  'Příští prohlídka musí být provedena do 3.2.2027',
  'Der Vertrag endet mit Ablauf des 03.02.2027',
  '2017-02-03 至 2027-02-03',
  'Date of test 04.02.2026|Expiry date 03.02.2027|Earliest retest 04.01.2027',
  'Data badania 03.02.2026|Termin następnego badania technicznego do 03.02.2027',
  'Offer valid until 01.03.2027|Membership expires 03.02.2027',
  'Vertragsbeginn: 04.02.2025|Mindestlaufzeit: 24 Monate',
])('reads 3 February 2027 from "%s"', (text) => {
  expect(readText(text).expiryDates).toEqual(['2027-02-03']);
});

test.each([
  ['Valid thru 02/2028', '2028-02-29'],
  ['Próxima inspección antes de 09/2028', '2028-09-30'],
  ['Nächste HU: November 2028', '2028-11-30'],
  ['VALID FROM EXPIRES END|04/25 04/29', '2029-04-30'],
  ['检验有效期至2028年06月', '2028-06-30'],
])('takes the last day of the month in "%s"', (text, expectedDate) => {
  expect(readText(text).expiryDates).toEqual([expectedDate]);
});

test.each([
  'Date of birth 14.03.2005',
  'Expires 31.02.2027',
  'Expires 3?.03.2027',
  'Valid from 01.01.2027',
  'Expires: never|01.02.2027',
  'Gültig bis: unbefristet|Berlin, 01.02.2026',
  '有效期限 2020.03.09-长期',
  'Validity 01.01.2027 -',
  'Expiry date|Next appointment 05.06.2027',
  'Date of issue|Date of expiry|04.02.2017',
  'Expiry notice sent 01.02.2027',
  'If your card expires you must tell us within two weeks of that day|01.02.2027',
  'Abrechnungszeitraum vom 01.01.2026 bis 31.12.2026',
  'Expires 03/15',
  'Batch expiry 30/06/2027',
  '4a. 07.06.2021',
  'Room 4B 14 March 2027',
  'Gültig bis auf Widerruf|12.01.2026',
  'Validity extended from 01.03.2027',
  'Valid only with photo ID|12.03.2026',
  'Work experience|01.02.2015 - 31.08.2021',
  'Expiry date: see reverse|01.05.2024',
])('reads no expiry from "%s"', (text) => {
  expect(readText(text).expiryDates).toEqual([]);
});

test('leaves out the expiry of the passport that a residence permit names', () => {
  expect(readText('Aufenthaltstitel|Pass gültig bis 04.01.2034|Karte gültig bis 11.09.2028').expiryDates).toEqual([
    '2028-09-11',
  ]);
});

describe('the order of day and month', () => {
  test('stays open, with the order of the user first', () => {
    expect(readText('Expires 03/02/2027', { dateOrder: 'monthFirst' }).expiryDates).toEqual([
      '2027-03-02',
      '2027-02-03',
    ]);
  });

  test.each([
    ['Expires 02/28/2027', '2027-02-28'],
    ['ISS 05/19/2024|EXP 02/03/2032', '2032-02-03'],
    ['DOB 19/05/1984|EXP 02/03/2032', '2032-03-02'],
    ['Expiry (MM/DD/YYYY) 02/03/2032', '2032-02-03'],
    ['Caducidad 02/03/2032', '2032-03-02'],
    ['PERMISO DE CONDUCCIÓN|4b. 02-03-2032', '2032-03-02'],
    ['Union of India|Valid till 02/03/2032', '2032-03-02'],
  ])('follows from the page in "%s"', (text, expectedDate) => {
    expect(readText(text).expiryDates).toEqual([expectedDate]);
  });
});

test.each([
  ['a two-digit year of birth in its column', '4a.|4b.|12.08.64|24.11.20|23.11.35', '2035-11-23'],
  ['letters for digits', 'Expiry date l3 0ct 2O3O', '2030-10-13'],
  ['digits for letters in the label', 'Expirat1on 13.10.2030', '2030-10-13'],
  ['a comma for a point', 'Gültig bis 13,10.2030', '2030-10-13'],
  ['the value above its label', '22 JAN 2022|Date of issue|22 JAN 2032|Date of expiration', '2032-01-22'],
  ['a start that has no year', 'Valid from 1st January to 31 December 2027', '2027-12-31'],
  ['a translated range', 'OD / FROM 03-02-27 DO / UNTIL 22-08-27', '2027-08-22'],
  ['an unknown label that ends in "until"', 'Technická způsobilost do 12/2028', '2028-12-31'],
  ['a short range on a visa', 'VISUM|10-04-27 - 19-10-27', '2027-10-19'],
  ['a replaced expiry', 'Expiry date 7 Dec 2026|Expiry date 7 Dec 2027', '2027-12-07'],
  ['a start and a number of years', '机动车驾驶证|有效起始日期 2024-03-27|有效期限 6年', '2030-03-27'],
])('reads the expiry with %s', (_, text, expectedDate) => {
  expect(readText(text).expiryDates).toEqual([expectedDate]);
});

test.each(['Expiry 2?.11.2035', 'Expiry 2? Nov 2035', 'Expiry ?3.11.2035', 'Expiry 23.11.20?5', 'Expiry 2035-11-2G'])(
  'reads no expiry from the rest of the damaged date in "%s"',
  (text) => {
    expect(readText(text).expiryDates).toEqual([]);
  },
);

test('takes no distant date for an expiry label that has a value of its own', () => {
  expect(readText('Expiry date: see overleaf|Appointment|15 August 2027').expiryDates).toEqual([]);
});
