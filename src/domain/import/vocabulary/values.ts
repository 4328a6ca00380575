import type { Category, ItemKind } from '@/domain/item';

import { createTermLookup } from './termLookup';

// Each list runs English, Czech, German, French, Spanish, Polish, Chinese, Hindi.

export const findCategory = createTermLookup<Category>({
  streaming: `streaming, music, streamování, hudba, musik, musique, música, muzyka, 流媒体, 影音会员, 音乐, स्ट्रीमिंग`,
  software: `software, logiciel, logiciels, oprogramowanie, 软件, सॉफ़्टवेयर`,
  phone: `phone, mobile, telefon, mobil, handy, mobilfunk, téléphone, teléfono, móvil, 手机, 电话, 话费, फ़ोन, मोबाइल`,
  internet: `internet, broadband, 宽带, 网络, इंटरनेट`,
  utilities: `utilities, electricity, gas, water, energie, energie a voda, elektřina, plyn, voda, nebenkosten,
    strom, wasser, charges, énergie et eau, électricité, gaz, eau, suministros, luz, agua, media, prąd, woda, 水电燃气,
    水电费, बिजली-पानी`,
  rent: `rent, nájem, nájemné, miete, loyer, alquiler, czynsz, 房租, किराया`,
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

export const findStatus = createTermLookup<'active' | 'cancelled'>({
  active: `active, enabled, trial, expiring, overdue, aktivní, brzy končí, po termínu, aktiv, bald fällig,
    überfällig, actif, expire bientôt, en retard, activo, activa, por vencer, vencido, aktywny, aktywna, aktywne,
    wkrótce, bliski termin, po terminie, 有效, 正常, 即将到期, 已逾期, सक्रिय, चालू, जल्द देय, तारीख निकल गई`,
  cancelled: `cancelled, canceled, disabled, paused, inactive, ended, ukončeno, zrušeno, neaktivní, gekündigt,
    beendet, inaktiv, pausiert, résilié, annulé, inactif, cancelado, cancelada, inactivo, zakończone, anulowane,
    nieaktywny, 已取消, 已停用, रद्द`,
});

export const findAnswer = createTermLookup<'yes' | 'no'>({
  yes: `yes, y, true, 1, x, automatic, ano, pravda, ja, wahr, automatisch, oui, vrai, sí, verdadero, tak, prawda,
    是, हाँ, हां`,
  no: `no, n, false, 0, manual, ne, nepravda, nein, falsch, manuell, non, faux, falso, nie, fałsz, 否, नहीं`,
});
