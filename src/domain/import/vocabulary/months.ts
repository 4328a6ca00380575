import { createTermLookup } from './termLookup';

/** Gives the month as two digits. Czech and Polish dates use the genitive. */
export const findMonth = createTermLookup<string>({
  '01': 'january, jan, leden, ledna, januar, jänner, janvier, janv, enero, ene, styczeń, stycznia, sty, जनवरी',
  '02': 'february, feb, únor, února, februar, février, févr, febrero, luty, lutego, lut, फ़रवरी, फरवरी',
  '03': 'march, mar, březen, března, märz, mrz, mars, marzo, marzec, marca, मार्च',
  '04': 'april, apr, duben, dubna, avril, avr, abril, abr, kwiecień, kwietnia, kwi, अप्रैल',
  '05': 'may, květen, května, mai, mayo, maj, maja, मई',
  '06': 'june, jun, červen, června, juni, juin, junio, czerwiec, czerwca, cze, जून',
  '07': 'july, jul, červenec, července, juli, juillet, juil, julio, lipiec, lipca, lip, जुलाई',
  '08': 'august, aug, srpen, srpna, août, agosto, ago, sierpień, sierpnia, sie, अगस्त',
  '09': 'september, sep, sept, září, septembre, septiembre, wrzesień, września, wrz, सितंबर, सितम्बर',
  '10': 'october, oct, říjen, října, oktober, okt, octobre, octubre, październik, października, paź, अक्टूबर, अक्तूबर',
  '11': 'november, nov, listopad, listopadu, novembre, noviembre, listopada, lis, नवंबर, नवम्बर',
  '12': 'december, dec, prosinec, prosince, dezember, dez, décembre, diciembre, dic, grudzień, grudnia, gru, दिसंबर',
});
