// Patterns for normalized headers. Banks combine words freely, so a pattern matches a part of a header.

export type ColumnRole =
  | 'date'
  | 'amount'
  | 'debit'
  | 'credit'
  | 'balance'
  | 'currency'
  | 'payee'
  /** The payee, or beside a payee column the account holder. */
  | 'name'
  | 'details'
  | 'counterAccount'
  | 'type'
  /** Filled only for a direct debit. */
  | 'mandate'
  | 'status'
  | 'ignored';

function buildPattern(alternatives: string): RegExp {
  return new RegExp(alternatives.split(/,\s+/).join('|'));
}

const RULES: [ColumnRole, string][] = [
  ['balance', 'balance, \\bbal\\b, saldo, zustatek, kontostand, solde, egyenleg, 余额'],
  ['mandate', 'mandat, gla(e)?ubiger, machtiging'],
  [
    'ignored',
    `original, ursprung, fremdwahrung, foreign, local, puvodni, exchange, kurs, koers, \\bfees?\\b, poplatek, kosten,
    gebuhr, categor, kategor, holder, houder, member, account name, nazev uctu, szamla neve, adres, address, \\bid\\b`,
  ],
  ['date', 'buchungstag, buchungsdatum, booking, posting, posted, post date, zauctovani, ksiegowania, konyveles datum'],
  ['type', 'type, \\btyp, umsatzart, vorgang, rodzaj, tipus, \\btipo\\b, mutatiesoort, \\bmode\\b, 类型, 摘要'],
  ['date', '^(?!value|valuta|data waluty).*(date|datum|\\bdata\\b|fecha|created|\\btime\\b|日期|时间|दिनांक|तारीख)'],
  ['date', 'value d, valuta, wertstellung, data waluty, erteknap, ^buchung$'],
  ['ignored', '(debit|dr|soll) ?/ ?(credit|cr|haben), (credit|cr) ?/ ?(debit|dr), 收/支'],
  [
    'debit',
    `debit, debet, withdrawal, paid out, money out, outflow, \\bsoll\\b, ausgang, belastung, obciazenia, vydaj, cargo,
    \\bdebe\\b, ^dr\\b, ^out$, 支出`,
  ],
  [
    'credit',
    `credit(?! ?card), deposit, paid in, money in, inflow, \\bhaben\\b, eingang, gutschrift, uznania, prijem$, abono,
    \\bhaber\\b, ^cr\\b, ^in$, 收入`,
  ],
  [
    'currency',
    '^(?!betrag|amount|kwota|castka|montant|importe|bedrag).*(currency|wa(e)?hrung|\\bmena\\b|waluta|devise|divisa|moneda|munt|devizanem|币种)',
  ],
  ['amount', 'amount, betrag, bedrag, castka, objem, kwota, montant, import[eo], osszeg, belopp, belop, 金额, राशि'],
  ['amount', '^umsatz\\b, ^value\\b, ^sum, ^gross, ^brutto'],
  ['status', '^status$, ^state$, ^stav, 交易状态'],
  ['payee', 'merchant( name)?$, obchodni misto, nazev obchod, obchodnik'],
  [
    'payee',
    `payee( name)?$, beneficia, ^counter ?party$, empfa(e)?nger, begu(e)?nstigter, zahlungsbeteiligter, nazev proti, protistran,
    odbiorc[ay]$, kontrahent, naam tegenpartij, handelaar, partner n, (counter|partner).*name, 交易对方,
    对方户名, 商户`,
  ],
  ['counterAccount', 'protiuc, tegenrekening, counter ?party, rachunek docelowy, bankovni spojeni, 对方账号'],
  ['name', '^name, ^naam, ^nom\\b, ^nombre, ^nazev, ^nazwa'],
  [
    'details',
    `descri, narration, particulars, remarks, verwendungszweck, beschreibung, omschrijving, \\bopis\\b, popis, libelle,
    concepto, ^label$, 商品, विवरण`,
  ],
  [
    'details',
    `detail, memo, note, text, message, reference$, zprava, poznamka, tytul, mededeling, kozlemeny, reszletek,
    ^transaction$, 备注, 附言`,
  ],
];

/** The first rule that matches decides. Among columns of one role, an earlier rule ranks higher. */
export const HEADER_RULES = RULES.map(([role, alternatives]) => ({ role, pattern: buildPattern(alternatives) }));

const SCHEDULE_HEADERS = `cycle, frequen, interval, renew, next, \\bdue\\b, expir, monthly, yearly, annual, turnus,
  rhythmus, zahlweise, fallig, ablauf, nachste, monatlich, jahrlich, cetnost, mesicne, rocne, czestotliwosc, echeance,
  vencimiento, 周期, 到期`;

/** Headers that name a payment's schedule. */
export const SCHEDULE_HEADER_PATTERN = buildPattern(SCHEDULE_HEADERS);

/** Headers of a list of subscriptions or documents. The added words occur in some banks' headers too. */
export const LIST_HEADER_PATTERN =
  buildPattern(`${SCHEDULE_HEADERS}, ^(bills?|subscriptions?|abo|abonnement)$, start, since,
  beginn, \\bseit\\b, splatnost`);

/** Headers that a list of subscriptions does not have. */
export const BANK_HEADER_PATTERN = buildPattern(
  `transa[ck], tranzak, booking, post(ing|ed)? date, processed, buchung, verwendungszweck, narration, zauctovani, protiuc,
  operacji, ksiegowania, konyveles, rekening, verrichting, operation, operacion, card member, 交易`,
);
