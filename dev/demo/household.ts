import { subDays } from 'date-fns/subDays';

import type { Account, Seeder } from '../server/seeder';
import { listMemberItems, listOwnerItems, type DemoItem } from './items';

const PASSWORD = 'foredue-demo';
const DAYS_BETWEEN_PRICES = 365;
const DAYS_SINCE_LAST_PRICE = 45;

/** The test logins that `npm run dev` creates and prints. */
export const DEMO_LOGINS = {
  owner: { email: 'eva@example.com', password: PASSWORD },
  member: { email: 'tomas@example.com', password: PASSWORD },
};

export interface Household {
  owner: Account;
  member: Account;
}

async function createItemWithHistory(seeder: Seeder, account: Account, item: DemoItem): Promise<void> {
  const { previousAmountsMinor = [], ...seed } = item;
  const [firstAmountMinor, ...laterAmountsMinor] = [...previousAmountsMinor, seed.amountMinor];
  const getPriceDate = (laterPriceCount: number): Date =>
    subDays(new Date(), DAYS_SINCE_LAST_PRICE + laterPriceCount * DAYS_BETWEEN_PRICES);

  const firstSeed = { ...seed, amountMinor: firstAmountMinor };
  const [itemId = ''] = await seeder.createItems(account, [firstSeed], getPriceDate(laterAmountsMinor.length));
  for (const [index, amountMinor] of laterAmountsMinor.entries()) {
    const price = { amountMinor, currency: 'EUR', cycle: seed.cycle ?? 'monthly', cycleInterval: 1 };
    await seeder.updateItem(account, itemId, price, getPriceDate(laterAmountsMinor.length - index - 1));
  }
}

async function createDemoItems(seeder: Seeder, account: Account, items: DemoItem[]): Promise<void> {
  const itemsWithoutHistory = items.filter((item) => !item.previousAmountsMinor);
  await seeder.createItems(account, itemsWithoutHistory);
  for (const item of items.filter(({ previousAmountsMinor }) => previousAmountsMinor)) {
    await createItemWithHistory(seeder, account, item);
  }
}

/** Creates Eva's and Tomas's family with its items. Without `logins`, each call uses new addresses. */
export async function seedHousehold(seeder: Seeder, logins?: typeof DEMO_LOGINS): Promise<Household> {
  const [owner, member] = await Promise.all([
    seeder.signUp({ displayName: 'Eva', ...logins?.owner }),
    seeder.signUp({ displayName: 'Tomas', ...logins?.member }),
  ]);
  await seeder.createFamily(owner, [member]);
  await createDemoItems(seeder, owner, listOwnerItems());
  await createDemoItems(seeder, member, listMemberItems());
  return { owner, member };
}
