import { readMachineReadableZone } from './machineReadableZone';

const NAME_LINE = 'P<CZENOVAK<<TOMAS<<<<<<<<<<<<<<<<<<<<<<<<<<<';
const DATA_LINE = '47120593<1CZE8503149M3202023<<<<<<<<<<<<<<00';
const PASSPORT_FIELDS = {
  category: 'passport',
  expiryDate: '2032-02-02',
  documentNumber: '47120593',
  holderName: 'Tomas Novak',
};

test('reads a passport among other text', () => {
  expect(readMachineReadableZone(['PASSPORT', 'Surname NOVAK', NAME_LINE, DATA_LINE])).toEqual(PASSPORT_FIELDS);
});

test('reads the three lines of an identity card', () => {
  const lines = ['I<UTOD231458907<<<<<<<<<<<<<<<', '7408122F1204159UTO<<<<<<<<<<<6', 'ERIKSSON<<ANNA<MARIA<<<<<<<<<<'];

  expect(readMachineReadableZone(lines)).toEqual({
    category: 'id_card',
    expiryDate: '2012-04-15',
    documentNumber: 'D23145890',
    holderName: 'Anna Maria Eriksson',
  });
});

test('reads the two 36-character lines of an older card', () => {
  const lines = ['I<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<', 'D231458907UTO7408122F1204159<<<<<<<6'];

  expect(readMachineReadableZone(lines)?.expiryDate).toBe('2012-04-15');
});

test('accepts spaces, guillemets and miscounted fillers', () => {
  const lines = ['P<CZE NOVAK«TOMAS<<<<<<<', '47120593<1 CZE8503149M3202023<<<<<<<<<00'];

  expect(readMachineReadableZone(lines)).toEqual(PASSPORT_FIELDS);
});

test('corrects the letter O in a date', () => {
  expect(readMachineReadableZone([NAME_LINE, DATA_LINE.replace('320202', '32O2O2')])?.expiryDate).toBe('2032-02-02');
});

test('proposes neither the date nor the holder when the date fails its check digit', () => {
  expect(readMachineReadableZone([NAME_LINE, DATA_LINE.replace('320202', '380202')])).toEqual({
    category: 'passport',
    documentNumber: '47120593',
  });
});

test('proposes neither the number nor the holder when the number fails its check digit', () => {
  expect(readMachineReadableZone([NAME_LINE, DATA_LINE.replace('4712', '4112')])).toEqual({
    category: 'passport',
    expiryDate: '2032-02-02',
  });
});

test('finds nothing when a line is cut short', () => {
  expect(readMachineReadableZone([NAME_LINE, DATA_LINE.slice(0, 25)])).toBeNull();
});

test('finds nothing in ordinary text of the right length', () => {
  expect(readMachineReadableZone(['A'.repeat(44), '0'.repeat(44)])).toBeNull();
});

test.each(['P<CZENOVAK<<TOMAS<<<<<<<E<<<<<<<<<', 'P<CZENOVAK<<TOMAS<K<KKK<<<<<<<', 'P<CZEN0VAK<<T0MAS<<<<<<<<<<(<<'])(
  'reads the holder from the damaged name line %s',
  (nameLine) => {
    expect(readMachineReadableZone([nameLine, DATA_LINE])).toEqual(PASSPORT_FIELDS);
  },
);

test('proposes the checked values without a name line', () => {
  expect(readMachineReadableZone([DATA_LINE])).toEqual({ expiryDate: '2032-02-02', documentNumber: '47120593' });
});

test.each([
  ['MRV-A', 'V<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<', 'L8988901C4XXX4009078F96121096ZE184226B<<<<<<'],
  ['MRV-B', 'V<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<', 'L8988901C4XXX4009078F9612109<<<<<<<<'],
])('reads a visa in the layout %s', (_layout, ...lines) => {
  expect(readMachineReadableZone(lines)).toEqual({
    category: 'visa',
    expiryDate: '1996-12-10',
    documentNumber: 'L8988901C',
    holderName: 'Anna Maria Eriksson',
  });
});

test('reads the whole number of the old French identity card', () => {
  const lines = ['IDFRABERTHIER<<<<<<<<<<<<<<<<<<<<<<<', '8806923102858CORINNE<<<<<<<6512068F6'];

  expect(readMachineReadableZone(lines)).toEqual({
    category: 'id_card',
    documentNumber: '880692310285',
    holderName: 'Corinne Berthier',
  });
});

test('reads the single line of a French driving licence', () => {
  expect(readMachineReadableZone(['D1FRA13AA000026181231MARTIN<<9'])).toEqual({
    category: 'driving_licence',
    expiryDate: '2018-12-31',
    documentNumber: '13AA00002',
  });
});

test.each([
  ['in one line', ['P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<< L898902C36UTO7408122F1204159ZE184226B<<<<<10']],
  [
    'in reverse order',
    ['L898902C36UTO7408122F1204159ZE184226B<<<<<10', 'P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<'],
  ],
])('reads a zone whose lines were recognized %s', (_, lines) => {
  expect(readMachineReadableZone(lines)).toMatchObject({ category: 'passport', holderName: 'Anna Maria Eriksson' });
});
