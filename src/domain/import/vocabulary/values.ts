import type { Category, ItemKind } from '@/domain/item';

import { createTermLookup } from './termLookup';

// Each list runs English, Czech, German, French, Spanish, Polish, Chinese, Hindi.

export const findCategory = createTermLookup<Category>({
  streaming: `streaming, entertainment, video, tv, television, streamování, zábava, televize, unterhaltung, fernsehen,
    divertissement, entretenimiento, rozrywka, telewizja, 流媒体, 影音会员, 视频, 娱乐, स्ट्रीमिंग, मनोरंजन`,
  music: `music, hudba, musik, musique, música, muzyka, 音乐, संगीत`,
  news: `news, news & magazines, newspaper, magazine, magazines, noviny, zprávy, časopis, zeitung, zeitschrift,
    nachrichten, presse, journal, noticias, prensa, prasa, wiadomości, 新闻, 报刊, समाचार, अख़बार`,
  gaming: `gaming, games, hry, spiele, jeux, jeux vidéo, juegos, videojuegos, gry, 游戏, गेमिंग`,
  health: `health, healthcare, medical, health & wellbeing, zdraví, gesundheit, santé, salud, zdrowie, 健康, 医疗, स्वास्थ्य`,
  education: `education, childcare, childcare and education, nursery, daycare, school, tuition, vzdělávání, školka,
    škola, školné, bildung, kita, kindergarten, schule, éducation, crèche, école, educación, guardería, colegio,
    edukacja, przedszkole, szkoła, 教育, 学费, शिक्षा`,
  transport: `transport, transportation, transit, parking, doprava, verkehr, mobilität, transports, transporte,
    komunikacja, 交通, परिवहन`,
  taxes: `tax, taxes, taxes and fees, daň, daně, daně a poplatky, steuer, steuern, steuern und gebühren, impôt, impôts,
    impuesto, impuestos, podatek, podatki, 税, 税费, टैक्स`,
  membership: `membership, memberships, club, členství, mitgliedschaft, mitgliedschaften, verein, adhésion, adhésions,
    membresía, membresías, członkostwo, członkostwa, 会员, 会费, सदस्यता`,
  donation: `donation, donations, charity, charity & donations, dar, dary, spende, spenden, don, dons, donación,
    donaciones, darowizna, darowizny, 捐款, 捐赠, दान`,
  software: `software, saas, cloud, cloud services, cloud storage, hosting, productivity, technology, logiciel, logiciels, oprogramowanie, 软件, सॉफ़्टवेयर`,
  phone: `phone, mobile, telefon, mobil, handy, mobilfunk, téléphone, teléfono, móvil, 手机, 电话, 话费, फ़ोन, मोबाइल`,
  internet: `internet, broadband, 宽带, 网络, इंटरनेट`,
  utilities: `utilities, utility, energy, electric, heating, heizung, topení, electricity, gas, water, energie, energie a voda, elektřina, plyn, voda, nebenkosten,
    strom, wasser, charges, énergie et eau, électricité, gaz, eau, suministros, luz, agua, media, prąd, woda, 水电燃气,
    水电费, बिजली-पानी`,
  rent: `rent, housing, nájem, nájemné, miete, loyer, alquiler, czynsz, 房租, किराया`,
  insurance: `insurance, pojištění, versicherung, versicherungen, assurance, assurances, seguro, seguros,
    ubezpieczenie, ubezpieczenia, 保险, बीमा`,
  loan: `loan, mortgage, půjčka, úvěr, hypotéka, kredit, darlehen, prêt, crédit, préstamo, hipoteca,
    kredyt, pożyczka, 贷款, लोन, ऋण`,
  gym: `gym, fitness, posilovna, fitnessstudio, salle de sport, gimnasio, siłownia, 健身, 健身房, जिम`,
  vehicle_inspection: `vehicle inspection, technical inspection, car inspection, mot, stk, technická kontrola, tüv,
    hauptuntersuchung, contrôle technique, itv, przegląd techniczny, badanie techniczne, 年检, 车辆年检, वाहन जाँच,
    वाहन फ़िटनेस जाँच`,
  vehicle_insurance: `vehicle insurance, car insurance, povinné ručení, pojištění vozidla, kfz-versicherung,
    autoversicherung, assurance auto, seguro del coche, seguro de coche, seguro del vehículo, ubezpieczenie pojazdu,
    ubezpieczenie oc, 车险, 车辆保险, वाहन बीमा`,
  vignette: `vignette, dálniční známka, viñeta, viñeta de peaje, winieta, 高速通行证, 高速通行票, टोल पास`,
  leasing: `leasing, lease, renting, 车辆租赁, लीज़`,
  vehicle_service: `vehicle service, car service, servis vozidla, kfz-wartung, entretien auto, revisión del coche,
    serwis pojazdu, 车辆保养, वाहन सर्विस`,
  vehicle_tax: `vehicle tax, car tax, road tax, silniční daň, kfz-steuer, taxe auto, impuesto de circulación,
    podatek od pojazdu, 车船税, वाहन कर`,
  visa: `visa, visa or permit, residence permit, vízum, visum, aufenthaltstitel, titre de séjour, visado, wiza, 签证, वीज़ा`,
  certificate: `certificate, birth certificate, rodný list, certifikát, urkunde, geburtsurkunde, certificat, certificado,
    certyfikat, akt urodzenia, 证书, प्रमाणपत्र`,
  payment_card: `payment card, bank card, credit card, debit card, platební karta, zahlungskarte, bankkarte, carte bancaire,
    tarjeta bancaria, karta płatnicza, 银行卡, भुगतान कार्ड`,
  warranty: `warranty, guarantee, záruka, garantie, garantía, gwarancja, 保修, वारंटी`,
  id_card: `id card, identity card, občanský průkaz, občanka, personalausweis, carte d'identité, dni,
    documento de identidad, dowód osobisty, 身份证, पहचान पत्र`,
  driving_licence: `driving licence, driving license, driver's license, řidičský průkaz, řidičák, führerschein,
    permis de conduire, permiso de conducir, carné de conducir, prawo jazdy, 驾照, 驾驶证, ड्राइविंग लाइसेंस`,
  passport: `passport, pas, cestovní pas, reisepass, passeport, pasaporte, paszport, 护照, पासपोर्ट`,
  vehicle_registration: `vehicle registration, technický průkaz, fahrzeugschein, zulassungsbescheinigung,
    carte grise, permiso de circulación, dowód rejestracyjny, 行驶证, वाहन पंजीकरण, वाहन पंजीकरण (RC)`,
  health_card: `health card, průkaz pojištěnce, gesundheitskarte, carte vitale, carte d'assurance maladie,
    tarjeta sanitaria, ekuz, karta ubezpieczenia zdrowotnego, 医保卡, हेल्थ कार्ड`,
  vaccination_card: `vaccination card, očkovací průkaz, impfpass, carnet de vaccination, cartilla de vacunación,
    karta szczepień, książeczka szczepień, 疫苗接种证, 预防接种证, टीकाकरण कार्ड`,
  other: `other, no category, ostatní, jiné, sonstiges, autre, otro, otros, inne, 其他, अन्य`,
});

export const findKind = createTermLookup<ItemKind>({
  payment: `payment, subscription, platba, zahlung, paiement, pago, płatność, 付款, भुगतान`,
  vehicle: `vehicle, vozidlo, fahrzeug, véhicule, vehículo, pojazd, 车辆, वाहन`,
  document: `document, doklad, dokument, documento, 证件, दस्तावेज़`,
});

export const findStatus = createTermLookup<'active' | 'overdue' | 'paused' | 'cancelled'>({
  active: `active, enabled, trial, expiring, aktivní, brzy končí, aktiv, bald fällig, actif, expire bientôt, activo,
    activa, por vencer, aktywny, aktywna, aktywne, wkrótce, bliski termin, 有效, 正常, 即将到期, सक्रिय, चालू, जल्द देय`,
  overdue: `overdue, po termínu, überfällig, en retard, vencido, po terminie, 已逾期, तारीख निकल गई`,
  paused: `paused, on hold, pozastaveno, pausiert, en pause, en pausa, pausado, wstrzymane, 已暂停, रुका हुआ`,
  cancelled: `cancelled, canceled, disabled, inactive, ended, ukončeno, zrušeno, neaktivní, gekündigt, beendet, inaktiv,
    résilié, annulé, inactif, cancelado, cancelada, inactivo, zakończone, anulowane, nieaktywny, 已取消, 已停用, रद्द`,
});

export const findAnswer = createTermLookup<'yes' | 'no'>({
  yes: `yes, y, true, 1, x, automatic, ano, pravda, ja, wahr, automatisch, oui, vrai, sí, verdadero, tak, prawda,
    是, हाँ, हां`,
  no: `no, n, false, 0, manual, ne, nepravda, nein, falsch, manuell, non, faux, falso, nie, fałsz, 否, नहीं`,
});

/** Words that stand in a cell in place of an amount, a date or a name. */
export const findKeyword = createTermLookup<'varies' | 'unknown' | 'free' | 'never' | 'lastDay' | 'total' | 'income'>({
  varies: `varies, variable, var, proměnlivá, různé, variabel, variiert, varie, varía, zmienna, 不定, बदलता है`,
  unknown: `unknown, tbd, tba, tbc, neznámé, unbekannt, inconnu, desconocido, nieznane, 未知, अज्ञात`,
  free: `free, zdarma, kostenlos, gratis, gratuit, bezpłatnie, 免费, मुफ़्त`,
  never: `never, no expiry, never expires, lifetime, permanent, unlimited, nikdy, neomezeně, nie, unbefristet, jamais,
    illimité, nunca, indefinido, bezterminowo, 长期, 永久, आजीवन`,
  lastDay: `last, last day, last day of month, last day of the month, end of month, eom, poslední den, konec měsíce,
    monatsende, ultimo, fin du mois, fin de mes, último día, ostatni dzień, koniec miesiąca, 月底, 月末, महीने का अंत`,
  income: `income, salary, wages, paycheck, příjem, mzda, výplata, einnahme, einnahmen, einkommen, gehalt, lohn, revenu,
    salaire, ingreso, ingresos, nómina, sueldo, przychód, pensja, wynagrodzenie, 收入, 工资, आय, वेतन`,
  total: `total, totals, subtotal, sum, left over, remaining, disposable, celkem, součet, mezisoučet, zbývá, summe, gesamt,
    insgesamt, gesamtsumme, zwischensumme, übrig, totaux, sous-total, reste à vivre, suma, restante, razem, łącznie,
    pozostaje, 合计, 总计, 小计, 结余, कुल`,
});

/** Gives the day's number as `getDayOfWeek` counts it. */
export const findWeekday = createTermLookup<`${number}`>({
  0: 'sunday, sundays, neděle, sonntag, dimanche, domingo, niedziela, 周日, 星期日, रविवार',
  1: 'monday, mondays, pondělí, montag, lundi, lunes, poniedziałek, 周一, 星期一, सोमवार',
  2: 'tuesday, tuesdays, úterý, dienstag, mardi, martes, wtorek, 周二, 星期二, मंगलवार',
  3: 'wednesday, wednesdays, středa, mittwoch, mercredi, miércoles, środa, 周三, 星期三, बुधवार',
  4: 'thursday, thursdays, čtvrtek, donnerstag, jeudi, jueves, czwartek, 周四, 星期四, गुरुवार',
  5: 'friday, fridays, pátek, freitag, vendredi, viernes, piątek, 周五, 星期五, शुक्रवार',
  6: 'saturday, saturdays, sobota, samstag, samedi, sábado, 周六, 星期六, शनिवार',
});
