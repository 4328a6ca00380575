import { buildCharge } from '../chargePatches';
import type { Charge } from '../item';

/** Builds a payment of 10.00 EUR that a user recorded. */
export function buildPaidCharge(overrides: Partial<Charge> = {}): Charge {
  return buildCharge({ amountMinor: 1000, currency: 'EUR', ...overrides });
}
