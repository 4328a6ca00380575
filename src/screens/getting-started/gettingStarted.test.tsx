import { screen } from '@testing-library/react-native';

import { enterText, pressControl, renderApp, type RenderedApp } from '../../../dev/testing/renderApp';

async function openGettingStarted(): Promise<RenderedApp> {
  const app = await renderApp();
  await pressControl('What do you pay for?');
  return app;
}

test("offers the providers of the phone's region", async () => {
  await openGettingStarted();

  expect(await screen.findByLabelText('Vodafone')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Telekom')).toBeNull();
});

test('adds a name that the catalogue lacks, with its price and day', async () => {
  const { userServices } = await openGettingStarted();
  await pressControl('Search');
  await enterText('Search services', 'Piano lessons');
  await pressControl('Add “Piano lessons”');
  await pressControl('Add prices for 1');

  await enterText('Piano lessons: Price', '45');
  await enterText('Piano lessons: Day of month', '5');
  await pressControl('Add 1 item');

  await screen.findByText('1 item added');
  expect(await userServices.items.listItems()).toMatchObject([
    { name: 'Piano lessons', amountMinor: 4500, cycle: 'monthly', autoRenew: true, nextDate: '2027-03-05' },
  ]);
});

test('an invalid day is shown beside its field and nothing is saved', async () => {
  const { userServices } = await openGettingStarted();
  await pressControl('Netflix');
  await pressControl('Add prices for 1');

  await enterText('Netflix: Day of month', '40');
  await pressControl('Add 1 item');

  await screen.findByText('Enter a whole number from 1 to 31.');
  expect(await userServices.items.listItems()).toEqual([]);
});
