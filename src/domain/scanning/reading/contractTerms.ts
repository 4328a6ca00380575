import { MONTHS_PER_YEAR } from '@/domain/dates';
import type { NoticePeriodUnit } from '@/domain/item';
import { MAX_NOTICE_PERIOD_COUNT } from '@/domain/limits';

import { compileTerms } from './termPattern';
import type { NoticePeriod } from './types';

const NUMBER_WORD = '(?:(?:reference )?number|no|nr|id|ref(?:erence)?|#)';
/** An account number beside one of these is the payee's bank account. */
const BANK_CODE = '(?:sort code|ifsc|routing|bsb|iban|swift)';
/** Reaches into one adjacent line. */
const NEARBY_TEXT = String.raw`[^\n]*(?:\n[^\n]*)?`;

/** Best first: a provider asks for the customer number before the contract's. */
const NUMBER_LABELS = [
  `(?:customer|client|consumer|subscriber|member(?:ship)?) ${NUMBER_WORD}, (?<!bank )account ${NUMBER_WORD}(?!${NEARBY_TEXT}${BANK_CODE})(?<!${BANK_CODE}${NEARBY_TEXT}),
  zákaznické číslo, číslo zákazníka, (?:kunden|mitglieds|beitrags)-?(?:nummer|nr|konto), kd[.-]*nr, (?:numéro|n[°o]|référence|réf[.]?|identifiant) (?:de |d['’ ])?(?:client|abonné|sociétaire|adhérent),
  (?:número|n[.]?[°o]|código) (?:de )?(?:cliente|socio), (?:numer|nr) (?:konta )?(?:klienta|abonenta), 客户(?:编号|号码?), 用户(?:编号|号), 户号, (?:ग्राहक|उपभोक्ता|खाता) (?:संख्या|क्रमांक)`,
  `(?:contract|policy|agreement) ${NUMBER_WORD}, číslo (?:pojistné )?smlouvy, smlouva (?:č|číslo), (?:vertrags|versicherungs(?:schein)?|policen)-?(?:nummer|nr|konto),
  (?:numéro|n[°o]|référence) (?:de |du )?(?:contrat|police), (?:contrat|police|contrato|póliza) n[.]?[°o], (?:número|n[.]?[°o]|referencia) (?:del? )?(?:contrato|póliza), (?:numer|nr) (?:umowy|polisy), (?:umowa|polisa) nr,
  合同(?:编号|号), 保单号码?, पॉलिसी (?:संख्या|क्रमांक)`,
];
/** One word with a digit, or groups of digits. It must end its line or precede a word, so that no part is proposed. */
const IDENTIFIER = String.raw`(\d{1,5}(?: \d{2,8}){1,4}|(?=[a-z./-]*\d)[a-z\d][a-z\d./-]{2,28}[a-z\d])(?![a-z\d./-]*\d| \d{2,}\b(?![./-]))`;
const NUMBER_PATTERNS = NUMBER_LABELS.map(
  (terms) => new RegExp(String.raw`${compileTerms(terms).source}[ .:#]*\n?${IDENTIFIER}`),
);
const DATE_SHAPE_PATTERN = /^\d\d?[./-]\d\d?[./-](?:\d\d|\d{4})$/;

const UNIT_TERMS: Record<NoticePeriodUnit | 'year', string> = {
  day: 'days?, dn[ůíy], tagen?, jours?, días?, 天, 日, दिन',
  week: 'weeks?, týdn[ůy], wochen?, semaines?, semanas?, tygodnie?, 周, सप्ताह',
  month: 'months?, měsíc[eů]?, monat(?:en?)?, mois, mes(?:es)?, miesi(?:ąc[ea]?|ęcy), 个月, महीने, माह',
  year: 'years?, roky?, let, jahr(?:en?)?, ans?, años?, lata?, 年, वर्ष',
};
/** The words for 1, 2 and 3. Larger counts are written in digits. */
const COUNT_TERMS = [
  'one, jeden, ein(?:e[mnrs]?)?, une?, 一, एक',
  'two, dva, zwei, deux, dos, dwa, 两, दो',
  'three, tři, drei, trois, tres, trzy, 三, तीन',
];
const COUNT_PATTERNS = COUNT_TERMS.map((terms) => compileTerms(terms));
const UNIT_PATTERNS = Object.entries(UNIT_TERMS).map(([unit, terms]) => ({
  unit: unit as keyof typeof UNIT_TERMS,
  pattern: compileTerms(terms),
}));
const COUNT = String.raw`(?<!\d)[1-9]\d{0,2}|${compileTerms(COUNT_TERMS.join(', ')).source}`;
const DURATION = `(${COUNT})[)]?[ -]?(${compileTerms(Object.values(UNIT_TERMS).join(', ')).source})`;

function compileDurationPattern(labelTerms: string): RegExp {
  return new RegExp(String.raw`${compileTerms(labelTerms).source}[^\d\n.]{0,20}?\n?${DURATION}`);
}

const TERM_PATTERNS = [
  compileDurationPattern(
    `(?:minimum|contract|initial|fixed) (?:term|period|length), doba (?:trvání|závazku), závazek, (?:mindest|erst)?(?:vertrags)?laufzeit, engagement, durée du contrat,
    permanencia, duración del contrato, okres (?:umowy|zobowiązania), czas (?:trwania umowy|określony), 合[同约]期限?, 有效期限, अनुबंध अवधि`,
  ),
];
const NOTICE_PATTERNS = [
  compileDurationPattern(
    `notice period, výpovědní (?:lhůt|dob)(?:a|ou), kündigungsfrist, frist(?=[^.]{0,60}künd), préavis, preaviso, okres(?:em|u)? wypowiedzenia, 通知期, 提前(?=.{2,12}通知), नोटिस अवधि`,
  ),
  new RegExp(
    `${DURATION}['’s ]*${compileTerms('(?:prior |advance )?(?:written )?notice, de (?:preaviso|antelación)').source}`,
  ),
];
const PAYMENT_TERM_PATTERN = compileDurationPattern(
  `payment terms?, (?:due|payable|pay) (?:with)?in, splatnost, zahlbar (?:innerhalb|binnen), zahlungsziel, (?:payable|paiement) (?:sous|à), plazo de pago, termin płatności`,
);
const NET_TERM_PATTERN = /\bterms?:? net ?(\d\d?)\b/;

function readDuration(text: string, patterns: RegExp[]): NoticePeriod | undefined {
  const [, countText = '', unitText = ''] = patterns.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  const count = Number(countText) || COUNT_PATTERNS.findIndex((pattern) => pattern.test(countText)) + 1;
  const unit = UNIT_PATTERNS.find(({ pattern }) => pattern.test(unitText))?.unit;
  if (unit === 'year') return { count: count * MONTHS_PER_YEAR, unit: 'month' };
  return unit && { count, unit };
}

export function readContractNumber(text: string): string | undefined {
  return NUMBER_PATTERNS.map((pattern) => pattern.exec(text)?.[1]?.toUpperCase()).find(
    (number) => number !== undefined && !DATE_SHAPE_PATTERN.test(number),
  );
}

export function readTermMonthCount(text: string): number | undefined {
  const duration = readDuration(text, TERM_PATTERNS);
  return duration?.unit === 'month' ? duration.count : undefined;
}

export function readNoticePeriod(text: string): NoticePeriod | undefined {
  const duration = readDuration(text, NOTICE_PATTERNS);
  return duration && duration.count <= MAX_NOTICE_PERIOD_COUNT ? duration : undefined;
}

/** Reads "payable within 14 days" and "Terms: Net 30". A cash discount has a term of its own, so it gives none. */
export function readPaymentDayCount(text: string): number | undefined {
  if (/skonto|escompte/.test(text)) return undefined;
  const duration = readDuration(text, [PAYMENT_TERM_PATTERN]);
  return duration?.unit === 'day' ? duration.count : Number(NET_TERM_PATTERN.exec(text)?.[1]) || undefined;
}
