import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, type RenderedApp, TIMEOUT } from '../../../dev/testing/renderApp';

let app: RenderedApp;

beforeEach(async () => {
  app = await renderApp([{ name: 'Rent', nextDate: '2027-02-12' }], '2027-02-10', { hasAccount: false });
});

test('the Dashboard says that the data is on this phone only', async () => {
  expect(await screen.findByText(/On this phone only/, {}, TIMEOUT)).toBeOnTheScreen();
});

test('the editor offers no sharing', async () => {
  await pressControl(/^Rent,/);

  await pressControl('Edit');

  await screen.findByLabelText('Save', {}, TIMEOUT);
  expect(screen.queryByLabelText(/^Visible to/)).toBeNull();
});

test.each([/^Reminders/, /^Import/, /^Export/, /^Recently deleted/, /^Privacy/])(
  'the Settings row %s opens without a request or an error',
  async (label) => {
    await pressControl('Settings');

    await pressControl(label);

    await screen.findByLabelText('Back', {}, TIMEOUT);
    expect([app.platform.network.requests, await app.platform.logger.readLog()]).toEqual([[], '']);
  },
);

test('deleting all data returns to the welcome screen', async () => {
  await pressControl('Settings');
  await pressControl('Delete all data');

  await pressControl('Delete');

  expect(await screen.findByLabelText('Start without an account', {}, TIMEOUT)).toBeOnTheScreen();
});
