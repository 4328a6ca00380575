import { createSearchMatcher, normalizeSearchText, parseInteger } from './text';

function matchesSearch(text, query) {
  return createSearchMatcher(query)(normalizeSearchText(text));
}

describe('search', () => {
  test.each([
    ['ridicsky', 'Řidičský průkaz'],
    ['lodz', 'Łódź'],
    ['STRASSE', 'Hauptstraße'],
    ['护照', '我的护照复印件'],
    ['बीमा', 'कार बीमा पॉलिसी'],
    ['at&t', 'AT&T'],
    ['insurance home', 'Home insurance'],
  ])('finds %s in %s', (query, text) => {
    expect(matchesSearch(text, query)).toBe(true);
  });

  test('matches a percent sign only where the text has one', () => {
    expect(['100% fibre', 'Fibre'].filter((text) => matchesSearch(text, '%'))).toEqual(['100% fibre']);
  });

  test('tells Hindi words apart by their vowel signs', () => {
    expect(matchesSearch('कार', 'कर')).toBe(false);
  });
});

describe('parseInteger', () => {
  test('reads digits with surrounding spaces', () => {
    expect(parseInteger(' 14 ', 0, 60)).toBe(14);
  });

  test.each(['', '61', '-1', '1.5', '1e1', 'abc'])('rejects "%s" for the range 0 to 60', (text) => {
    expect(parseInteger(text, 0, 60)).toBeNull();
  });
});
