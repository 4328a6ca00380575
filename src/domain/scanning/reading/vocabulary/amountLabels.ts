import type { Cycle } from '@/domain/item';

import type { LabelTerms } from '../labels';

/**
 * `payable` is what is left to pay, and `gross` the bill's own charges with tax. `price` is a contract's recurring price.
 * `deduction` lowers the totals above it. `unrelated` only keeps its amount from the other labels.
 */
export type AmountRole = 'payable' | 'gross' | 'total' | 'price' | 'deduction' | 'unrelated';

export const AMOUNT_LABEL_TERMS: Record<AmountRole, LabelTerms> = {
  payable: {
    english: `(?!total amount payable)(?:total )?(?:amount|balance|payment) (?:now )?(?:due|payable|to pay)(?: (?:by|before|on or before|within) due date)?, total (?:due|payable|to pay), (?:please|you) pay, to pay, net (?:amount )?payable,
      (?:new|outstanding|remaining) balance, amount outstanding`,
    translations: `(?:celkem |částka |zbývá )?k (?:úhradě|platbě|zaplacení|doplacení)(?: celkem)?, zbývá uhradit, nedoplatek, doplatek,
      (?:zahl|rest|abbuchungs|nachzahlungs)betrag, nachzahlung, offener (?:gesamt)?betrag, noch offen, (?:gesamt|rest|nach)forderung, zu zahlen(?:der betrag)?, (?:zahlen|überweisen) sie(?: den betrag)?,
      (?:net |total |montant |somme |reste |solde )?à (?:payer|régler|prélever)(?: ttc)?, (?:montant|solde|reste) dû, montant (?:prélevé|du prélèvement), restant dû,
      (?:total |importe )?a (?:pagar|ingresar), (?:importe|saldo) pendiente, (?:razem |kwota |pozostało )?do (?:za|do)płaty, niedopłata,
      (?:本期)?应[付缴交还](?:金额|总额|费用|合计)?, 实付金额, (?:कुल )?देय राशि, कुल देय`,
  },
  gross: {
    english: `grand total, total amount (?:re)?payable(?: (?:by|before) due date)?, (?:invoice|bill) (?:total|amount), total (?:bill|invoice)(?: amount)?, amount (?:charged|paid),
      total for this (?:bill|invoice)`,
    translations: `(?:rechnungs|end|brutto|gesamt)betrag(?: brutto)?, (?:rechnungs|end|brutto)summe, (?:gesamt|summe) brutto,
      (?:montant|total|montant total)(?: facture)? ttc, montant de (?:la|votre) facture, importe total, total (?:importe )?(?:factura|recibo), importe de la factura,
      należność(?: ogółem)?, (?:razem|wartość|kwota) brutto, 价税合计(?:[^\n]{0,30}小写[)])?, 本期(?:[电水话]费|费用), बिल राशि`,
  },
  total: {
    english: 'total(?: amount| charges| price)?',
    translations: `celkem, celková (?:částka|cena), gesamt(?:summe|preis)?, summe, montant(?: total)?, importe, razem, suma, ogółem, 合计(?:金额)?, 总计, 总金额, कुल(?: राशि)?`,
  },
  price: {
    english: `(?:monthly|annual|yearly|quarterly|total) (?:fee|price|charge|cost|(?:re)?payments?|rent|premium|instalments?), premium, rent, dues, instalments?, membership fee`,
    translations: `(?:měsíční|roční|čtvrtletní) (?:platba|paušál|poplatek|cena|splátka|záloha|pojistné|nájemné), pojistné, nájemné, splátk[ay],
      (?:monatliche|jährliche)[rs]? (?:beitrag|grundpreis|grundgebühr|preis|abschlag|rate|miete|entgelt), (?:monats|jahres)(?:beitrag|preis|rate|miete|prämie), beitrag, grundgebühr, (?:gesamt|warm|kalt|grund)miete, abschlag,
      (?:cotisation|prime|loyer|abonnement|prix|tarif) (?:mensuel|annuel)(?:le)?(?: ttc)?, mensualité, loyer, cotisation, (?:cuota|prima|renta|precio) (?:mensual|anual|trimestral),
      (?:opłata|składka|rata) (?:miesięczna|roczna), (?:abonament|czynsz)(?: miesięczny)?, składka, 月租金?, 月费, 年费, 保险?费(?:合计)?, मासिक (?:शुल्क|किराया|किस्त), (?:वार्षिक )?प्रीमियम`,
  },
  deduction: {
    english: `less[a-z ]{0,30}, payments? (?:received|made), already paid, (?:deposit|advance) (?:paid|received), you paid, credits?(?: applied| balance)?, discount`,
    translations: `(?:zaplacené|uhrazené) zálohy, (?:již )?uhrazeno, přeplatek, sleva, abz(?:üglich|gl[.]?)[a-z ]{0,30}, anzahlung, (?:geleistete|gezahlte) (?:abschläge|zahlungen), bereits (?:ge|be)zahlt, guthaben, rabatt,
      (?:acomptes?|mensualités)(?: versée?s?| réglée?s?| prélevée?s?), déjà (?:réglé|payé|prélevé), trop[- ]perçu, remise, pagos? a cuenta, ya pagado, saldo a (?:su )?favor, descuento,
      nadpłata, (?:wpłacone )?zaliczki, zapłacono, rabat, 已[缴付交](?:金额)?, 预存抵扣, 优惠(?:金额)?, अग्रिम(?: भुगतान)?, छूट`,
  },
  unrelated: {
    english: `sub[- ]?total, (?:total )?(?:vat|tax|gst)(?: amount| total)?, net(?: total| amount)?, total (?:net|excl?[.]?|excluding|before|savings|discount|paid|credits)(?: vat| tax)?,
      (?:previous|last)(?: (?:month|year)['’]s [a-z]+| bill| month)?(?: balance| total| amount)?(?: due)?, minimum (?:amount|payment)(?: due)?, (?:(?:total )?amount )?(?:payable |due )?after(?: due date)?, (?:by|in) instalments, late fee, deposit, excess`,
    translations: `mezisoučet, (?:celkem )?bez dph, dph(?: celkem)?, základ(?: daně)?, zwischensumme, (?:gesamt|summe|gesamtbetrag|rechnungsbetrag) netto, netto(?:betrag|summe)?, mwst, ust, umsatzsteuer,
      sous[- ]total, (?:total |montant )?(?:ht|tva), base imponible, (?:total |importe )?iva, (?:razem |wartość )?netto, 小计, 税额, 上期(?:应[付缴交还])?(?:金额|余额)?, पिछला बकाया,
      (?:देय|नियत) तिथि के (?:बाद|पश्चात)(?: कुल)?(?: देय)?(?: राशि)?`,
  },
};

/** Paid once, at the start of a contract. */
export const SINGLE_PAYMENT_TERMS = `deposit, one[- ](?:off|time), (?:set|start|sign)[- ]?up, joining, enroll?ment, activation, installation, signing, upfront, first payment, jistota, kauce, jednorázov[a-z]+, aktivační,
  [a-z]*kaution, einmalig[a-z]*, (?:anmelde|aufnahme)gebühr, dépôt, frais (?:de dossier|d['’ ]inscription), fianza, matrícula, kaucja, jednorazow[a-z]+, aktywacyjna, 押金, 保证金, 一次性, 首期, जमा`;

/** Beside any label these make its amount another one: an earlier, conditional, estimated, untaxed, single or insured one. */
export const OTHER_AMOUNT_TERMS = `${SINGLE_PAYMENT_TERMS},
  previous(?:ly)?, instead of, prior, last, old, was, currently, forward, past due, overdue, late, after, if, minimum, maximum, up to, estimated?, projected, average, to date, sav(?:ings?|ed?),
  excl?, excluding, before (?:tax|vat|discounts?), limit, insured, assured, deductible, of payments, financed,
  předchozí[a-z]*, minul[a-z]+, původní, místo, před slevou, dosavadní, bez (?:dph|slevy), pojistná částka, spoluúčast,
  bisher[a-z]*, statt, vorjahr[a-z]*, letzte[nrs]?, alte[nrs]?, voraussichtlich[a-z]*, skonto, zzgl, ohne, (?:deckungs|versicherungs)summe, selbstbeteiligung,
  précédente?, au lieu de, ancien(?:ne)?, estimée?, hors (?:taxes?|tva|assurance), franchise, plafond,
  anterior, estimad[oa], sin (?:iva|impuestos), neta, asegurad[oa], franquicia,
  poprzedni[a-z]*, dotychczasow[a-z]+, bez (?:vat|rabat[a-z]+), suma (?:ubezpieczenia|gwarancyjna),
  上[期月年], 原价, 最低, 保[险]?金?额, 不含税, पिछल[ाे], न्यूनतम, बीमित`;

/** A rent is paid together with these, so alone it is not the price. */
export const SURCHARGE_TERMS = `service charges?, záloh[ay] na, (?:neben|betriebs|heiz)kosten[a-z]*, provisions?, charges locatives, gastos de comunidad,
  opłaty (?:eksploatacyjne|administracyjne), czynsz administracyjny, zaliczk[ai] na, 物业费, रखरखाव`;

/** Between a label and its amount, "including VAT" changes neither. */
export const INCLUDED_TAX_TERMS = `(?:incl?|including|inclusive of|inkl|inklusive|vč|včetně|s|z|con)[.]? (?:vat|tax(?:es)?|gst|ipt|dph|mwst|ust|[a-z]*steuer|iva), iva incluido, 含税,
  [(](?:incl|inkl|vč|davon|z toho|dont|w tym)[^)\n]*[)]`;

/** Stands between an old price and the new one. */
export const PRICE_CHANGE_TERMS = 'to, na, auf, à, do, (?:调整|上调|变更)[为至]';

/** After an amount these make it the customer's credit. */
export const CREDIT_SUFFIX_TERMS = `cr, in credit, credit(?=$|[.)]), guthaben, zu ihren gunsten, en votre faveur, a (?:su )?favor`;

export const CYCLE_TERMS: [Cycle, string][] = [
  [
    'quarterly',
    'quarterly, per quarter, čtvrtletn[íě], vierteljährliche?r?, trimestriel(?:le)?, trimestral, kwartaln(?:a|ie), 每季度?, तिमाही',
  ],
  [
    'monthly',
    `monthly, (?:per|a|each|every|/) (?:calendar )?month, / mo, pcm, měsíčn[íě], (?:/|za) měs(?:íc)?, monatliche?[rs]?, monats[a-z]+, (?:pro|im|/) monat, mtl, mensuel(?:le)?, mensualité, (?:par|/) mois,
    mensuels, mensual(?:es)?, (?:al|por|/) mes, miesięczn(?:[ay]|ie), / mies(?:iąc)?, 每月, /月, 月[租费], मासिक, प्रति माह`,
  ],
  [
    'yearly',
    `annual(?:ly)?, yearly, (?:per|a|/) year, ročn[íě], (?:/|za) rok, jährliche?[rs]?, jahres[a-z]+, (?:pro|im|/) jahr, annuel(?:le)?, (?:par|/) an, anual(?:es)?, (?:al|por|/) año,
    roczn(?:[ay]|ie), 每年, /年, 年费, वार्षिक`,
  ],
];

/** Names of taxes and tax numbers. They settle the currency of a "$", or of a page without a symbol. */
export const TAX_TERMS: [currency: string, terms: string][] = [
  ['MXN', 'rfc, cfdi'],
  ['AUD', 'abn'],
  ['CAD', 'hst, qst, tvq'],
  ['EUR', 'ttc, mwst, ust'],
  ['CZK', 'dph, daňový doklad'],
  ['PLN', 'nip, faktura vat'],
  ['INR', 'gstin'],
];

/** A refund is not an amount to pay. */
export const CREDIT_NOTE_TERMS = `credit (?:note|memo), refund (?:confirmation|receipt|notice), dobropis, gutschrift, rechnungskorrektur, facture d['’ ]avoir, factura rectificativa, faktura korygująca`;
