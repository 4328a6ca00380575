// Words of transaction texts, normalized and separated by commas. A term has one or two words.
import type { Category } from '@/domain/item';

import type { Trait } from '../types';

export const TERMS_BY_TRAIT: Record<Trait, string> = {
  mandate: `direct debit, directdebit, standing order, dd, ddr, sto, recurring, autopay, auto pay, automatic payment,
    ach, ppd, nach, ecs, mandate, emandate, dc si, preauthorized, repeatpmt, lastschrift, folgelastschrift,
    erstlastschrift, basislastschrift, dauerauftrag, einzug, inkaso, inkasni, sipo, trvaly prikaz, trvala platba,
    trvaleho prikazu, polecenie zaplaty, zlecenie stale, cykliczna, cykliczny, prlv, prelevement, virement permanent,
    vir permanent, recibo, adeudo, domiciliacion, domiciliado, incasso, addebito, sdd, rddt, stdo, 代扣, 自动续费`,
  sepaDebit: 'lastschrift, folgelastschrift, erstlastschrift, basislastschrift, einzug, sdd, rddt',
  card: `pos, ccrd, checkcard, debit card, card purchase, kartenzahlung, girocard, elv, kartou, karta, karty, carte, tarjeta`,
  cash: `atm, cwdl, lnk, atw, nwd, cashpoint, cash withdrawal, cash wdl, cash advance, cheque, geldautomat, bargeld,
    bargeldauszahlung, bankomat, bankomatu, bankomacie, vyber hotovosti, wyplata gotowki, retrait, cajero, 取款, 取现`,
  incidental: `the change, round up, roundup, round ups, aufrundung, zaokrouhleni, koncowki, non stg, non sterling,
    non gbp, foreign transaction, foreign cash, foreign exchange, international transaction, conversion fee, markup,
    auslandseinsatz, auslandseinsatzentgelt, przewalutowanie`,
  savings: `savings, saving, saver, esavings, sav, isa, own account, internal transfer, self transfer, credit card,
    creditcard, credit crd, crd autopay, card autopay, crcardpmt, amex, american express, barclaycard, cc payment,
    sparen, sparplan, sparkonto, sparrate, sparbuch, tagesgeld, umbuchung, ubertrag, wertpapier, etf,
    kreditkartenabrechnung, sporeni, sporici, vlastni ucet, oszczednosci, oszczednosciowe, przelew wlasny, lokata,
    splata karty, epargne, livret, ahorro, traspaso, sip, mutual fund, recurring deposit, rd installment, ppf, invest,
    investment, investments, brokerage, vanguard, fidelity, robinhood, etoro, trading212, trade republic, coinbase,
    zerodha, groww, top up, topup, 理财, 还款`,
  retail: `grocery, groceries, supermarket, market, marketplace, mktp, mktplace, store, stores, retail, restaurant,
    cafe, coffee, bakery, canteen, cafeteria, catering, pizza, lunch, fuel, petrol, supermarkt, backerei, kantine,
    tankstelle, potraviny, restaurace, jidelna, piekarnia, sklep, supermarche, boulangerie, supermercado, kirana, tesco,
    sainsburys, asda, morrisons, waitrose, aldi, lidl, rewe, edeka, penny, netto, kaufland, billa, albert, biedronka,
    zabka, carrefour, auchan, mercadona, walmart, kroger, costco, target, dmart, bigbasket, swiggy, zomato, starbucks,
    mcdonalds, esso, texaco, aral, orlen, chevron, exxon, cinema, cinemas, car park, parkhaus, taxi, pub, takeaway,
    pharmacy, apotheke, lekarna, apteka, 超市, 餐厅`,
  processor: `paypal, pp, klarna, stripe, sumup, sq, iz, zettle, paddle, payu, przelewy24, gopay, comgate, adyen, mollie,
    razorpay, billdesk, paytm, gocardless, venmo, zelle, 支付宝, 财付通`,
  contract: `subscription, subscr, membership, premium, instalment, installment, fee, fees, abo, abonnement, beitrag,
    abschlag, entgelt, kontofuhrung, predplatne, zaloha, poplatek, abonament, subskrypcja, skladka, oplata, faktura,
    cotisation, suscripcion, cuota, 会员, 订阅`,
  annual: `annual, annually, yearly, jahresbeitrag, jahresgebuhr, jahresabo, jahrlich, jahrespramie, rocni, roczna,
    roczny, annuel, annuelle, anual, 年费`,
};

/** The whole text of a type column. Elsewhere these codes are ordinary words. */
export const TRAITS_BY_TYPE_CODE: Record<string, Trait> = {
  so: 'mandate',
  si: 'mandate',
  'd/d': 'mandate',
  's/o': 'mandate',
  deb: 'card',
  tfr: 'savings',
  cpt: 'cash',
  'c/l': 'cash',
  cash: 'cash',
  chq: 'cash',
  check: 'cash',
};

/** The first category with a term in the text wins, so the specific ones come first. */
export const TERMS_BY_CATEGORY: Partial<Record<Category, string>> = {
  vehicle_insurance: `car insurance, auto insurance, motor insurance, kfz versicherung, povinne ruceni, assurance auto`,
  vehicle_tax: 'dvla, vehicle tax, road tax, kfz steuer',
  leasing: 'leasing, leasingrate',
  insurance: `insurance, ins, assurance, life, haftpflicht, hausrat, pojisteni, pojistovna, pojistne, ubezpieczenie,
    polisa, mutuelle, seguro, seguros, 保险`,
  loan: `loan, loans, mortgage, mtg, building society, emi, darlehen, kredit, kreditrate, tilgung, hypoteka, splatka,
    uver, uveru, rata, kredytu, pret, hipoteca, prestamo, 房贷`,
  rent: `rent, landlord, apartments, lettings, miete, hausgeld, hausverwaltung, najem, najemne, czynsz, wynajem, loyer,
    alquiler, 房租`,
  utilities: `energy, electric, electricity, power, gas, water, utility, utilities, stadtwerke, strom, wasser, energie,
    elektrina, plyn, vodne, vodarny, prad, gaz, energia, wodociagi, eau, electricite, luz, agua, 电费, 水费, 燃气`,
  taxes: `tax, council, licence, finanzamt, grundsteuer, rundfunk, rundfunkbeitrag, podatek, impots, dgfip,
    ayuntamiento`,
  internet: 'internet, broadband, fibre, fiber, dsl, glasfaser, 宽带',
  phone: 'wireless, telecom, postpaid, recharge, mobilfunk, 话费',
  gym: 'gym, fitness, yoga, fitnessstudio, posilovna, silownia, gimnasio, 健身',
  education: `nursery, daycare, childcare, tuition, school, kita, kindergarten, musikschule, skolka, skolne, przedszkole,
    zlobek, czesne, creche, colegio, guarderia, 学费`,
  donation: 'donation, charity, spende, darowizna, donacion',
  membership: 'membership, mitgliedsbeitrag, verein, clensky prispevek',
};

/** German joins words, so these match inside a word too. */
export const CATEGORIES_BY_STEM: [stem: string, category: Category][] = [
  ['versicherung', 'insurance'],
  ['darlehen', 'loan'],
  ['miete', 'rent'],
];

/** Words that say how or when money moved, or a company's legal form, and never who received it. */
export const NOISE_WORDS = `the, to, at, on, of, for, from, by, and, via, ref, reference, id, no, nr, des, indn, web, www,
  com, net, org, co, uk, eu, us, usa, de, cz, pl, in, fr, es, gb, gbr, ie, lu, nl, se, ltd, limited, plc, llc, inc, corp,
  pvt, gmbh, ag, kg, mbh, se, ug, sa, sarl, sas, sca, bv, ab, sro, as, sp, oo, et, cie, europe, payment, payments, pymt,
  pymts, pmt, pmts, purchase, purch, debit, dr, credit, card, visa, mastercard, checkcard, pos, ach, ppd, ccd, dd, ddr,
  sto, direct, standing, order, recurring, automatic, autopay, preauthorized, authorized, electronic, withdrawal,
  online, contactless, transfer, xfer, inst, faster, outgoing, sepa, lastschrift, folgelastschrift, erstlastschrift,
  basislastschrift, dauerauftrag, uberweisung, kartenzahlung, zahlung, einzug, empfanger, zahlungsempfanger,
  auftraggeber, buchungstext, verwendungszweck, eref, mref, cred, svwz, iban, bic, ihr, ihre, einkauf, bei, vom, fur,
  rechnung, platba, kartou, nakup, odchozi, uhrada, trvaly, trvala, prikaz, inkaso, dne, castka, przelew, wychodzacy,
  platnosc, transakcja, zakup, przy, uzyciu, karta, karty, polecenie, zaplaty, zlecenie, stale, blik, za, do, na, prlv,
  prelevement, paiement, carte, cb, vir, virement, permanent, recibo, adeudo, compra, pago, tarjeta, transferencia, en,
  upi, neft, imps, rtgs, nach, ecs, mandate, me, dc, si, bil, onl, inb, mmt, billpay,
  pay, p2m, p2a, yesb, utib, sbin, icic, pytm, kkbk, tytul, lokalizacja, adres, miasto, kraj, rachunek, nazwa, odbiorcy,
  data, transakcji, wykonania, operacji, eur, usd, gbp, czk, pln, inr, jan,
  feb, mar, apr, may, jun, jul, aug, sep, oct, nov, dec`;
