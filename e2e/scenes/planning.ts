import { expect, getDateFromToday, scene, seedHousehold } from '../support';
import { openTab, pressButton } from '../support/actions';
import { pickDate } from '../support/pickDate';

scene('calendar and trip check', async ({ openPhone, seeder, capture }) => {
  const phone = await openPhone({ account: (await seedHousehold(seeder)).owner });
  const { page } = phone;
  await openTab(page, 'Calendar');
  await capture(phone, 'calendar-month', { isMainScreen: true });

  await pressButton(page, 'Trip check');
  await capture(phone, 'trip-blank');

  await pressButton(page, 'Add traveller');
  await pressButton(page, 'Add');
  await capture(phone, 'trip-add-traveller');

  await page.getByRole('textbox', { name: 'Name' }).fill('Grandma');
  await pressButton(page, 'Add');
  for (const name of ['Eva', 'Tomas', 'Mia', '4AB 2291']) await page.getByRole('checkbox', { name }).click();
  await page.getByRole('radio', { name: '6 months' }).click();
  await pickDate(page, 'Departure', getDateFromToday(30));
  await pickDate(page, 'Return', getDateFromToday(44));
  await expect(page.getByText('Documents are missing')).toBeVisible();
  await capture(phone, 'trip-result', { isMainScreen: true });
});

scene('empty and full calendar', async ({ openPhone, seeder, capture }) => {
  const account = await seeder.signUp();
  const phone = await openPhone({ account });
  await openTab(phone.page, 'Calendar');
  await capture(phone, 'calendar-empty');

  const today = getDateFromToday(0);
  await seeder.createItems(account, [
    {
      name: 'Comprehensive household contents and personal liability insurance for the family',
      category: 'insurance',
      amountMinor: 123_456_789,
      nextDate: today,
    },
    {
      name: 'Parking',
      category: 'other',
      cycle: 'daily',
      currency: 'CZK',
      autoRenew: true,
      nextDate: getDateFromToday(-40),
    },
    { name: 'Yoga', category: 'gym', cycle: 'weekly', currency: 'GBP', nextDate: getDateFromToday(-7) },
    { name: 'Manga', category: 'streaming', currency: 'JPY', trialEndDate: today, nextDate: getDateFromToday(1) },
    { name: 'Passport', category: 'passport', holderName: 'Mia', nextDate: today },
  ]);
  await phone.synchronize();
  await capture(phone, 'calendar-full');
});

scene('calendar, trip check and reminders without their items', async ({ openPhone, seeder, capture }) => {
  const { email, password } = await seeder.signUp();
  const phone = await openPhone();
  const { page } = phone;

  async function captureScreens(
    stateName: string,
    expectedRole: 'progressbar' | 'button',
    name: string,
  ): Promise<void> {
    async function captureScreen(screenName: string): Promise<void> {
      await expect(page.getByRole(expectedRole, { name }).last()).toBeVisible();
      await capture(phone, `${screenName}-${stateName}`);
    }
    await openTab(page, 'Calendar');
    await captureScreen('calendar');
    await pressButton(page, 'Trip check');
    await captureScreen('trip');
    await pressButton(page, 'Back');
    await openTab(page, 'Settings');
    await pressButton(page, /^Reminders/);
    await captureScreen('reminders');
    await pressButton(page, 'Back');
  }

  await page.evaluate(
    async (credentials) => {
      // The first sync never gets an answer.
      window.foreduePlatform.network.interceptNextRequest('/sync/pull', () => new Promise(() => undefined));
      await (await window.foredueServices).auth.signIn(credentials);
    },
    { email, password },
  );
  await captureScreens('loading', 'progressbar', 'Loading');

  await page.evaluate(async () => {
    const { items } = (await window.foredueServices).session.store.getState().userServices!;
    items.listItems = () => Promise.reject(new Error('disk I/O error'));
    items.events.emit('changed', { itemIds: [], source: 'local' });
  });
  await captureScreens('error', 'button', 'Try again');
});
