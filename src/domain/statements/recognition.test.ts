import { isStatementMarkup, isStatementTable } from './recognition';
import { buildCamt, buildOfx } from './testing/markupSamples';

function splitTable(text: string): string[][] {
  return text.split('\n').map((line) => line.split(';'));
}

test.each([
  ['a balance', 'Date;Description;Amount;Balance\n2027-01-03;Gym;30;500'],
  ['negative amounts', 'Date;Description;Amount\n2027-01-03;Gym;-30'],
  ["a bank's headers", 'Transaction Date;Description;Amount\n2027-01-03;Gym;30'],
  ['repeated payees', 'Date;Name;Amount\n2026-12-03;Gym;30\n2027-01-03;Gym;30'],
  ["a bank's texts and no header", '03.01.2027;POS 4471 CITY GYM PRAHA 8;30,00'],
])('takes a table with %s for a statement', (_, text) => {
  expect(isStatementTable(splitTable(text))).toBe(true);
});

test.each([
  ['a due date', 'Name;Amount;Due date\nGym;-30;2027-02-03'],
  ['cycles', 'Name;Amount;Date;How often\nGym;-30;2027-02-03;monthly'],
  ['distinct names and no signs', 'Name;Amount;Date\nGym;30;2027-02-03\nRent;850;2027-02-01'],
  ['balances and due dates', 'Account;Balance;Amount;Due date\nCar loan;9000;300;2027-02-03\nCard;400;50;2027-02-09'],
  ['an amount column per cycle', 'What;Monthly;Yearly;Renews\nGym;30.00;;2027-02-03\nClub;;80.00;2027-06-01'],
  ['a column of bills', 'Date;Bill;Amount\n2027-02-03;Gym;-30'],
  ['no amounts', 'Name;Date;Holder\nPassport;2031-02-03;Anna'],
])('takes a table with %s for a list', (_, text) => {
  expect(isStatementTable(splitTable(text))).toBe(false);
});

test.each([
  [buildOfx(''), true],
  [buildCamt(''), true],
  ['<?xml version="1.0"?><note/>', false],
])('recognizes OFX and CAMT among markup', (text, expected) => {
  expect(isStatementMarkup(new TextEncoder().encode(text))).toBe(expected);
});
