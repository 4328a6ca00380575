import { screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api/ApiError';

import { pressControl, renderApp, TIMEOUT } from '../../../dev/testing/renderApp';

const FEED = { includesPrivateItems: true, includesAmounts: false, createdAt: '2027-02-10T12:00:00Z' };

/** The in-memory server has no feed, so the service's methods are mocked. */
async function turnOnFeed() {
  const { serverReminders } = (await renderApp()).userServices;
  const getFeed = jest.spyOn(serverReminders, 'getFeed').mockResolvedValue(null);
  const createFeed = jest
    .spyOn(serverReminders, 'createFeed')
    .mockResolvedValue({ feed: FEED, url: 'https://example.com/feed' });
  await pressControl('Settings');
  await pressControl(/^Reminders/);
  await pressControl(/^Calendar feed/);
  await pressControl('Turn on the feed');
  await screen.findByLabelText('Copy address', {}, TIMEOUT);
  return { getFeed, createFeed, updateFeed: jest.spyOn(serverReminders, 'updateFeed') };
}

test('shows the feed as off when a change finds that another phone has turned it off', async () => {
  const { updateFeed } = await turnOnFeed();
  updateFeed.mockRejectedValue(new ApiError('not_found', 404));

  await pressControl('Amounts');

  expect(await screen.findByLabelText('Turn on the feed', {}, TIMEOUT)).toBeOnTheScreen();
});

test('stops offering the old address when the response to its replacement is lost', async () => {
  const { getFeed, createFeed } = await turnOnFeed();
  createFeed.mockRejectedValue(new ApiError('offline', null));
  getFeed.mockResolvedValue({ ...FEED, createdAt: '2027-02-10T12:05:00Z' });

  await pressControl('Replace the address');
  await screen.findByLabelText('Cancel', {}, TIMEOUT);
  await pressControl('Replace the address');

  await waitFor(() => expect(screen.queryByLabelText('Copy address')).toBeNull(), TIMEOUT);
});
