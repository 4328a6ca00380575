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
  zákaznické číslo, číslo zákazníka, (?:kunden|mitglieds)-?(?:nummer|nr|konto), kd[.-]*nr, (?:numéro|n[°o]|référence|réf[.]?|identifiant) (?:de |d['’ ])?(?:client|abonné|sociétaire|adhérent),
  (?:número|n[.]?[°o]|código) (?:de )?(?:cliente|socio), (?:numer|nr) (?:klienta|abonenta), 客户(?:编号|号码?), 用户(?:编号|号), 户号, (?:ग्राहक|उपभोक्ता|खाता) (?:संख्या|क्रमांक)`,
  `(?:contract|policy|agreement) ${NUMBER_WORD}, číslo (?:pojistné )?smlouvy, (?:vertrags|versicherungs(?:schein)?|policen)-?(?:nummer|nr|konto),
  (?:numéro|n[°o]|référence) (?:de |du )?(?:contrat|police), (?:contrat|police) n[°o], (?:número|n[.]?[°o]|referencia) (?:del? )?(?:contrato|póliza), (?:numer|nr) (?:umowy|polisy), (?:umowa|polisa) nr,
  合同(?:编号|号), 保单号码?, पॉलिसी (?:संख्या|क्रमांक)`,
];
/** One word with a digit, or groups of digits. It must end its line or precede a word, so that no part is proposed. */
const IDENTIFIER = String.raw`(\d{1,5}(?: \d{2,8}){1,4}|(?=[a-z./-]*\d)[a-z\d][a-z\d./-]{2,28}[a-z\d])(?![a-z\d./-]*\d| \d{2,}\b(?![./-]))`;
const NUMBER_PATTERNS = NUMBER_LABELS.map(
  (terms) => new RegExp(String.raw`${compileTerms(terms).source}[ .:#]*\n?${IDENTIFIER}`),
);
const DATE_SHAPE_PATTERN = /^\d\d?[./-]\d\d?[./-](?:\d\d|\d{4})$/;

const UNIT_TERMS: Record<NoticePeriodUnit | 'year', string> = {
  day: 'days?, dn[ůíy], tagen?, jours?, días?, 天, दिन',
  week: 'weeks?, týdn[ůy], wochen?, semaines?, semanas?, tygodnie?, 周, सप्ताह',
  month: 'months?, měsíc[eů]?, monat(?:en?)?, mois, mes(?:es)?, miesi(?:ąc[ea]?|ęcy), 个月, महीने, माह',
  year: 'years?, roky?, let, jahr(?:en?)?, ans?, años?, lata?, 年, वर्ष',
};
const UNIT_PATTERNS = Object.entries(UNIT_TERMS).map(([unit, terms]) => ({
  unit: unit as keyof typeof UNIT_TERMS,
  pattern: new RegExp(`^${compileTerms(terms).source}`),
}));

function compileDurationPattern(labelTerms: string): RegExp {
  return new RegExp(String.raw`${compileTerms(labelTerms).source}[^\d\n.]{0,20}\n?([1-9]\d{0,2})[ -]?(.{1,10})`);
}

const TERM_PATTERN = compileDurationPattern(
  `(?:minimum|contract|initial|fixed) (?:term|period|length), doba (?:trvání|závazku), závazek, (?:mindest)?(?:vertrags)?laufzeit, engagement, durée du contrat,
  permanencia, duración del contrato, okres (?:umowy|zobowiązania), czas (?:trwania umowy|określony), 合[同约]期限?, अनुबंध अवधि`,
);
const NOTICE_PATTERN = compileDurationPattern(
  `notice period, výpovědní (?:lhůta|doba), kündigungsfrist, préavis, preaviso, okres wypowiedzenia, 通知期, नोटिस अवधि`,
);

function readDuration(text: string, pattern: RegExp): NoticePeriod | undefined {
  const [, count, unitText = ''] = pattern.exec(text) ?? [];
  const unit = UNIT_PATTERNS.find((entry) => entry.pattern.test(unitText))?.unit;
  if (unit === 'year') return { count: Number(count) * MONTHS_PER_YEAR, unit: 'month' };
  return unit && { count: Number(count), unit };
}

export function readContractNumber(text: string): string | undefined {
  return NUMBER_PATTERNS.map((pattern) => pattern.exec(text)?.[1]?.toUpperCase()).find(
    (number) => number !== undefined && !DATE_SHAPE_PATTERN.test(number),
  );
}

export function readTermMonthCount(text: string): number | undefined {
  const duration = readDuration(text, TERM_PATTERN);
  return duration?.unit === 'month' ? duration.count : undefined;
}

export function readNoticePeriod(text: string): NoticePeriod | undefined {
  const duration = readDuration(text, NOTICE_PATTERN);
  return duration && duration.count <= MAX_NOTICE_PERIOD_COUNT ? duration : undefined;
}
