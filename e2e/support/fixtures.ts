import { test as baseTest, expect } from '@playwright/test';

import { createMailbox, type Mailbox } from '../../dev/server/mailbox';
import { createSeeder, type Seeder } from '../../dev/server/seeder';
import { launchPhone, type Phone, type PhoneOptions } from './phone';

interface Fixtures {
  apiUrl: string;
  /** The server's database, for states that the API cannot create, such as an expired code. */
  databaseUrl: string;
  mailbox: Mailbox;
  seeder: Seeder;
  openPhone(options?: PhoneOptions): Promise<Phone>;
}

function getAddress(variableName: string): string {
  const address = process.env[variableName];
  if (!address) {
    throw new Error(`${variableName} is not set`);
  }
  return address;
}

export const test = baseTest.extend<Fixtures>({
  apiUrl: ({}, provide) => provide(getAddress('E2E_API_URL')),
  databaseUrl: ({}, provide) => provide(getAddress('E2E_DATABASE_URL')),
  mailbox: ({}, provide) => provide(createMailbox(getAddress('E2E_MAIL_SINK_URL'))),
  seeder: ({ apiUrl, mailbox }, provide) => provide(createSeeder({ apiUrl, mailbox })),
  openPhone: async ({ browser, apiUrl }, provide) => {
    const phones: Phone[] = [];
    await provide(async (options) => {
      const phone = await launchPhone(browser, { previewUrl: getAddress('E2E_PREVIEW_URL'), apiUrl }, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.context.close()));
    expect(
      phones.flatMap((phone) => phone.uncaughtErrors),
      'uncaught errors in the app',
    ).toEqual([]);
  },
});
