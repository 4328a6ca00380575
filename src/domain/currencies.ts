import { data as publishedRecords } from 'currency-codes';

/** The ISO 4217 table. The package's edition, of June 2024, predates the Caribbean guilder. */
export const CURRENCY_RECORDS: readonly { code: string; currency: string; digits: number }[] = [
  ...publishedRecords,
  { code: 'XCG', currency: 'Caribbean Guilder', digits: 2 },
];

/** The currencies of the countries whose languages the app speaks, and other widely used ones. */
const COMMON_CURRENCIES = ['EUR', 'USD', 'GBP', 'CZK', 'PLN', 'CHF', 'CNY', 'INR'];
/** ISO 4217 also lists metals, accounting units and test codes, which no household pays in. */
const NON_MONETARY_CODE_PATTERN = /^X(A[GU]|B[A-D]|DR|P[DT]|SU|TS|UA|XX)$/;

export interface CurrencyOption {
  code: string;
  englishName: string;
}

/** Lists `pinnedCodes` first, then the common currencies, then the rest alphabetically. */
export function listCurrencies(pinnedCodes: readonly string[]): CurrencyOption[] {
  const namesByCode = new Map(CURRENCY_RECORDS.map(({ code, currency }) => [code, currency]));
  const otherCodes = [...namesByCode.keys()].filter((code) => !NON_MONETARY_CODE_PATTERN.test(code)).sort();
  return [...new Set([...pinnedCodes, ...COMMON_CURRENCIES, ...otherCodes])].map((code) => ({
    code,
    englishName: namesByCode.get(code) ?? code,
  }));
}
