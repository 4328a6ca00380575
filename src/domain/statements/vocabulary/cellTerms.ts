import { createTermLookup } from '@/domain/import/vocabulary/termLookup';

import type { Direction } from '../readers/types';

export const findDirection = createTermLookup<Direction>({
  out: `d, dr, db, dbit, debit, debet, s, soll, af, o, out, outflow, outgoing, withdrawal, expense, ausgang, belastung,
    odchozi, vydaj, obciazenie, cargo, debe, 支出, 借`,
  in: `c, cr, k, crdt, credit, kredit, h, haben, bij, i, in, inflow, incoming, deposit, income, eingang, gutschrift,
    prichozi, prijem, uznanie, abono, haber, 收入, 贷`,
});

/** Rows that are no completed transaction. */
export const findRowKind = createTermLookup<'summary' | 'unsettled'>({
  summary: `opening balance, closing balance, beginning balance, ending balance, balance, balance brought forward,
    balance carried forward, brought forward, turnover, total, totals, subtotal, grand total, sum, anfangssaldo,
    endsaldo, alter kontostand, neuer kontostand, kontostand, saldo, summe, gesamt, pocatecni zustatek, konecny zustatek,
    celkem, saldo poczatkowe, saldo koncowe, razem, suma, solde, 合计`,
  unsettled: `pending, declined, failed, reverted, cancelled, canceled, denied, vorgemerkt, umsatz vorgemerkt, offen,
    blokace, blokada, en attente, pendiente, 交易关闭, 不计收支`,
});

/** The text of the transaction that pays off a card. */
export const CARD_REPAYMENT_PATTERN =
  /thank you|payment received|^ach\b|autopay|online payment|zahlung erhalten|ausgleich/i;

export const INCOME_PATTERN = /salary|payroll|gehalt|\blohn|mzda|wynagrodzenie|salaire|n[oó]mina|工资/i;
