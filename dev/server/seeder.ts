import { randomUUID } from 'node:crypto';

import axios, { type AxiosInstance } from 'axios';

import { API_VERSION } from '@/api/generated/constants.gen';
import type {
  Change,
  ChallengeResponse,
  FamilyResponse,
  PushResponse,
  SessionResponse,
} from '@/api/generated/types.gen';
import { getCategoryKind, type ItemFields } from '@/domain/item';

import type { Mailbox } from './mailbox';
import { getDateFromToday } from './relativeDates';

const PUSH_BATCH_SIZE = 500;

export interface Account {
  userId: string;
  email: string;
  password: string;
  displayName: string;
  token: string;
  /** Set once the account is in a family. */
  groupId: string | null;
  /** Calls the API as this account, and rejects on an error status. */
  http: AxiosInstance;
}

export type ItemSeed = Partial<ItemFields> & Pick<ItemFields, 'name'>;

interface SignUpOptions {
  email?: string;
  password?: string;
  displayName?: string;
  /** Defaults to true. Otherwise the code that the sign-up mailed stays unread. */
  isEmailVerified?: boolean;
}

/** Creates test data through the public API, as phones would. */
export interface Seeder {
  signUp(options?: SignUpOptions): Promise<Account>;
  /** Resets the password to its current value, as a restored server requires. Updates the session in `account`. */
  resetPassword(account: Account): Promise<void>;
  /** Invites each member and accepts for them. Sets every account's `groupId` and returns it. */
  createFamily(owner: Account, members: Account[]): Promise<string>;
  /** Returns the new ids. An item defaults to a private one of 10.00 EUR a month, due in 40 days. */
  createItems(account: Account, seeds: ItemSeed[], updatedAt?: Date): Promise<string[]>;
  updateItem(account: Account, itemId: string, changedFields: Change['changedFields'], updatedAt?: Date): Promise<void>;
}

function buildItemFields(account: Account, seed: ItemSeed): Change['changedFields'] {
  const category = seed.category ?? 'other';
  const kind = seed.kind ?? getCategoryKind(category);
  return {
    kind,
    category,
    nextDate: getDateFromToday(40),
    ...(kind !== 'document' && seed.amountMinor !== null && { amountMinor: 1000, currency: 'EUR', cycle: 'monthly' }),
    ...(seed.visibility === 'family' && { groupId: account.groupId }),
    ...seed,
  };
}

function buildChange(itemId: string, changedFields: Change['changedFields'], updatedAt: Date): Change {
  return { id: randomUUID(), itemId, updatedAt: updatedAt.toISOString(), changedFields };
}

async function pushChanges(account: Account, changes: Change[]): Promise<void> {
  for (let startIndex = 0; startIndex < changes.length; startIndex += PUSH_BATCH_SIZE) {
    const batch = changes.slice(startIndex, startIndex + PUSH_BATCH_SIZE);
    const { data } = await account.http.post<PushResponse>('/sync/push', { changes: batch });
    const rejection = data.results.find((result) => result.status === 'rejected');
    if (rejection) {
      const change = batch.find(({ id }) => id === rejection.id);
      throw new Error(`The server answered "${rejection.message}" to ${JSON.stringify(change?.changedFields)}`);
    }
  }
}

export function createSeeder({ apiUrl, mailbox }: { apiUrl: string; mailbox: Mailbox }): Seeder {
  function createHttpClient(token?: string): AxiosInstance {
    const headers = { 'Foredue-Api-Version': API_VERSION, ...(token && { Authorization: `Bearer ${token}` }) };
    return axios.create({ baseURL: apiUrl, proxy: false, headers });
  }

  return {
    async signUp({
      displayName = 'Eva',
      email = `${randomUUID().slice(0, 8)}@example.com`,
      password = 'correct horse battery',
      isEmailVerified = true,
    } = {}) {
      const { data } = await createHttpClient().post<SessionResponse>('/auth/sign-up', {
        email,
        password,
        displayName,
      });
      const http = createHttpClient(data.token);
      if (isEmailVerified) {
        const { data: challenge } = await http.post<ChallengeResponse>('/users/me/email-verification');
        const code = await mailbox.readNextCode(email);
        await http.post('/users/me/email-verification/confirm', { challengeId: challenge.challengeId, code });
      }
      return { userId: data.user.id, email, password, displayName, token: data.token, groupId: null, http };
    },

    async resetPassword(account) {
      const { email, password } = account;
      const { data: challenge } = await createHttpClient().post<ChallengeResponse>('/auth/password-reset', { email });
      const { data } = await createHttpClient().post<SessionResponse>('/auth/password-reset/confirm', {
        challengeId: challenge.challengeId,
        code: await mailbox.readNextCode(email),
        newPassword: password,
      });
      Object.assign(account, { userId: data.user.id, token: data.token, http: createHttpClient(data.token) });
    },

    async createFamily(owner, members) {
      for (const member of members) {
        const { data } = await owner.http.post<FamilyResponse>('/family/invites', { email: member.email });
        const invite = data.group?.invites.find(({ email }) => email === member.email);
        await member.http.post(`/family/invites/${invite?.id}/accept`);
        owner.groupId = member.groupId = data.group?.id ?? null;
      }
      if (owner.groupId === null) {
        throw new Error('members must hold at least 1 account, got 0');
      }
      return owner.groupId;
    },

    async createItems(account, seeds, updatedAt = new Date()) {
      const changes = seeds.map((seed) => buildChange(randomUUID(), buildItemFields(account, seed), updatedAt));
      await pushChanges(account, changes);
      return changes.map((change) => change.itemId);
    },

    async updateItem(account, itemId, changedFields, updatedAt = new Date()) {
      await pushChanges(account, [buildChange(itemId, changedFields, updatedAt)]);
    },
  };
}
