import type { ItemFields } from '@/domain/item';

import type { Account, Seeder } from '../server/seeder';
import { listMemberDocuments, listOwnerDocuments } from './documents';
import { buildDemoPayment } from './history';
import { listMemberPayments, listOwnerPayments } from './payments';

const PASSWORD = 'foredue-demo';

/** The test logins that `npm run dev` creates and prints. */
export const DEMO_LOGINS = {
  owner: { email: 'eva@example.com', password: PASSWORD },
  member: { email: 'tomas@example.com', password: PASSWORD },
};

export interface Household {
  owner: Account;
  member: Account;
}

async function createDemoItems(seeder: Seeder, account: Account, items: ItemFields[]): Promise<void> {
  await seeder.createItems(
    account,
    items.map((item) => (item.visibility === 'family' ? { ...item, groupId: account.groupId } : item)),
  );
}

/** Creates Eva's and Tomas's family with its items. Without `logins`, each call uses new addresses. */
export async function seedHousehold(seeder: Seeder, logins?: typeof DEMO_LOGINS): Promise<Household> {
  const [owner, member] = await Promise.all([
    seeder.signUp({ displayName: 'Eva', ...logins?.owner }),
    seeder.signUp({ displayName: 'Tomas', ...logins?.member }),
  ]);
  await seeder.createFamily(owner, [member]);
  await createDemoItems(seeder, owner, [
    ...listOwnerPayments(member.userId).map((payment) => buildDemoPayment(payment, owner.userId)),
    ...listOwnerDocuments(member.userId),
  ]);
  await createDemoItems(seeder, member, [
    ...listMemberPayments().map((payment) => buildDemoPayment(payment, member.userId)),
    ...listMemberDocuments(),
  ]);
  return { owner, member };
}
