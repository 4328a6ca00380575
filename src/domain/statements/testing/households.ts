// Invented households for generated statements. Amounts are in minor units.
import type { Cadence } from '../types';

export type Method = 'mandate' | 'card' | 'transfer' | 'cash' | 'income';

export interface Payment {
  /** `#` becomes a random digit and `%` a random letter. Of several spellings, each charge takes one. */
  texts: string[];
  purpose?: string;
  method: Method;
  amountMinor: number;
}

export interface Contract extends Payment {
  cycle?: Pick<Cadence, 'cycle' | 'cycleInterval'>;
  /** Each amount is up to this share above `amountMinor`. */
  variation?: number;
  /** Each charge is up to this many days late, as with a bill that is paid by hand. */
  maxDelayDays?: number;
}

export interface Purchase extends Payment {
  perMonth: number;
  hasFixedPrice?: boolean;
}

export interface Household {
  currency: string;
  contracts: Contract[];
  /** Monthly, and no contract. */
  decoys: Payment[];
  purchases: Purchase[];
}

const QUARTERLY = { cycle: 'quarterly', cycleInterval: 1 } as const;
const YEARLY = { cycle: 'yearly', cycleInterval: 1 } as const;

function buildContract(text: string, method: Method, amountMinor: number, rest: Partial<Contract> = {}): Contract {
  return { texts: text.split('|'), method, amountMinor, ...rest };
}

function buildPurchase(text: string, amountMinor: number, perMonth: number, rest: Partial<Purchase> = {}): Purchase {
  return { texts: text.split('|'), method: 'card', amountMinor, perMonth, ...rest };
}

const PAYPAL = 'PayPal Europe S.a.r.l. et Cie S.C.A';

export const HOUSEHOLDS = {
  german: {
    currency: 'EUR',
    contracts: [
      buildContract('Wohnbau Lindner GmbH', 'mandate', 85_000, { purpose: 'Miete Whg. 12' }),
      buildContract('Stadtwerke Talheim', 'mandate', 9600, { purpose: 'Abschlag ##/#### VK ########' }),
      buildContract('Vodafone GmbH', 'mandate', 3999, { purpose: 'Rechnung ##########', variation: 0.2 }),
      buildContract('Vodafone GmbH', 'mandate', 1499, { purpose: 'Rechnung ##########' }),
      buildContract(PAYPAL, 'mandate', 1099, { purpose: '#############/PP.####.PP/. Spotify AB, Ihr Einkauf' }),
      buildContract(PAYPAL, 'mandate', 750, { purpose: '#############/PP.####.PP/. Notizwerk, Ihr Einkauf' }),
      buildContract('NETFLIX.COM|Netflix International B.V.', 'card', 1399),
      buildContract('Rundfunk ARD, ZDF, DRadio', 'mandate', 5508, { cycle: QUARTERLY }),
      buildContract('Nordlicht Versicherung AG', 'mandate', 7400, { purpose: 'Jahresbeitrag', cycle: YEARLY }),
    ],
    decoys: [
      buildContract('Erika Muster', 'mandate', 20_000, { purpose: 'Sparen' }),
      buildContract('Muster AG', 'income', 310_000, { purpose: 'Gehalt' }),
    ],
    purchases: [
      buildPurchase('REWE SAGT DANKE ########', 3500, 7),
      buildPurchase('Baeckerei Korn', 380, 9, { hasFixedPrice: true }),
      buildPurchase('AMAZON PAYMENTS EUROPE S.C.A.', 2200, 3, { method: 'mandate', purpose: '###-####### AMZN Mktp' }),
      buildPurchase(PAYPAL, 3000, 2, { method: 'mandate', purpose: '#############/PP.####.PP/. eBay, Ihr Einkauf' }),
      buildPurchase('Friseur Schnittig', 2800, 0.6, { hasFixedPrice: true }),
      buildPurchase('GA NR######## BLZ########', 5000, 2, { method: 'cash', hasFixedPrice: true }),
    ],
  },
  czech: {
    currency: 'CZK',
    contracts: [
      buildContract('Bytové družstvo Javor', 'mandate', 1_250_000, { purpose: 'Nájem' }),
      buildContract('2400123456/2010', 'mandate', 180_000),
      buildContract('T-Mobile Czech Republic a.s.', 'mandate', 64_900, { variation: 0.3 }),
      buildContract('Spotify P#%#%##%%#', 'card', 16_900),
      buildContract('APPLE.COM/BILL', 'card', 7900),
      buildContract('APPLE.COM/BILL', 'card', 24_900),
      buildContract('Mateřská škola Sluníčko', 'transfer', 120_000, { maxDelayDays: 5 }),
    ],
    decoys: [buildContract('Spořicí účet', 'mandate', 500_000), buildContract('Firma s.r.o.', 'income', 4_200_000)],
    purchases: [
      buildPurchase('ALBERT ####, PRAHA', 45_000, 9),
      buildPurchase('U Dvou Koček', 16_500, 12, { hasFixedPrice: true }),
      buildPurchase('APPLE.COM/BILL', 12_000, 0.4),
      buildPurchase('Alza.cz', 150_000, 0.8),
      buildPurchase('ATM KB PRAHA', 200_000, 1, { method: 'cash', hasFixedPrice: true }),
    ],
  },
  polish: {
    currency: 'PLN',
    contracts: [
      buildContract('Wspólnota Mieszkaniowa Lipowa', 'mandate', 68_000, { purpose: 'Czynsz' }),
      buildContract('Orange Polska S.A.', 'transfer', 8248, { purpose: 'Faktura ########', maxDelayDays: 6 }),
      buildContract('Ciepłownia Nadrzeczna', 'transfer', 21_000, { purpose: 'Faktura ####', variation: 0.6 }),
      buildContract('NETFLIX.COM Amsterdam|NETFLIX.COM Los Gatos', 'card', 4300),
      buildContract('KLUB TYTAN WROCLAW', 'card', 12_900),
      buildContract('Wodociągi Miejskie', 'transfer', 14_000, {
        cycle: { cycle: 'monthly', cycleInterval: 2 },
        variation: 0.3,
      }),
    ],
    decoys: [buildContract('Jan Kowalski', 'mandate', 50_000, { purpose: 'Przelew własny' })],
    purchases: [
      buildPurchase('ZABKA Z#### K.# WROCLAW', 1500, 14),
      buildPurchase('JMP S.A. BIEDRONKA ####', 9000, 5),
      buildPurchase('Allegro Poznan', 7000, 2),
      buildPurchase('URBANCARD BILET', 460, 4, { hasFixedPrice: true }),
    ],
  },
  indian: {
    currency: 'INR',
    contracts: [
      buildContract('UPI-RAMESH GUPTA-ramesh@okbank-BANK000####-############-RENT', 'transfer', 1_800_000, {
        maxDelayDays: 4,
      }),
      buildContract('ACH D- SUNRISE HOME FIN-##########', 'mandate', 2_245_000),
      buildContract('ME DC SI 4160XXXXXXXX#### NETFLIX', 'card', 64_900),
      buildContract('UPI-JIO PREPAID RECHARGE-jio@bank-############', 'transfer', 29_900, {
        cycle: { cycle: 'weekly', cycleInterval: 4 },
      }),
      buildContract('BIL/ONL/#########/CITY ELECTRICITY/%%##%#', 'transfer', 150_000, {
        variation: 0.9,
        maxDelayDays: 5,
      }),
      buildContract('UPI-SUNITA DEVI-##########@bank-############-UPI', 'transfer', 400_000, { maxDelayDays: 3 }),
    ],
    decoys: [
      buildContract('ACH D- GROWW MUTUAL FUND SIP-########', 'mandate', 500_000),
      buildContract('NEFT CR-BANK000####-ACME SALARY', 'income', 9_500_000),
    ],
    purchases: [
      buildPurchase('UPI-SWIGGY-swiggy@bank-############-UPI', 35_000, 8),
      buildPurchase('UPI-RAJU TEA STALL-q########@bank-############', 2000, 15, { hasFixedPrice: true }),
      buildPurchase('UPI-RAMESH YADAV-##########@bank-############', 12_000, 1),
      buildPurchase('NWD-4160XXXXXXXX####-S#%%####-PUNE', 500_000, 1, { method: 'cash', hasFixedPrice: true }),
    ],
  },
  american: {
    currency: 'USD',
    contracts: [
      buildContract('MAPLE RIDGE APTS WEB PMTS %%#%#% WEB ID: ##########', 'mandate', 185_000),
      buildContract('RIVERTON POWER DES:BILLPAY ID:######## PPD', 'mandate', 9000, { variation: 0.8 }),
      buildContract('HULU ###-###-#### CA|HLU*HULU #########-U HULU.COM/BILL', 'card', 1799),
      buildContract('CHECKCARD #### IRON PEAK CLUB AUSTIN TX ###########', 'card', 2499, {
        cycle: { cycle: 'weekly', cycleInterval: 2 },
      }),
      buildContract('PAYPAL *INKWELL ###-###-#### CA', 'card', 800),
      buildContract('AUDIBLE*%%#%%##%# AMZN.COM/BILL NJ', 'card', 1495),
      buildContract('AMAZON PRIME*%%#%#%%#% AMZN.COM/BILL', 'card', 13_900, { cycle: YEARLY }),
      buildContract('LONE OAK INSURANCE PREM PPD ID: ##########', 'mandate', 64_200, {
        cycle: { cycle: 'monthly', cycleInterval: 6 },
      }),
    ],
    decoys: [
      buildContract('ONLINE TRANSFER TO SAV ...####', 'transfer', 25_000),
      buildContract('CHASE CREDIT CRD AUTOPAY PPD ID: ##########', 'mandate', 40_000),
      buildContract('ACME CORP PAYROLL PPD ID: ##########', 'income', 480_000),
    ],
    purchases: [
      buildPurchase('AMZN MKTP US*%%#%##%%# AMZN.COM/BILL WA', 2500, 5),
      buildPurchase('TRADER JOE S ### AUSTIN TX', 6000, 4),
      buildPurchase('SQ *DAILY GRIND AUSTIN TX', 525, 10, { hasFixedPrice: true }),
      buildPurchase('SHELL OIL ###########', 4000, 2),
      buildPurchase('AUDIBLE*%%#%%##%# AMZN.COM/BILL NJ', 900, 0.3),
    ],
  },
} satisfies Record<string, Household>;

export type HouseholdName = keyof typeof HOUSEHOLDS;
