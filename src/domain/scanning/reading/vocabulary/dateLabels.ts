import type { LabelTerms } from '../labels';

/**
 * `maturity` is a due date on a bill and an expiry elsewhere. `period` applies only to a range. `past` names a day that
 * cannot be in the future. `unrelated` only keeps its date from the other labels.
 */
export type DateRole = 'expiry' | 'due' | 'maturity' | 'period' | 'start' | 'issue' | 'past' | 'unrelated';

/** A few words between the two parts of a label: "valid in all states until", "runs for 24 months until". */
const WORDS = String.raw`(?:[^\d\n.:]|(?<= )\d\d?(?=(?:er|st|nd|rd|th)? [a-z])){0,40}?(?<![a-z])`;

export const DATE_LABEL_TERMS: Record<DateRole, LabelTerms> = {
  expiry: {
    english: `(?<![a-z] )4 b, 4 b(?=[.] ?[0-9]), (?:4 b )?exp, exp[.]? dt, expires?, expired, expiring, expiry, expiration, date of exp(?:iry|iration)?, doe,
      validity, valid(?=[ :]*[0-9]), thru, (?:val(?:id|idity|[.])|good|covered|cover|insured|effective|warranty|guaranteed?|runs|in force|taxed)${WORDS}(?:until|till|to|thru|through|up to),
      (?<=^|\n|/ ?)until, not valid after, use by, enter before, (?:fitness|tax|permit) up to, (?:end|finish) date, ends, (?:contract|term|cover|policy|warranty|lease) end, end of (?:contract|term|cover|warranty),
      renewal date, renewal due, renew (?:by|before), next (?:inspection|test|mot|service)(?: date)?(?: is)?(?: due)?(?: before)?,
      (?:mot|inspection|service|tax) due`,
    translations: `platnost, (?:plat(?:nost|nosti|í|n[ýáé])|záruka|sjednán[ao]?|pojištění|určitou)${WORDS}do, konec platnosti, datum konce platnosti,
      konec (?:pojištění|smlouvy|závazku), (?:datum )?expirace, datum ukončení, vyprší, příští (?:technická |pravidelná )?(?:prohlídka|kontrola|stk)(?: do)?,
      příští (?:pravidelné )?(?:technické )?(?:prohlídky|kontroly)(?: do)?, stk do,
      (?:gue?lt(?:ig|igkeit|[.])|befristet|garantie|läuft|laufzeit|versichert|gilt|mindest(?:vertrags)?laufzeit|vertragslaufzeit)${WORDS}bis, gültigkeit, ablauf(?:datum)?,
      (?:vertrags|laufzeit|versicherungs|garantie)(?:ende|ablauf), ende der (?:mindest)?(?:vertrags)?laufzeit, endet, läuft (?:ab )?am, verfällt,
      nächste[nr]? (?:hu(?:-termin)?|hauptuntersuchung|untersuchung|prüfung|inspektion)(?:(?: ist)? fällig)?(?: im| bis)?, hu(?: fällig| bis|(?= ?:)),
      expire le, valable du${WORDS}au, date d['’ ]expir(?:ation)?, (?:val(?:able|ide|idité)|garantie?|engagée?|engagement)${WORDS}jusqu['’ ](?:au|en|à), (?:date de )?fin de (?:validité|contrat|garantie),
      fin d['’ ]engagement, (?:date )?limite de validité, validité, date de fin, prend fin, prochaine? (?:contrôle|visite)(?: technique)?(?: avant)?, visite avant,
      (?:válid[oa]|validez|vigente|vigencia|garantía|permanencia)${WORDS}hasta, caducidad, caduca, validez, vigencia, expira, expiración,
      fin de (?:validez|contrato|vigencia|permanencia), fecha de fin(?:alización)?, próxima (?:inspección|itv|revisión)(?: antes del?| hasta)?,
      (?:ważn[yae]|ważnoś(?:ć|ci)|obowiązuje|gwarancja|określony)${WORDS}do, (?:data|termin) (?:ważności|wygaśnięcia), wygasa, (?:koniec|data zakończenia) umowy,
      następn(?:e|ego|y termin) badani[ea](?: techniczne(?:go)?)?(?: do)?,
      有效期(?:限|至|到|止)?, 有效日期, 截止日期, 失效日期, 届满日期, 到期时间, 保修期?至, 合同到期日, 下次检验日期,
      वैधता(?: तिथि)?, समाप्ति(?: की)?(?: तिथि| तारीख)?, मान्यता`,
  },
  due: {
    english: `due, due (?:date|till|until), payment due, pay(?:able)?(?: [^ ]*[0-9][^ ]*)?(?: on or)? (?:by|before), (?:payment|debit|collection) date, next (?:payment|billing|charge)(?: date)?,
      we(?:['’]ll| will) (?:take|collect)${WORDS}on(?: or (?:just |shortly )?(?:after|around|about))?, (?:will be|to be) (?:collected|debited|charged|taken|paid)(?:${WORDS}(?:on|by))?(?: or (?:just |shortly )?(?:after|around|about))?, auto pay (?:date|(?:is )?scheduled (?:for|on)), renews, last date (?:of|for) payment`,
    translations: `splatnosti?, splatn[éáý](?: do)?, (?:uhraďte|zaplaťte)${WORDS}do,
      fällig(?:keit(?:sdatum|stag|stermin)?)?(?: bis)?, (?:zahlbar|überweisen|zahlen|zahlung)${WORDS}(?:bis|spätestens), zahlungs(?:ziel|termin), abbuchung(?:sdatum| erfolgt)?, (?:buchen|ziehen)${WORDS}am,
      date limite de (?:paiement|règlement), (?:payer|régler|payable)${WORDS}avant, avant(?<=(?:payer|régler)[^\n]*\n?avant), exigible, au plus tard, (?:date de )?prélèvement, prélevée?(?: à partir)?,
      fecha (?:límite |prevista )?de (?:pago|cargo|cobro), (?:límite|último día) de pago, pagar antes del?, (?:se cargará|será cargad[ao])${WORDS}(?:el|del),
      termin (?:płatności|zapłaty), płatn[ey] do, (?:zapłać|zapłacić)${WORDS}do,
      (?:缴费|付款|还款|支付)(?:截止|到期)(?:日期?|时间)?, 最[后迟晚](?:缴费|付款|还款)日期?, 到期还款日, 缴费期限, 扣款日期,
      देय (?:तिथि|दिनांक), नियत तिथि, (?:भुगतान की )?अंतिम तिथि`,
  },
  maturity: {
    english: 'maturity',
    translations: `(?:date d['’ ])?échéance, vencimiento, vence, 到期日期?`,
  },
  period: {
    english: `(?:policy|insurance|cover|coverage|contract|warranty|membership|lease|valid(?:ity)?) (?:period|term), valid, coverage, period of (?:insurance|cover|validity), term`,
    translations: `pojistná doba, pojistné období, doba (?:platnosti|pojištění|trvání), gue?ltig, versicherungs(?:dauer|zeitraum|periode|schutz),
      (?:vertrags)?laufzeit, gültigkeits(?:dauer|zeitraum), valable, période (?:de validité|d['’ ]assurance|de garantie), válid[oa],
      período de (?:cobertura|validez|vigencia), okres (?:ubezpieczenia|ważności|ochrony|umowy), ważn[yae], 保险期[间限], 合同期限, 租赁期限, बीमा अवधि, पॉलिसी अवधि`,
  },
  start: {
    english: `(?<=/ ?)from, valid (?:from|since|as of|after), validity (?:from|starts?), effective(?: date| from)?, start(?:s|ing)?(?: date)?, commencement`,
    translations: `plat(?:nost|í|n[ýáé]) od, počátek(?: pojištění| platnosti)?, začátek, gue?ltig (?:ab|vom|von|seit), (?:vertrags|versicherungs|miet)?beginn,
      valable (?:du|à partir), (?:date de )?début(?: de validité)?, date d['’ ]effet, válid[oa] desde, (?:vigencia|validez) desde, fecha de (?:inicio|efecto|alta),
      ważn[yae] od, początek(?: umowy)?, data rozpoczęcia, 有效起始日期, 生效日期, 起始日期, 有效期自, प्रारंभ तिथि`,
  },
  issue: {
    english: `(?:invoice|bill|billing|statement|receipt) date, date of invoice, (?<=^|\n)date(?= ?:)`,
    translations: `datum vystavení, rechnungsdatum, (?<=^|\n)(?:datum|fecha|data)(?= ?:), date de (?:la )?factur(?:e|ation), facture[^\n]{0,40} du, fecha de (?:la )?factura, data wystawienia,
      账单日期?, 开票日期, बिल (?:तिथि|दिनांक)`,
  },
  past: {
    english: `4 a, (?:4 a )?iss, issued?, issuance, doi, dob, birth, born, printed, signed, sent, (?:member )?since, date of (?:test|inspection|purchase|registration),
      (?:test|inspection|purchase|registration|order) date, tested, purchased, paid`,
    translations: `narození, vydání, vydán[ao]?, datum (?:prohlídky|kontroly), duzp, zdanitelného plnění, geburts(?:datum|tag), geboren, ausgestellt, ausstellungs(?:datum|tag),
      (?:prüf|kauf|liefer|leistungs)datum, erstzulassung, naissance, née? le, délivrance, délivrée?, date du contrôle, nacimiento, expedición, emisión,
      fecha de (?:la )?inspección, urodzenia, wydania, data (?:badania|sprzedaży), 出生(?:日期)?, 签发日期, 发证日期, 初次领证日期, 注册日期, जन्म(?: तिथि)?, जारी(?: करने की तिथि)?`,
  },
  unrelated: {
    english: `(?:billing|bill|service|statement|usage|invoice) period, (?:offer|quote|quotation|voucher|coupon|discount|prices?|promotion)${WORDS}(?:until|till|expires|ends|through),
      (?:previous|old|last)${WORDS}(?:expir(?:y|ed|ation)|due)(?: date)?, earliest, under [12][0-9] until, (?:batch|lot|vaccine) exp(?:iry|iration|ires)?(?: date)?`,
    translations: `(?:zúčtovací|fakturační) období, za období, (?:nabídka|akce|sleva)${WORDS}do, (?:abrechnungs|leistungs|verbrauchs)zeitraum, (?:angebot|gutschein|aktion|rabatt)${WORDS}bis,
      période (?:de facturation|facturée), (?:offre|remise)${WORDS}jusqu['’ ]au, período (?:de facturación|facturado), (?:oferta|promoción|descuento|promocja|rabat)${WORDS}(?:hasta|do),
      okres rozliczeniowy, za okres, 计费周期, 账单周期, 账期, बिल अवधि`,
  },
};

/** Directly before an expiry label on a visa or permit, these make the date the passport's. */
export const PASSPORT_TERMS = `passport, pasu?, (?:reise)?pass, passeport, pasaporte, paszportu?, 护照, पासपोर्ट`;

/** Earlier on the line of an expiry label on a bill, these make the date a payment card's. */
export const PAYMENT_CARD_TERMS = `card, visa, mastercard, amex, kart[aouy]+, (?:kredit)?karte, carte, tarjeta, 卡, कार्ड`;

export const UNTIL_TERMS = `until, till, do, bis(?: zum)?, jusqu['’ ]au, hasta(?: el)?, 至`;

export const RANGE_CONNECTOR_TERMS = `to, until, till, through, thru, up to, do, až, bis, au, jusqu['’ ]au, al?, hasta, 至, 到, से`;

/** Between an expiry label and a date, these make the date a start or another event. */
export const START_TERMS = `from, since, after, reminder, notice, od, ab, seit, vom, nach, depuis, partir, après, desde, 自, 从`;

export const UNLIMITED_TERMS = `never, none, n/a, indefinite(?:ly)?, unlimited, lifetime, permanente?, revoked, further notice, neomezen[áaěo], bez omezení,
  unbefristet, unbegrenzt, illimitée?, indefinid[oa], bezterminow[oya], 长期, 永久, आजीवन`;

/** Marks of countries that write the day first. */
export const DAY_FIRST_TERMS = `dd[/.-]mm, £, gbp, ₹, inr, rs, dvla, dvsa, mot, nhs, united kingdom, uk, driving licence, india, indian, government of, gstin,
  ireland, australia, new zealand, european, schengen, global health insurance, ghic,
  fue?hrerschein, permis de conduire, permiso de conducción, řidičský průkaz, prawo jazdy, visum, vízum, visado, wiza,
  personalausweis, aufenthaltstitel, titre de séjour, občanský průkaz, dowód osobisty, karta pobytu, validity [(](?:nt|tr)[)], [अ-ह]`;

export const MONTH_FIRST_TERMS = 'mm[/.-]dd';
