import { findSubjectName, getSubjectKey, listSubjects } from './subjects';
import { buildDocument } from './testing/buildItem';

test('a key ignores case, diacritics, spaces and hyphens', () => {
  expect(getSubjectKey('1ab-2345')).toBe(getSubjectKey('1AB 2345'));
  expect(getSubjectKey('OMA MULLER')).toBe(getSubjectKey('Oma Müller'));
});

test('lists each person once, in alphabetical order', () => {
  const items = ['Tomas', 'Eva', null, 'EVA', ' - '].map((holderName) => buildDocument({ holderName }));

  expect(listSubjects(items, 'person').map(({ name, items }) => [name, items.length])).toEqual([
    ['Eva', 2],
    ['Tomas', 1],
  ]);
});

test('names a subject by its most used spelling', () => {
  const items = ['1ab-2345', '1AB 2345', '1AB 2345'].map((vehiclePlate) => buildDocument({ vehiclePlate }));

  expect(listSubjects(items, 'vehicle')[0].name).toBe('1AB 2345');
});

test.each(['OMA MULLER', 'OMA MUELLER', 'MUELLER OMA', 'Müller, Oma'])('offers Oma Müller for %s', (text) => {
  expect(findSubjectName(['Eva Müller', 'Oma Müller'], text)).toBe('Oma Müller');
});

test('offers nobody for another first name', () => {
  expect(findSubjectName(['Oma Müller'], 'OPA MULLER')).toBeNull();
});

test('offers the person who is known by the first name alone', () => {
  expect(findSubjectName(['Eva', 'Tomáš'], 'Tomas Novak')).toBe('Tomáš');
});

test('offers nobody when two people have that first name', () => {
  expect(findSubjectName(['Tomas', 'Tomas Dvorak'], 'Tomas Novak')).toBeNull();
});
