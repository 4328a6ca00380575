// The papers are invented and their expected values are model-labelled. "|" separates recognized lines.
import { readText } from './testing/readText';

describe('a bill', () => {
  test.each([
    ['Subtotal £35.00|VAT 20% £7.00|Total due £42.00|Payment due by 05/02/2027', 4200, 'GBP'],
    ['Základ daně 1 000,00|Celkem k úhradě: 1 210,00 Kč|Datum splatnosti: 5. 2. 2027', 121_000, 'CZK'],
    ['Nettobetrag 33,61 €|Rechnungsbetrag 39,99 €|Wir buchen den Betrag am 05.02.2027 ab.', 3999, 'EUR'],
    ['Total HT 24,99 €|Total TTC 29,99 €|Date limite de paiement : 5 février 2027', 2999, 'EUR'],
    ['Base imponible 1.000,00|Total a pagar 1.210,00 €|Fecha de vencimiento: 05/02/2027', 121_000, 'EUR'],
    ['Razem 100,00 23,00 123,00|Do zapłaty: 123,00 zł|Termin płatności: 2027-02-05', 12_300, 'PLN'],
    ['本期应缴金额：¥128.00|缴费截止日期：2027年2月5日', 12_800, 'CNY'],
    ['कुल देय राशि: ₹1,23,456.00|देय तिथि: 05/02/2027', 12_345_600, 'INR'],
    ['Previous balance $80.00|Amount due Due date|$64.20 Feb 5, 2027', 6420, 'USD'],
    ['Amount payable Rs. 499/-|Amount after due date Rs. 599/-|Due date 05-Feb-2027', 49_900, 'INR'],
    ['Der Beitrag ist am 05.02.2027 fällig.|Bitte zahlen Sie den Betrag von 55,08 €.', 5508, 'EUR'],
    ['本期电费 156.80元|请于2027年02月05日前缴费', 15_680, 'CNY'],
    ['Invoice date: Due date: Reference:|01/22/2027 02/05/2027 A17|Total $9.00', 900, 'USD'],
    ['Subtotal|VAT|Total|10.00|2.00|12.00|Due 5 Feb 2027', 1200, 'EUR'],
  ])('has its amount and due date in "%s"', (text, amountMinor, currency) => {
    expect(readText(text)).toMatchObject({
      kind: 'payment',
      amount: { amountMinor, currency },
      dueDates: ['2027-02-05'],
    });
  });

  test('has its total when nothing is left to pay', () => {
    expect(readText('Total 19.99 EUR|Amount due 0.00 EUR').amount?.amountMinor).toBe(1999);
  });

  test.each([
    ['Gesamtbetrag 1.284,60 EUR|abzüglich geleistete Abschläge 1.200,00 EUR|Nachzahlung 84,60 EUR', 8460],
    ['Wartość brutto 1 412,30 zł|Nadpłata 100,00 zł|Pozostało do zapłaty: 1 312,30 zł', 131_230],
    ['Total $100.00|Discount $10.00|Total $90.00', 9000],
    ['Total $19.47|Payment received $19.47', 1947],
  ])('has the amount after deductions in "%s"', (text, expectedAmountMinor) => {
    expect(readText(text).amount?.amountMinor).toBe(expectedAmountMinor);
  });

  test.each([
    'Amount payable after due date Rs. 1,312|Amount payable before due date Rs. 1,287',
    'देय तिथि के बाद देय राशि ₹1,312|कुल देय राशि ₹1,287',
  ])('has the amount without the late fee in "%s"', (text) => {
    expect(readText(text).amount?.amountMinor).toBe(128_700);
  });

  test.each([
    ['follows a total to its sum with tax', 'Importe total 60,00 €|IVA 12,60 €|Total 72,60 €', 7260],
    ['follows a total to its sum with a fee', 'Rechnungsbetrag 49,90 €|Mahngebühr 5,00 €|Summe 54,90 €', 5490],
    ['takes a sum whose label has further words', 'Gas 20.00|Power 31.50|Total for your home 51.50', 5150],
    ['takes the sum that ends a column', 'Hosting|Domain|Amount due|$60.00|$16.00|$76.00', 7600],
    ['repairs a letter among the digits', 'Amount due $4I2.37', 41_237],
    ['reads two labels as one phrase', 'Pojistné 5 700 Kč|Pojistné k úhradě 4 560 Kč', 456_000],
    ['skips a remark on tax', 'Gesamtbetrag inkl. 19 % MwSt 23,80 €', 2380],
    ['skips an amount for late payment', 'Amount due after 01/25/2027 $96.25|Amount due $87.50', 8750],
    ['takes the instalment of a total', 'Total amount payable £1,890.00|10 monthly payments of £189.00', 18_900],
  ])('%s', (_, text, expectedAmountMinor) => {
    expect(readText(text).amount?.amountMinor).toBe(expectedAmountMinor);
  });

  test.each([
    ['two amounts to pay differ', 'Amount due $40.00|Please pay $55.00'],
    ['the result of a deduction has no label', 'Invoice total 119.00|Voucher 50.00|Left 69.00'],
    ['a larger amount follows a total', 'Total 40.00|With delivery 47.50'],
    ['the balance is a credit', 'Your new balance is £108.15 in credit'],
    ['a label with further words may name a part', 'Total for gas 20.00'],
    ['an unconfirmed amount to pay differs from the total', 'Bill amount 1,870.40|Amount payable rounded 1,870.00'],
  ])('has no amount when %s', (_, text) => {
    expect(readText(text).amount).toBeUndefined();
  });

  test.each(['Datum: 05.01.2027|Zahlbar innerhalb von 14 Tagen', 'Invoice date: 5 Jan 2027|Terms: Net 14'])(
    'counts the due date from the day of issue in "%s"',
    (text) => {
      expect(readText(text).dueDates).toEqual(['2027-01-19']);
    },
  );

  test('reads "płatne do" beside złoty as a due date', () => {
    expect(readText('Opłata miesięczna 84,55 zł|Płatne do 10.02.2027')).toMatchObject({
      dueDates: ['2027-02-10'],
      expiryDates: [],
    });
  });

  test('takes the currency of "$" from a tax identifier', () => {
    expect(readText('RFC ABC840315KT6|Total a pagar: $ 549.00', { defaultCurrency: 'USD' }).amount?.currency).toBe(
      'MXN',
    );
  });

  test('takes the currency of a page without a symbol from the name of its tax', () => {
    expect(readText('Total TTC 19.99', { defaultCurrency: 'USD' }).amount?.currency).toBe('EUR');
  });

  test('takes no end of term from the expiry of a payment card', () => {
    expect(readText('Total $19.47|Visa ending 4417, expires 09/2029').expiryDates).toEqual([]);
  });

  test.each([
    'Total charges £212.40|Payments received £250.00',
    'Amount due -12.00',
    'Credit note|Total 12.00',
    'Total 12 items',
    'Total VAT 3.00',
    'Total charges £40.00|New balance £25.10 CR',
    'Total data 12.50 GB',
  ])('has no amount in "%s"', (text) => {
    expect(readText(text).amount).toBeUndefined();
  });

  test('takes the provider and its category from the letterhead', () => {
    expect(readText('Netflix International B.V.|Total €13.99')).toMatchObject({
      service: { name: 'Netflix' },
      category: 'streaming',
    });
  });

  test('prefers the provider in the letterhead to one that is mentioned more often', () => {
    expect(readText('Vodafone|Total £35.50|Includes Spotify|Spotify extras').service?.name).toBe('Vodafone');
  });

  test('has the new due date of a payment reminder', () => {
    expect(readText('Mahnung|fällig am 16.12.2026|Bitte überweisen Sie bis 20.01.2027').dueDates).toEqual([
      '2027-01-20',
    ]);
  });

  test('takes no provider from a list of social networks', () => {
    expect(readText('Town Dental|Total €80.00|Find us on YouTube').service).toBeUndefined();
  });

  test('takes no provider from an advertisement', () => {
    expect(readText(`Town Cable|${'Line|'.repeat(10)}Total €13.99|Ask us about Netflix`).service).toBeUndefined();
  });
});

describe('a contract', () => {
  test.each([
    ['Customer number: 4471 2290', '4471 2290'],
    ['Account number 8495 44 123 4567890', '8495 44 123 4567890'],
    ['Vertragsnummer 77|Kundennummer: K-20931', 'K-20931'],
    ['Numéro de client|00981234', '00981234'],
    ['Nr umowy: U/2027/0012 z dnia 02.01.2027', 'U/2027/0012'],
    ['户号：3100458821', '3100458821'],
    ['Customer number|Invoice date', undefined],
    ['Sort code 20-00-00 Account number 12345678', undefined],
    ['Account number 12345678|Sort code 20-00-00', undefined],
  ])('has the customer number of "%s"', (text, expectedNumber) => {
    expect(readText(text).contractNumber).toBe(expectedNumber);
  });

  test.each([
    ['Travel insurance certificate|Medical expenses up to total £10,000,000|Total premium £64.20', 6420],
    ['Mietvertrag|Gesamtmiete 1.000,00 €|Kaution Gesamtbetrag 2.460,00 €', 100_000],
    ['Loan agreement|Total amount payable £9,412.80|48 monthly payments of £196.10', 19_610],
    ['Pojistná smlouva|Pojistná částka celkem 4 500 000 Kč', undefined],
  ])('has its price and not its total in "%s"', (text, expectedAmountMinor) => {
    expect(readText(text).amount?.amountMinor).toBe(expectedAmountMinor);
  });

  test.each([
    [
      'a rent with its service charges',
      'Mietvertrag|Monatsmiete 820,00 €|Nebenkosten 140,00 €|Gesamt 960,00 €',
      96_000,
    ],
    ['the new one of two prices', 'Your price changes from £11.99/month to £12.99/month', 1299],
    ['the price without a joining fee', 'Gym contract|Joining fee £25.00|Monthly fee £39.90|Total due £64.90', 3990],
    ['the twelfth of a yearly price', 'Roční pojistné 4 800 Kč|Výše splátky 400 Kč', 40_000],
    ["this year's price", "Last month's rent £431.20|Monthly rent £468.90", 46_890],
  ])('has %s as its monthly price', (_, text, expectedAmountMinor) => {
    expect(readText(text)).toMatchObject({ amount: { amountMinor: expectedAmountMinor }, cycle: 'monthly' });
  });

  test.each([
    ['service charges are not added up', 'Nájemné činí 15 000 Kč měsíčně|Zálohy na služby 3 500 Kč'],
    ['a discount follows it', 'Monthly fee £40.00|Discount £5.00'],
    ['an instalment has no label', 'Jahresbeitrag 395,04 €|15.02.2027 98,76 €'],
    ['an offer has two prices', '£28.00 a month for 18 months|then £54.00 a month'],
    ['it offers two ways to pay', 'Annual premium £468.90|Monthly instalments of £42.10'],
  ])('has no price when %s', (_, text) => {
    expect(readText(text).amount).toBeUndefined();
  });

  test.each([
    ['Die Kündigungsfrist beträgt drei Monate', { count: 3, unit: 'month' }],
    ["Either party may give 60 days' written notice", { count: 60, unit: 'day' }],
  ])('has the notice period of "%s"', (text, expectedNoticePeriod) => {
    expect(readText(text).noticePeriod).toEqual(expectedNoticePeriod);
  });

  test('has the instalment that is due before its yearly price', () => {
    expect(readText('Car insurance|Annual premium £480.00|Amount due £42.50').amount?.amountMinor).toBe(4250);
  });

  test('has the one price that names its cycle', () => {
    expect(readText('You will pay £34.99 per month')).toMatchObject({
      amount: { amountMinor: 3499 },
      cycle: 'monthly',
    });
  });

  test('has a price with its cycle, a term and a notice period', () => {
    expect(readText('Monatlicher Beitrag: 24,90 €|Vertragsende: 31.12.2028|Kündigungsfrist: 3 Monate')).toMatchObject({
      amount: { amountMinor: 2490 },
      cycle: 'monthly',
      expiryDates: ['2028-12-31'],
      noticePeriod: { count: 3, unit: 'month' },
    });
  });
});

test.each([
  ['ŘIDIČSKÝ PRŮKAZ', 'driving_licence'],
  ["DRIVER'S LICENSE", 'driving_licence'],
  ['中华人民共和国机动车驾驶证', 'driving_licence'],
  ['PASSPORT / PASSEPORT', 'passport'],
  ['VISA|Passport No. X123|Number of entries MULT', 'visa'],
  ['VISA|4000 1234 5678 9010|VALID THRU 04/29', 'payment_card'],
  ['Northwind Bank|4000 1234 5678 9010|04/29|EVA NOVAK', 'payment_card'],
  ['Reference|4000 1234 5678 9010|04/03/2027', undefined],
  ['EUROPEAN HEALTH INSURANCE CARD', 'health_card'],
  ['Geburtsurkunde', 'certificate'],
  ['MOT test certificate', 'vehicle_inspection'],
  ['Versicherungsschein|Kfz-Haftpflichtversicherung', 'vehicle_insurance'],
  ['Bring your passport to the desk when you come to collect the parcel', undefined],
  ['Passport photos|Total €12.00', undefined],
])('reads the category of "%s"', (text, expectedCategory) => {
  expect(readText(text).category).toBe(expectedCategory);
});
