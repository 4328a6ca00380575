// A year of an invented household's current account, ending yesterday.
import { addDays, addMonths, compareDates, getDayOfWeek } from '@/domain/dates';
import type { IsoDate } from '@/domain/item';

type Row = [date: IsoDate, payee: string, reference: string, type: string, amount: number];

interface DemoContract {
  payee: string;
  type: 'Direct debit' | 'Standing order' | 'Card payment';
  billingDay: number;
  amount: number;
  reference?: string;
  monthsPerCycle?: number;
  /** The price before the last three charges. */
  previousAmount?: number;
  varies?: boolean;
  endedMonthsAgo?: number;
}

const DAY_COUNT = 365;

const RUNNING_CONTRACTS: DemoContract[] = [
  { payee: 'Linden Homes', type: 'Standing order', billingDay: 1, amount: 850, reference: 'Rent flat 12' },
  { payee: 'Vattenfall Europe Sales', type: 'Direct debit', billingDay: 15, amount: 96, previousAmount: 84 },
  { payee: 'Riverside Water', type: 'Direct debit', billingDay: 20, amount: 71.4, monthsPerCycle: 3 },
  { payee: 'Telekom Deutschland GmbH', type: 'Direct debit', billingDay: 8, amount: 44.95 },
  { payee: 'Vodafone GmbH', type: 'Direct debit', billingDay: 16, amount: 24.99, varies: true },
  { payee: 'Rundfunkbeitrag', type: 'Direct debit', billingDay: 14, amount: 55.08, monthsPerCycle: 3 },
  { payee: 'Allianz Versicherungs-AG', type: 'Direct debit', billingDay: 2, amount: 24.72 },
  { payee: 'HUK-COBURG', type: 'Direct debit', billingDay: 3, amount: 612, monthsPerCycle: 12, reference: 'Annual' },
  { payee: 'ADAC e.V.', type: 'Direct debit', billingDay: 22, amount: 94, monthsPerCycle: 12, reference: 'Annual' },
  { payee: 'Deutschlandticket', type: 'Direct debit', billingDay: 1, amount: 63, previousAmount: 58 },
  { payee: 'Little Acorns Nursery', type: 'Direct debit', billingDay: 5, amount: 180 },
  { payee: 'McFIT', type: 'Direct debit', billingDay: 24, amount: 24.9 },
  { payee: 'Harbour Animal Shelter', type: 'Standing order', billingDay: 28, amount: 10, reference: 'Donation' },
  { payee: 'NETFLIX.COM', type: 'Card payment', billingDay: 13, amount: 13.99, previousAmount: 11.99 },
  { payee: 'PayPal Europe', type: 'Direct debit', billingDay: 24, amount: 17.99, reference: 'Spotify AB' },
  { payee: 'PayPal Europe', type: 'Direct debit', billingDay: 9, amount: 11.99, reference: 'Dropbox' },
  { payee: 'GOOGLE *YouTube Premium', type: 'Card payment', billingDay: 19, amount: 12.99 },
  { payee: 'DISNEY PLUS', type: 'Card payment', billingDay: 6, amount: 9.99 },
  { payee: 'AMZN PRIME DE', type: 'Card payment', billingDay: 11, amount: 89.9, monthsPerCycle: 12 },
  { payee: 'APPLE.COM/BILL ICLOUD', type: 'Card payment', billingDay: 27, amount: 2.99 },
  { payee: 'AUDIBLE GMBH', type: 'Card payment', billingDay: 20, amount: 9.95 },
  { payee: 'MICROSOFT 365', type: 'Card payment', billingDay: 4, amount: 10, previousAmount: 7 },
  { payee: 'OPENAI *CHATGPT SUBSCR', type: 'Card payment', billingDay: 17, amount: 23 },
  { payee: 'PLAYSTATION PLUS', type: 'Card payment', billingDay: 26, amount: 8.99 },
  { payee: 'DUOLINGO', type: 'Card payment', billingDay: 21, amount: 7.49 },
];

const OTHER_SERIES: DemoContract[] = [
  { payee: 'HBO MAX', type: 'Card payment', billingDay: 7, amount: 9.99, endedMonthsAgo: 5 },
  { payee: 'Savings account', type: 'Standing order', billingDay: 2, amount: 200 },
];

const SHOPS = ['REWE', 'ALDI SUED', 'Corner Bakery', 'dm drogerie', 'AMZN Mktp DE', 'Cafe Luna', 'Shell', 'LIDL'];

export const DEMO_CONTRACT_COUNT = RUNNING_CONTRACTS.length;

function listContractRows(contract: DemoContract, endDate: IsoDate): Row[] {
  const { payee, type, billingDay, amount, reference = '', monthsPerCycle = 1, previousAmount = amount } = contract;
  const firstOffset = contract.endedMonthsAgo ?? (monthsPerCycle === 12 ? (billingDay % 7) + 2 : 0);
  const dates = Array.from({ length: 12 / monthsPerCycle + 1 }, (_, index) => {
    const dueDate = addMonths(endDate, -firstOffset - index * monthsPerCycle, billingDay);
    return type === 'Card payment' ? dueDate : addDays(dueDate, [1, 0, 0, 0, 0, 0, 2][getDayOfWeek(dueDate)]!);
  });
  return dates
    .filter((date) => date <= endDate && date > addDays(endDate, -DAY_COUNT))
    .map((date, index) => {
      const extra = contract.varies ? ((index * 7) % 5) * 1.37 : 0;
      return [date, payee, reference, type, -(index < 3 ? amount : previousAmount) - extra];
    });
}

function listEverydayRows(endDate: IsoDate): Row[] {
  return Array.from({ length: DAY_COUNT }, (_, index): Row[] => {
    const date = addDays(endDate, -index);
    const shop = SHOPS[(index * index + Math.floor(index / 5)) % SHOPS.length]!;
    const purchase: Row = [date, shop, '', 'Card payment', -(3 + ((index * 7919) % 5200) / 100)];
    return date.endsWith('-25') ? [purchase, [date, 'Northwind Ltd', 'Salary', 'Transfer', 3240]] : [purchase];
  }).flat();
}

/** Returns a CSV statement with `DEMO_CONTRACT_COUNT` running contracts among purchases, income and savings. */
export function buildDemoStatement(today: IsoDate): string {
  const endDate = addDays(today, -1);
  const contractRows = [...RUNNING_CONTRACTS, ...OTHER_SERIES].flatMap((contract) =>
    listContractRows(contract, endDate),
  );
  const lines = [...contractRows, ...listEverydayRows(endDate)]
    .sort(([first], [second]) => compareDates(second, first))
    .map(([date, payee, reference, type, amount]) => [date, payee, reference, type, amount.toFixed(2)].join());
  return ['Booking date,Payee,Reference,Type,Amount (EUR)', ...lines, ''].join('\n');
}
