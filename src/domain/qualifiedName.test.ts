import { getQualifiedName } from './qualifiedName';

test.each([
  ['Passport', 'Anna', 'Passport (Anna)'],
  ['ID Anna', 'Anna', 'ID Anna'],
  ["Anna's passport", 'Anna', "Anna's passport"],
  ['Annual pass', 'Ann', 'Annual pass (Ann)'],
])('"%s" held by %s is "%s"', (name, holderName, expectedName) => {
  expect(getQualifiedName({ name, holderName, vehiclePlate: null })).toBe(expectedName);
});
