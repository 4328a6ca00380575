import type { CycleAmountField, ImportField } from '../types';

// The patterns match a header's words as `normalizeSearchText` spells them, joined by spaces. A stem without `\b` also
// matches inside a compound. Each runs English, Czech, German, French, Spanish, Polish, Chinese, Hindi.

export interface HeaderRule {
  pattern: RegExp;
  /** What the column can hold, the likeliest first. Its values decide. Empty for a column that no field fits. */
  fields: ImportField[];
  /** True for a word so general that any other header for the same field wins. */
  isGeneric?: boolean;
}

function matchWords(words: string): RegExp {
  return new RegExp(words.trim().split(/,\s+/).join('|'));
}

/** Heads a column of counts such as 12 for monthly and 4 for quarterly. */
export const PAYMENTS_PER_YEAR_PATTERN =
  /\b(times|payments|frequency|plateb|anzahl|zahlungen|fois|paiements|veces|pagos|razy)\b.*\b(year|rok|roku|jahr|an|ano)$/;

export const MONTH_HEADER_PATTERN = /^(month|mesic|monat|mois|mes|miesiac|月份|महीना)$/;

/** The first rule that matches applies, so a qualifier stands before the word that it qualifies. */
export const HEADER_RULES: HeaderRule[] = [
  { pattern: PAYMENTS_PER_YEAR_PATTERN, fields: ['cycleCount', 'amount'] },
  { pattern: /^status\b/, fields: ['status', 'active'] },
  { pattern: /notice|vypovedni|kundigungsfrist|preavis|wypowiedz/, fields: ['noticePeriod'] },
  { pattern: /(remind|alert|notif).*days|days.*(remind|alert|notif)/, fields: ['reminderDays'] },
  {
    pattern: matchWords(String.raw`(contract|customer|policy|account|member|membership) (number|no|nr)\b,
      cislo smlouvy, (vertrags|kunden|mitglieds|versicherungs) ?(nummer|nr), numero de (contrat|client|poliza),
      numer (umowy|klienta), 合同号, 合同编号`),
    fields: ['contractNumber'],
  },
  {
    pattern: /(serial|passport|document|licen[cs]e|id) (number|no)\b|seriove cislo|seriennummer|numero de serie/,
    fields: ['documentNumber'],
  },
  {
    pattern: matchWords(String.raw`\b(id|uuid|index|cents?|minor|balance|limit|remaining|left|income|salary|ytd)\b,
      to date, total (paid|spent), creat, updat, modif, cancel, remind, notif, password, deposit, discount, saving,
      quantity, seats, paid by, (old|previous|original|last) (price|cost|amount), \bused?\b, usage, login, birth,
      zustatek, saldo, gekundigt, kundigung, resili`),
    fields: [],
  },
  { pattern: /trial|zkusebni|probe|essai|prueba|probny|试用/, fields: ['trialEndDate'] },
  { pattern: /warranty|zaruk|garanti|gwaranc|保修|वारंटी/, fields: ['warrantyLength', 'nextDate'] },
  { pattern: /\bauto ?(renew|pay|matic|debit)|automati|automaty|自动/, fields: ['autoRenew'] },
  { pattern: /\bfinal\b|pay ?off/, fields: ['finalPaymentDate'] },
  {
    pattern: /\b(last|previous|latest|posledni|letzte[rs]?|zuletzt|dernier|ultim[oa]|ostatnia)\b|上次|पिछल/,
    fields: ['previousDate'],
  },
  {
    pattern:
      matchWords(String.raw`start, since, valid from, gultig (ab|von), \bfirst\b, sign(ed)? ?up, joined, subscribed, subscription date,
      purchase[d ]?(date|on|$), issued?\b, zacatek, zahajeni, \bod\b, \bseit\b, abgeschlossen, abschluss, beginn, \berste, debut, depuis, inicio,
      desde, poczat, rozpocz, 开始, 起始, शुरू`),
    fields: ['startDate'],
  },
  { pattern: /expir|valid|platnost|ablauf|gultig|caduc|wazn|有效期|समाप्ति/, fields: ['nextDate', 'termEndDate'] },
  {
    pattern: /\bends?\b|until|konec|\b(vertrags|laufzeit|abo)?ende\b|kundbar|\bbis\b|\bfin\b|hasta|koniec|结束/,
    fields: ['termEndDate'],
  },
  // A contract's length reads like a cycle.
  {
    pattern:
      /commitment|(contract|minimum|min) (length|term|period)|zavazek|laufzeit|engagement|permanencia|zobowiaz|合约期/,
    fields: [],
  },
  { pattern: /currenc|\bmena\b|wahrung|devise|moneda|waluta|币|मुद्रा/, fields: ['currency'] },
  // A price without tax yields to one with it.
  { pattern: /\b(net|netto|excl?|ht|bez dph|sin iva)\b/, fields: ['amount'], isGeneric: true },
  {
    pattern:
      matchWords(String.raw`amount, \bamt\b, \b(gross|brutto|ttc)\b, price, cost, \bfees?\b, premium, castka, \bcena\b, betrag, preis,
      kosten, beitrag, gebuhr, montant, prix, cout, tarif, importe, precio, cuota, monto, kwota, koszt, oplata, 金额, 价,
      费用, राशि, कीमत, (month|year|annual|week)\w* (bill|subscription|expense)s?$`),
    fields: ['amount'],
  },
  { pattern: /\bmethod|paid (with|via|from)|zpusob|zahlungsart|moyen|metod|方式/, fields: ['paymentMethod', 'cycle'] },
  // "Recurring day" holds a day of the month, and "Recurs every (days)" a count.
  { pattern: /^(?=.*\bday\b).*(recur|repeat|cycle|schedul)/, fields: ['nextDate', 'billingDay'] },
  {
    pattern:
      matchWords(String.raw`cycle, frequen, \bfreq\b, interval, period, recurr, repeat, cadence, schedule, often, (days|weeks|months) between,
      \b(every|unit|term)\b, cykl, frekven, zyklus, turnus, rhythmus, zahlweise, zahlungsweise, haufigkeit, einheit,
      ciclo, frecuen, czestotl, okres, 周期, 频率`),
    fields: ['cycle', 'cycleCount'],
  },
  {
    pattern: matchWords(String.raw`next, \bdue\b, renew, (bill|billing|payment|charge|pay|debit) (date|day), dalsi,
      pristi, splatn, nachste, fallig, abbuch, prochain, echeance, proxim, \bvenc, nastepn, termin, 下次, 到期, अगल, देय`),
    fields: ['nextDate', 'billingDay', 'amount', 'cycle'],
  },
  {
    pattern: /date|\b(day|when|on|den|kdy|tag|wann|jour|quand|dia|cuando|data|dzien|kiedy)\b|datum|fecha|日|तारीख|तिथि/,
    fields: ['nextDate', 'billingDay'],
    isGeneric: true,
  },
  { pattern: MONTH_HEADER_PATTERN, fields: ['amount', 'billingMonths'] },
  { pattern: /categor|kategor|\b(group|tags?)\b|分类|类别/, fields: ['category'] },
  { pattern: /\b(account|card|bank|ucet|konto|compte|cuenta)\b/, fields: ['paymentMethod'], isGeneric: true },
  {
    pattern: matchWords(String.raw`holder, \b(owner|person|who|whose|user|customer|member)\b, username, drzitel, osoba,
      inhaber, personne, titula, persona, posiadacz, wlasciciel, 持有人, 姓名`),
    fields: ['holderName'],
    isGeneric: true,
  },
  { pattern: /\bplates?\b|\bspz\b|kennzeichen|immatricul|matricula|rejestracyjny|车牌/, fields: ['vehiclePlate'] },
  { pattern: /\be ?mail\b|courriel|correo|邮箱|ईमेल/, fields: ['providerEmail'] },
  { pattern: /\b(url|link|web|www)\b|website|webseite|homepage|strona|网站|网址|वेबसाइट/, fields: ['providerWebsite'] },
  { pattern: /phone|telefon|hotline|电话|फ़ोन/, fields: ['providerPhone'] },
  { pattern: /address|adres|anschrift|direccion|地址|पता/, fields: ['providerAddress'] },
  { pattern: /status|statut/, fields: ['status', 'active'], isGeneric: true },
  { pattern: /active|enabled|aktiv/, fields: ['active'], isGeneric: true },
  { pattern: /\b(type|typ|kind)\b/, fields: ['cycle', 'kind'], isGeneric: true },
  {
    pattern: matchWords(String.raw`provider, vendor, company, payee, merchant, supplier, biller, creditor, platform,
      poskytovatel, dodavatel, anbieter, firma, empfanger, fournisseur, proveedor, dostawca, 服务商, 提供商, प्रदाता`),
    fields: ['name', 'providerName'],
    isGeneric: true,
  },
  { pattern: /notes?\b|comment|remark|memo|poznamk|bemerk|notiz/, fields: ['notes'] },
  {
    pattern: matchWords(String.raw`name\b, title, service, subscription, \b(bills?|expenses?|item|what|app|abo|was)\b,
      product, do[ck]ument, nazev, vydaj, bezeichnung, ausgabe, posten, position, \bposte\b, depense, wydat, rachunek, \bnom\b, nombre, gasto, nazwa, 名称, नाम`),
    fields: ['name'],
  },
  {
    pattern: /\bdesc|details|label|popis|beschreibung|\bopis\b|描述|विवरण/,
    fields: ['name', 'notes'],
    isGeneric: true,
  },
  {
    pattern:
      /\b(payment|billing|billed|charge|rate|value|sum|total|much|plan|platba|kolik|zahlung|summe|wieviel|wert|combien|pago|valor|ile)\b|budget|planned|actual|estimate|average|typical/,
    fields: ['amount', 'cycle'],
    isGeneric: true,
  },
];

/** Words that give the cycle of a column of amounts. */
export const AMOUNT_CYCLE_PATTERNS: [CycleAmountField, RegExp][] = [
  ['quarterlyAmount', /quarter|ctvrtlet|viertelj|quartal|trimest|kwartal|季/],
  ['monthlyAmount', /month|\b(mo|mtl|pcm|mois|mes)\b|mesic|monat|mensu|miesi|月|मासिक/],
  ['yearlyAmount', /year|annu|\b(yr|p a|rok|an|ano)\b|rocn|jahr|anual|roczn|年|वार्षिक|सालाना/],
  ['weeklyAmount', /week|tyden|tydn|woche|semaine|hebdo|seman|tygod|周|साप्ताहिक/],
];

/** Cycles that contain one of the words above and mean another. */
export const OTHER_CYCLE_PATTERN = /\b(bi|semi|half) ?(week|month|annu|year)|halb|polol|pulroc|polrocz|半|\b\d\d? /;
