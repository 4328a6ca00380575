import { CATALOGUES } from './catalogues';
import { LANGUAGES } from './languages';

const PLURAL_FORMS = ['one', 'few', 'many', 'other'];

function isPlural(node) {
  return typeof node === 'object' && Object.keys(node).every((key) => PLURAL_FORMS.includes(key));
}

/** Returns `[key, message]` pairs, where a message is a string or an object of plural forms. */
function listMessages(node, path = []) {
  if (typeof node === 'string' || isPlural(node)) return [[path.join('.'), node]];
  return Object.entries(node).flatMap(([key, child]) => listMessages(child, [...path, key]));
}

function listTexts(message) {
  return typeof message === 'string' ? [message] : Object.values(message);
}

/** A plural form may spell out its number, so `count` is compared only in the `other` form. */
function listPlaceholders(text, { includesCount }) {
  const placeholders = new Set(text.match(/%\{\w+\}/g));
  if (!includesCount) placeholders.delete('%{count}');
  return [...placeholders].sort().join();
}

function hasSamePlaceholders(message, englishMessage) {
  const englishText = englishMessage.other ?? englishMessage;
  return listTexts(message).every((text) => {
    const options = { includesCount: text === (message.other ?? message) };
    return listPlaceholders(text, options) === listPlaceholders(englishText, options);
  });
}

const englishMessages = new Map(listMessages(CATALOGUES.en));

describe.each(LANGUAGES)('the %s catalogue', (language) => {
  const messages = listMessages(CATALOGUES[language]);
  const findKeys = (predicate) => messages.filter(([key, message]) => predicate(message, key)).map(([key]) => key);

  test('has exactly the English keys', () => {
    expect(messages.map(([key]) => key).sort()).toEqual([...englishMessages.keys()].sort());
  });

  test('has the English placeholders in every message', () => {
    expect(findKeys((message, key) => !hasSamePlaceholders(message, englishMessages.get(key) ?? message))).toEqual([]);
  });

  test('has each plural form of the language wherever English has plural forms', () => {
    const expectedForms = new Intl.PluralRules(language).resolvedOptions().pluralCategories.sort().join();
    const lacksForms = (message, key) =>
      isPlural(englishMessages.get(key) ?? '') && Object.keys(message).sort().join() !== expectedForms;

    expect(findKeys(lacksForms)).toEqual([]);
  });

  test('has no empty message', () => {
    expect(findKeys((message) => listTexts(message).some((text) => text.trim() === ''))).toEqual([]);
  });
});
