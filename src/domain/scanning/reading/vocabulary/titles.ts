import type { Category } from '@/domain/item';

/** The titles that name a paper's category. Each list runs English, Czech, German, French, Spanish, Polish, Chinese, Hindi. */
export const TITLE_TERMS: [Category, string][] = [
  [
    'driving_licence',
    `driv(?:ing|er['’]?s?) licen[cs]e, licence to drive, řidičský průkaz, fue?hrerschein, permis de conduire, (?:permiso|licencia|carné) de conduc(?:ir|ción), prawo jazdy, 驾驶证, ड्राइविंग लाइसेंस, चालक अनुज्ञप्ति`,
  ],
  ['passport', 'passport, cestovní pas, reisepass, passeport, pasaporte, paszport, 护照, पासपोर्ट'],
  [
    'id_card',
    `(?:identity|identification|id) card, občanský průkaz, personalausweis, identitätskarte, carte (?:nationale )?d['’ ]identité, documento nacional de identidad, credencial para votar, dowód osobisty, 身份证, पहचान पत्र, aadhaar, आधार`,
  ],
  [
    'visa',
    `(?:e-|schengen |tourist |entry |student |work )visa, visa(?=[^]*(?:entries|schengen|duration of stay|visa type|type of visa)), residence permit, vízum, povolení k pobytu, visum, aufenthaltstitel, titre de séjour,
    visado, permiso de residencia, wiza, karta pobytu, 签证, 居留许可, वीज़ा`,
  ],
  [
    'health_card',
    `health (?:insurance )?card, ehic, ghic, průkaz (?:zdravotního pojištění|pojištěnce), (?:gesundheits|krankenversicherungs)karte, carte vitale, carte européenne d['’ ]assurance maladie, tarjeta sanitaria,
    karta ubezpieczenia zdrowotnego, 医保卡, 社会保障卡, स्वास्थ्य कार्ड`,
  ],
  [
    'vaccination_card',
    `vaccination (?:card|certificate|record), certificate of vaccination, očkovací průkaz, impf(?:pass|ausweis), carnet de vaccination, cartilla de vacunación, (?:karta|książeczka) szczepień, 接种证, टीकाकरण (?:कार्ड|प्रमाणपत्र)`,
  ],
  [
    'certificate',
    `(?:birth|marriage) certificate, certificate of (?:birth|marriage), (?:rodný|oddací) list, (?:geburts|heirats|ehe)urkunde, acte de (?:naissance|mariage),
    (?:certificado|acta|partida) de (?:nacimiento|matrimonio), aktu? (?:urodzenia|małżeństwa), 出生医学证明, 结婚证, (?:जन्म|विवाह) प्रमाण पत्र`,
  ],
  [
    'vehicle_registration',
    `(?:vehicle )?registration certificate, certificate of registration, vehicle registration(?= card|\n), osvědčení o registraci vozidla, technický průkaz, zulassungsbescheinigung, fahrzeugschein,
    certificat d['’ ]immatriculation, permiso de circulación, dowód rejestracyjny, 行驶证, पंजीकरण प्रमाण पत्र`,
  ],
  [
    'payment_card',
    `(?:visa|mastercard|maestro|rupay|unionpay|american express|debit|credit)(?=[^]*(?:thru|expires end)), valid thru(?=[^]*(?:visa|mastercard|maestro|rupay|debit)),
    (?<=^|\n)[2-6]\\d{3} \\d{4} \\d{4} \\d{4}(?=\n(?:.*\n)?(?:.* )?[01]\\d/\\d\\d(?![/\\d]))`,
  ],
  [
    'warranty',
    `warranty (?:card|certificate), (?:limited|extended) warranty, záruční list, garantie(?:karte|schein|urkunde), (?:certificat|bon) de garantie, certificado de garantía, karta gwarancyjna, 保修卡, वारंटी कार्ड`,
  ],
  [
    'vehicle_inspection',
    `mot (?:test|certificate), vehicle inspection, roadworthiness, pollution under control, certificate of fitness, technick[áé] (?:prohlíd(?:ka|ce)|kontrol[ae]), stk, hauptuntersuchung, contrôle technique,
    inspección técnica de vehículos, itv, badani[eu] techniczn(?:e|ym), 机动车(?:安全技术)?检验, 检验合格标志, प्रदूषण नियंत्रण`,
  ],
  [
    'vehicle_insurance',
    `(?:motor|car|auto|vehicle) insurance, insurance (?:identification|id) card, povinné ručení, zelená karta, pojištění vozidla, kfz-(?:haftpflicht)?versicherung(?:sschein)?, kraftfahrtversicherung, assurance auto(?:mobile)?, seguro de (?:automóvil|coche|auto),
    (?:ubezpieczeni[ea]|polisa) oc, 机动车.{0,12}保险, 交强险, वाहन बीमा`,
  ],
  ['vignette', 'vignette, dálniční známk[ay], winieta, viñeta'],
  [
    'vehicle_tax',
    `(?:vehicle|road) tax, silniční daň, (?:kfz-|kraftfahrzeug)steuer, impuesto (?:de circulación|sobre vehículos), 车船税`,
  ],
  ['leasing', `leasing(?:vertrag|ová smlouva)?, vehicle lease, location longue durée, umowa leasingu`],
  [
    'insurance',
    `insurance (?:policy|certificate|schedule), (?:home|travel|life|health|pet) insurance, pojistná smlouva, versicherungsschein, (?:hausrat|haftpflicht)versicherung, (?:contrat|attestation) d['’ ]assurance,
    assurance habitation, póliza de seguro, seguro de hogar, polisa, 保险单, बीमा पॉलिसी`,
  ],
  [
    'rent',
    `(?:tenancy|rental) agreement, nájemní smlouva, mietvertrag, contrat de (?:location|bail), quittance de loyer, contrato de (?:arrendamiento|alquiler), umowa najmu, 房屋租赁合同, किराया अनुबंध`,
  ],
  [
    'loan',
    `(?:loan|credit) agreement, smlouva o úvěru, (?:darlehens|kredit)vertrag, (?:contrat|offre) de prêt, contrato de préstamo, umowa (?:kredytu|pożyczki), 贷款合同, ऋण अनुबंध`,
  ],
  [
    'utilities',
    `(?:electricity|energy|gas|water) bill, kwh, vyúčtování (?:elektřiny|plynu), (?:strom|gas|wasser)(?:ab)?rechnung, facture d['’ ](?:électricité|eau), factura de (?:luz|electricidad|gas|agua),
    energi[aęi] elektryczn[aąej]+, [电水]费, 燃气费, बिजली (?:का )?बिल`,
  ],
  ['phone', `(?:mobile|phone) (?:bill|plan|contract), mobilfunk(?:-?rechnung|vertrag)?, forfait mobile, 话费`],
  ['internet', `broadband, (?:dsl|glasfaser)(?:-?anschluss|-?vertrag), fibre optique, fibra óptica, światłowód, 宽带`],
  ['gym', 'gym membership, fitnessstudio, salle de sport, gimnasio, siłownia, posilovna, 健身'],
];

/** Names any contract in its heading. */
export const CONTRACT_TERMS = 'contract, agreement, smlouva, [a-z]*vertrag, contrat, contrato, umowa, 合同, 协议, अनुबंध';

/** A company on a line with one of these is a social network, an app store, a bank or a means of payment, not the sender. */
export const THIRD_PARTY_TERMS = `facebook, instagram, twitter, tiktok, app store, (?:follow|find|watch) us, pa(?:y|id) (?:with|via|using), payment method, iban, bic,
  sledujte nás, způsob (?:platby|úhrady), folgen sie uns, bankverbindung, zahlungsart, (?:suivez|retrouvez)-nous, mode de (?:paiement|règlement),
  síguenos, forma de pago, obserwuj nas, (?:forma|sposób) płatności, 关注我们, 支付方式, भुगतान विधि`;

/** After a title these make it a reference to another document: "Passport No." on a visa. */
export const NUMBER_SUFFIX_TERMS = 'no, nr, number, nummer, n°, 号码?, संख्या';
