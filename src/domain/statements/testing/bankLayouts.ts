// How a bank in each household's country writes a CSV file.
import type { IsoDate } from '@/domain/item';

import type { HouseholdName, Method } from './households';

export interface GeneratedRow {
  date: IsoDate;
  /** Negative for money out. */
  amountMinor: number;
  text: string;
  purpose: string;
  method: Method;
}

interface BankLayout {
  leadingLines: string[];
  formatRow(row: GeneratedRow): string;
}

function formatDate(date: IsoDate, pattern: string): string {
  return date.replace(/(\d\d)(\d\d)-(\d\d)-(\d\d)/, pattern);
}

function formatAmount(amountMinor: number, groupSeparator: string, decimalSeparator: string): string {
  const [integer = '', fraction] = (amountMinor / 100).toFixed(2).split('.');
  return `${integer.replace(/\B(?=(\d{3})+$)/g, groupSeparator)}${decimalSeparator}${fraction}`;
}

function joinQuoted(cells: string[], delimiter: string): string {
  return cells.map((cell) => `"${cell}"`).join(delimiter);
}

function getTypeText(method: Method, names: string): string {
  return names.split(', ')[['mandate', 'card', 'transfer', 'cash', 'income'].indexOf(method)] ?? '';
}

export const BANK_LAYOUTS: Record<HouseholdName, BankLayout> = {
  german: {
    leadingLines: [
      '"Girokonto";"DE00 0000 0000 0000 0000 00"',
      '"Kontostand vom 01.01.2027:";"1.234,56 EUR"',
      '"Buchungstag";"Wertstellung";"Buchungstext";"Auftraggeber/Empfänger";"Verwendungszweck";"Betrag (€)"',
    ],
    formatRow: ({ date, method, text, purpose, amountMinor }) => {
      const day = formatDate(date, '$4.$3.$2');
      const type = getTypeText(method, 'Lastschrift, Kartenzahlung, Überweisung, Bargeldauszahlung, Gutschrift');
      return joinQuoted([day, day, type, text, purpose, formatAmount(amountMinor, '.', ',')], ';');
    },
  },
  czech: {
    leadingLines: ['Datum zaúčtování;Částka;Měna;Název protiúčtu;Číslo protiúčtu;Typ transakce;Zpráva pro příjemce'],
    formatRow: ({ date, method, text, purpose, amountMinor }) => {
      const party = /^\d/.test(text) ? ['', text] : [text, ''];
      const type = getTypeText(method, 'Trvalý příkaz, Platba kartou, Odchozí úhrada, Výběr z bankomatu, Příjem');
      const amount = formatAmount(amountMinor, ' ', ',');
      return [formatDate(date, '$4.$3.$1$2'), amount, 'CZK', ...party, type, purpose].join(';');
    },
  },
  polish: {
    leadingLines: ['#Data operacji;#Opis operacji;#Kategoria;#Kwota;#Saldo po operacji'],
    formatRow: ({ date, method, text, purpose, amountMinor }) => {
      const type = getTypeText(method, 'ZLECENIE STAŁE, ZAKUP PRZY UŻYCIU KARTY, PRZELEW WYCHODZĄCY, WYPŁATA, WPŁYW');
      const amount = `${formatAmount(amountMinor, ' ', ',')} PLN`;
      return [date, `"${type} ${text} ${purpose}"`, 'Inne', amount, '1 000,00 PLN'].join(';');
    },
  },
  indian: {
    leadingLines: ['Currency,INR', 'Date,Narration,Chq./Ref.No.,Value Dt,Withdrawal Amt.,Deposit Amt.,Closing Balance'],
    formatRow: ({ date, text, amountMinor }) => {
      const day = formatDate(date, '$4/$3/$2');
      const amount = formatAmount(Math.abs(amountMinor), ',', '.');
      return joinQuoted(
        [day, text, '0000', day, ...(amountMinor < 0 ? [amount, ''] : ['', amount]), '1,00,000.00'],
        ',',
      );
    },
  },
  american: {
    leadingLines: ['Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #'],
    formatRow: ({ date, method, text, amountMinor }) => {
      const type = getTypeText(method, 'ACH_DEBIT, DEBIT_CARD, ACCT_XFER, ATM, ACH_CREDIT');
      const amount = formatAmount(amountMinor, '', '.');
      const direction = amountMinor < 0 ? 'DEBIT' : 'CREDIT';
      return `${direction},${formatDate(date, '$3/$4/$1$2')},"${text}",${amount},${type},1000.00,,`;
    },
  },
};
