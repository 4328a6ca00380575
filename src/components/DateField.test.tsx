import { screen } from '@testing-library/react-native';

import { enterText, pressControl, renderApp } from '../../dev/testing/renderApp';

async function typeExpiryDate(text: string): Promise<void> {
  await renderApp();
  await pressControl('Add item');
  await pressControl('Document');
  await pressControl(/^Expiry date/);
  await enterText('Type the date', text);
  await pressControl('Done');
}

test("reads a typed date in the locale's order", async () => {
  await typeExpiryDate('3.5.2031');

  expect(await screen.findByLabelText('Expiry date, 3 May 2031')).toBeOnTheScreen();
});

test('refuses a typed date that does not exist', async () => {
  await typeExpiryDate('31.2.2031');

  expect(await screen.findByText('Enter a date such as 31/12/2031.')).toBeOnTheScreen();
});
