import { isCurrencyCode } from '@/domain/money';

const DOLLAR_CURRENCIES = ['USD', 'CAD', 'AUD', 'MXN', 'NZD', 'SGD', 'HKD', 'TWD', 'ARS', 'BRL', 'CLP', 'COP'];

/** Keys are in lower case, without points. */
const CURRENCIES_BY_SYMBOL = new Map<string, string[]>([
  ['$', DOLLAR_CURRENCIES],
  ['¥', ['JPY', 'CNY']],
  ['kr', ['SEK', 'NOK', 'DKK', 'ISK']],
  ['rs', ['INR', 'PKR', 'LKR', 'NPR']],
  ['€', ['EUR']],
  ['euro', ['EUR']],
  ['fr', ['CHF']],
  ['£', ['GBP']],
  ['kč', ['CZK']],
  ['kc', ['CZK']],
  ['zł', ['PLN']],
  ['zl', ['PLN']],
  ['₹', ['INR']],
  ['元', ['CNY']],
  ['rmb', ['CNY']],
  ['cn¥', ['CNY']],
  ['jp¥', ['JPY']],
  ['円', ['JPY']],
  ['us$', ['USD']],
  ['ca$', ['CAD']],
  ['a$', ['AUD']],
  ['au$', ['AUD']],
  ['nz$', ['NZD']],
  ['hk$', ['HKD']],
  ['mx$', ['MXN']],
  ['r$', ['BRL']],
  ['ft', ['HUF']],
  ['₩', ['KRW']],
  ['₽', ['RUB']],
  ['₴', ['UAH']],
  ['₺', ['TRY']],
  ['₪', ['ILS']],
  ['฿', ['THB']],
  ['₫', ['VND']],
  ['₱', ['PHP']],
  ['r', ['ZAR']],
  ['rm', ['MYR']],
  ['rp', ['IDR']],
  ['лв', ['BGN']],
  ['lei', ['RON']],
  ['mex$', ['MXN']],
  ['s$', ['SGD']],
  ['sg$', ['SGD']],
  ['nt$', ['TWD']],
  ['c$', ['CAD']],
  ['can$', ['CAD']],
  ['sfr', ['CHF']],
  ['dkr', ['DKK']],
  ['nkr', ['NOK']],
  ['skr', ['SEK']],
  ['tl', ['TRY']],
  ['₦', ['NGN']],
  ['руб', ['RUB']],
  ['грн', ['UAH']],
  ['रु', ['INR']],
]);

/** Lists the currencies that a code or symbol commonly stands for, the likeliest first; none for an unknown one. */
export function listSymbolCurrencies(symbol: string): string[] {
  const code = symbol.toUpperCase().replace(/\.$/, '');
  if (isCurrencyCode(code)) return [code];
  return CURRENCIES_BY_SYMBOL.get(symbol.toLowerCase().replaceAll('.', '')) ?? [];
}
