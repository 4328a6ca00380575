import { normalizeSearchText } from '@/domain/text';

/** January first. Czech and Polish dates use the genitive. */
const NAMES_BY_MONTH = [
  'january jan leden ledna led januar jänner jän janvier janv enero ene styczeń stycznia sty जनवरी',
  'february feb únor února úno februar février févr fév febrero luty lutego lut फ़रवरी फरवरी',
  'march mar březen března bře märz maerz mrz mars marzo marzec marca मार्च',
  'april apr duben dubna dub avril avr abril abr kwiecień kwietnia kwi अप्रैल',
  'may květen května kvě mai mayo maj maja मई',
  'june jun červen června čvn juni juin junio czerwiec czerwca cze जून',
  'july jul červenec července čvc juli juillet juil julio lipiec lipca lip जुलाई',
  'august aug srpen srpna srp août aoû agosto ago sierpień sierpnia sie अगस्त',
  'september sep sept září zář septembre septiembre setiembre wrzesień września wrz सितंबर सितम्बर',
  'october oct říjen října říj oktober okt octobre octubre październik października paź अक्टूबर अक्तूबर',
  'november nov listopad listopadu novembre noviembre listopada lis नवंबर नवम्बर',
  'december dec prosinec prosince pro dezember dez décembre diciembre dic grudzień grudnia gru दिसंबर दिसम्बर',
];

/** Keys are in the form of `normalizeSearchText`; values are 1 to 12. */
export const MONTH_BY_NAME = new Map(
  NAMES_BY_MONTH.flatMap((names, index) =>
    normalizeSearchText(names)
      .split(' ')
      .map((name) => [name, index + 1] as const),
  ),
);
