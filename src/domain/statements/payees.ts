import { findServiceInText } from '@/domain/catalogue/textMatching';
import type { Category } from '@/domain/item';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { normalizeSearchText } from '@/domain/text';

import type { Payee, Trait, Transaction } from './types';
import {
  CATEGORIES_BY_STEM,
  NOISE_WORDS,
  TERMS_BY_CATEGORY,
  TERMS_BY_TRAIT,
  TRAITS_BY_TYPE_CODE,
} from './vocabulary/payeeTerms';

/** The part of an address from `@` on names a bank or a mail provider, so it separates too. */
const WORD_SEPARATOR_PATTERN = /@\w*|[\s.,;:*/\\|_#()[\]"+=<>!?–，（）-]+/;
/** A word with two digits is a reference, a date or a card number. */
const REFERENCE_PATTERN = /^\d+$|\d.*\d|^x+$/;
const DIGIT_RUN_PATTERN = /\d{2,}/g;
const MAX_KEY_WORD_COUNT = 4;
const MAX_KEY_LENGTH = 140;
/** Banks put the payee and the purpose first. The limit bounds the time that one transaction takes. */
const MAX_TEXT_LENGTH = 200;
const MAX_ACRONYM_LENGTH = 3;
/** Three letters around a vowel, as in PET, are a word. */
const SHORT_WORD_PATTERN = /^.[AEIOU].$/;

interface Term {
  traits: Trait[];
  category: Category | null;
}

interface Word {
  text: string;
  normalized: string;
  isSignificant: boolean;
  term: Term | undefined;
  /** The two-word terms that begin with this word, by their second word. */
  termsByNextWord: Map<string, Term> | undefined;
}

type PayeeText = Pick<Transaction, 'descriptor' | 'details' | 'typeText'>;

const CATEGORY_ORDER = Object.keys(TERMS_BY_CATEGORY) as Category[];

function splitTerms(terms: string): string[] {
  return terms.split(',').map((term) => term.trim());
}

/** Indexes the terms by first and second word; a one-word term has the second word ''. */
function buildTermIndex(): Map<string, Map<string, Term>> {
  const index = new Map<string, Map<string, Term>>();
  function getTerm(text: string): Term {
    const [firstWord = '', secondWord = ''] = text.split(' ');
    const terms = index.get(firstWord) ?? new Map<string, Term>();
    const term = terms.get(secondWord) ?? { traits: [], category: null };
    index.set(firstWord, terms.set(secondWord, term));
    return term;
  }
  for (const [trait, terms] of Object.entries(TERMS_BY_TRAIT) as [Trait, string][]) {
    for (const text of splitTerms(terms)) getTerm(text).traits.push(trait);
  }
  for (const [category, terms] of Object.entries(TERMS_BY_CATEGORY) as [Category, string][]) {
    for (const text of splitTerms(terms)) getTerm(text).category ??= category;
  }
  return index;
}

function listTerms(words: Word[]): Term[] {
  const terms: Term[] = [];
  words.forEach(({ term, termsByNextWord }, index) => {
    const nextWord = words[index + 1];
    const phrase = nextWord && termsByNextWord?.get(nextWord.normalized);
    if (phrase) terms.push(phrase);
    if (term) terms.push(term);
  });
  return terms;
}

/** Capitalizes what the bank wrote in capitals, except for what may be an acronym. */
function formatWord({ text, term }: Word, index: number): string {
  const isAcronym = text.length <= MAX_ACRONYM_LENGTH && !term && (index === 0 || !SHORT_WORD_PATTERN.test(text));
  return text === text.toUpperCase() && !isAcronym ? text[0] + text.slice(1).toLowerCase() : text;
}

export function getServiceGroupKey(serviceId: string): string {
  return `service:${serviceId}`;
}

/** Returns a function that identifies a transaction's payee. It caches, so use one for a whole analysis. */
export function createPayeeParser(): (text: PayeeText) => Payee {
  const termIndex = buildTermIndex();
  const noiseWords = new Set(splitTerms(NOISE_WORDS));
  const wordsByText = new Map<string, Word>();
  const payeesByText = new Map<string, Payee>();

  function parseWord(text: string): Word {
    const normalized = normalizeSearchText(text).replace(/['’]/g, '');
    const termsByNextWord = termIndex.get(normalized);
    const stemCategory = CATEGORIES_BY_STEM.find(([stem]) => normalized.includes(stem))?.[1];
    const term = termsByNextWord?.get('') ?? (stemCategory && { traits: [], category: stemCategory });
    const isNoise = normalized.length < 2 || noiseWords.has(normalized) || REFERENCE_PATTERN.test(normalized);
    const word = { text, normalized, term, termsByNextWord, isSignificant: !isNoise };
    wordsByText.set(text, word);
    return word;
  }

  function splitWords(text: string): Word[] {
    return text
      .split(WORD_SEPARATOR_PATTERN)
      .filter(Boolean)
      .map((word) => wordsByText.get(word) ?? parseWord(word));
  }

  function parsePayee({ descriptor, details, typeText }: PayeeText): Payee {
    const descriptorWords = splitWords(descriptor);
    const detailLines = details.split('\n').map(splitWords);
    const terms = [descriptorWords, ...detailLines, splitWords(typeText)].flatMap(listTerms);
    const traits = new Set(terms.flatMap((term) => term.traits));
    const typeTrait = TRAITS_BY_TYPE_CODE[typeText.trim().toLowerCase()];
    if (typeTrait) traits.add(typeTrait);

    // Behind a payment processor, the merchant follows the processor's name or stands in the details.
    const isMerchantWord = (word: Word): boolean => word.isSignificant && !word.term?.traits.includes('processor');
    const ownWords = descriptorWords.filter(isMerchantWord);
    const fallbackWords = [
      ...detailLines.map((words) => words.filter(isMerchantWord)),
      descriptorWords.filter((word) => word.isSignificant),
    ];
    const nameWords = [ownWords, ...fallbackWords].find((words) => words.length > 0) ?? [];
    const keyWords = [...new Map(nameWords.map((word) => [word.normalized, word])).values()].slice(
      0,
      MAX_KEY_WORD_COUNT,
    );
    // A payee without a word, such as an account number, is identified by its whole text.
    const key = keyWords.map((word) => word.normalized).join(' ') || normalizeSearchText(descriptor).trim();
    // `key` lacks the words that can interrupt a service's name, such as a country code.
    const service =
      findServiceInText(ownWords.length > 0 ? descriptor : `${descriptor} ${details}`) ??
      (keyWords.length > 1 ? findServiceInText(key) : null);
    const termCategory = CATEGORY_ORDER.find((category) => terms.some((term) => term.category === category));
    // "Fidelity life insurance" and a mortgage's repayment are contracts.
    if (termCategory) traits.delete('savings');
    return {
      key: key.slice(0, MAX_KEY_LENGTH),
      groupKey: service ? getServiceGroupKey(service.id) : (keyWords[0]?.normalized ?? key),
      name: service?.name ?? (keyWords.map(formatWord).join(' ') || descriptor.trim()).slice(0, MAX_NAME_LENGTH),
      service,
      category: service?.category ?? termCategory ?? null,
      traits,
    };
  }

  return (text) => {
    const descriptor = text.descriptor.slice(0, MAX_TEXT_LENGTH);
    const details = text.details.slice(0, MAX_TEXT_LENGTH);
    const cacheKey = `${descriptor}\n${details}\n${text.typeText}`.replace(DIGIT_RUN_PATTERN, '00');
    const payee = payeesByText.get(cacheKey) ?? parsePayee({ descriptor, details, typeText: text.typeText });
    // The cache ignores digits, which are all that distinguishes two account numbers.
    if (!/\d\d/.test(payee.key)) payeesByText.set(cacheKey, payee);
    return payee;
  };
}

/** Returns whether two keys are spellings of one name: cut short, or with another ending after two words. */
export function isSameKey(first: string, second: string): boolean {
  const [firstWord, firstNextWord = ''] = first.split(' ', 2);
  const [secondWord, secondNextWord = ''] = second.split(' ', 2);
  return (
    firstWord === secondWord && (firstNextWord.startsWith(secondNextWord) || secondNextWord.startsWith(firstNextWord))
  );
}

/** Compares two payees with the same `groupKey`. */
export function isSamePayee(first: Payee, second: Payee): boolean {
  return first.service !== null || first.key === second.key || isSameKey(first.key, second.key);
}

/** A direct debit or standing order. German shops also collect card payments as direct debits. */
export function hasMandate({ traits, service, category }: Payee): boolean {
  if (!traits.has('mandate')) return false;
  // Supermarkets sell insurance and phone plans too.
  const isShop = traits.has('retail') && category === null;
  return service !== null || !(traits.has('card') || isShop || traits.has('processor'));
}

/** Returns whether the text alone suggests a contract. */
export function hasContractHint(payee: Payee): boolean {
  if (hasMandate(payee) || payee.service !== null) return true;
  return !payee.traits.has('retail') && (payee.category !== null || payee.traits.has('contract'));
}
