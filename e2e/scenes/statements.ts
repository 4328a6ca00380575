import type { JSHandle, Page } from '@playwright/test';

import { buildDemoStatement } from '../../dev/demo/statement';
import { expect, getDateFromToday, scene } from '../support';
import { closeSheet, pressButton } from '../support/actions';
import { queueStatement } from '../support/statements';

/** Stops the next analysis at 50% until the returned gate is opened, since a real one is over too soon to capture. */
function holdAnalysis(page: Page): Promise<JSHandle<{ open(): void }>> {
  return page.evaluateHandle(async () => {
    const { statements } = (await window.foredueServices).session.store.getState().userServices!;
    const { analyzeAccounts } = statements;
    const gate = { open() {} };
    statements.analyzeAccounts = async (accounts, answers, options) => {
      statements.analyzeAccounts = analyzeAccounts;
      options?.onProgress?.(0.5);
      await new Promise<void>((resolve) => (gate.open = resolve));
      return analyzeAccounts(accounts, answers, options);
    };
    return gate;
  });
}

async function chooseStatement(page: Page, content: string, name?: string): Promise<void> {
  await queueStatement(page, content, name);
  await pressButton(page, 'Choose statements');
}

scene('statements', async ({ openPhone, seeder, capture }) => {
  const account = await seeder.signUp();
  const phone = await openPhone({ account });
  const { page } = phone;
  await pressButton(page, 'What do you pay for?');
  await pressButton(page, /^Find them in a statement/);
  await capture(phone, 'statement-start');

  await chooseStatement(page, 'Dear customer,\nthank you.', 'Letter.txt');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(phone, 'statement-error');

  await chooseStatement(page, 'Date,Payee,Amount\n03/01/2027,CITY GYM,39.00');
  for (const name of ['3 January 2027', 'EUR', 'I paid it'])
    await page.getByRole('radio', { name, exact: true }).click();
  await capture(phone, 'statement-questions');
  const gate = await holdAnalysis(page);
  await pressButton(page, 'Continue');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(phone, 'statement-progress');
  await gate.evaluate(({ open }) => open());
  await expect(page.getByText('Nothing repeats here')).toBeVisible();
  await capture(phone, 'statement-empty');

  const payment = { currency: 'EUR', cycle: 'monthly', autoRenew: true, nextDate: getDateFromToday(-200) } as const;
  const cancellation = { cancelled: true, cancellationDate: getDateFromToday(-70) };
  await seeder.createItems(account, [
    { ...payment, name: 'Netflix', category: 'streaming', amountMinor: 1199 },
    { ...payment, name: 'Spotify', category: 'music', pauses: { [getDateFromToday(-70)]: getDateFromToday(60) } },
    { ...payment, name: 'McFIT', category: 'gym', amountMinor: 2490, ...cancellation },
    { ...payment, name: 'Telekom', category: 'internet', amountMinor: 4495, dateEstimated: true },
  ]);
  await phone.synchronize();
  await chooseStatement(page, buildDemoStatement(getDateFromToday(0)));
  await pressButton(page, /^Not sure/);
  await page.getByRole('heading', { name: /^Different/ }).scrollIntoViewIfNeeded();
  await capture(phone, 'statement-result', { isMainScreen: true });

  await pressButton(page, /^McFIT, .*Still charged/);
  await capture(phone, 'statement-still-charged');
  await closeSheet(page);
  await pressButton(page, /^Spotify, .*Still charged/);
  await capture(phone, 'statement-charged-in-pause');
  await closeSheet(page);
  await pressButton(page, /^Vodafone,/);
  await capture(phone, 'statement-evidence');
});
