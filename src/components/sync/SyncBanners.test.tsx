import { act, screen } from '@testing-library/react-native';

import { UNREACHABLE_TRANSPORT } from '../../../dev/fakes/network';
import { createSyncDevice, synchronizeInOrder } from '../../../dev/testing/createSyncDevice';
import { pressControl, renderApp, type RenderedApp, TIMEOUT } from '../../../dev/testing/renderApp';

const RENT = { name: 'Rent', nextDate: '2027-03-01' };

const synchronize = ({ userServices }: RenderedApp) => act(() => userServices.sync.synchronize());

/** The other phone writes "Theirs"; this phone's later "Mine" wins. */
async function renderConflict(): Promise<RenderedApp> {
  const app = await renderApp([RENT]);
  const { server, platform, userServices, createdItems } = app;
  const otherPhone = await createSyncDevice(server, server.account);
  await synchronizeInOrder(otherPhone);
  await act(async () => {
    platform.network.setConnected(false);
    await otherPhone.items.updateItem(createdItems[0]!.id, { notes: 'Theirs' });
    await synchronizeInOrder(otherPhone);
    for (const { clock } of [platform, server]) clock.advanceTime(60_000);
    await userServices.items.updateItem(createdItems[0]!.id, { notes: 'Mine' });
    platform.network.setConnected(true);
  });
  await synchronize(app);
  return app;
}

test('one tap restores the value that lost a conflict', async () => {
  const app = await renderConflict();
  await screen.findByText(/The other was:\sNotes: Theirs/, {}, TIMEOUT);

  await pressControl('Restore');
  await synchronize(app);

  expect(app.server.listItems()).toMatchObject([{ notes: 'Theirs' }]);
  expect(screen.queryByText('“Rent” was changed on two phones')).toBeNull();
});

test('a connected phone says that the server cannot be reached', async () => {
  const app = await renderApp([RENT]);
  app.platform.network.setTransport(UNREACHABLE_TRANSPORT);

  await synchronize(app);

  expect(await screen.findByText("Can't reach Foredue", {}, TIMEOUT)).toBeOnTheScreen();
  expect(screen.queryByText(/You're offline/)).toBeNull();
});

test('an outdated app asks for an update', async () => {
  const app = await renderApp([RENT]);
  app.server.setApiVersion('99.0');

  await synchronize(app);

  expect(await screen.findByText('Update Foredue to sync', {}, TIMEOUT)).toBeOnTheScreen();
});

test('Settings shares the error log as a file', async () => {
  const { platform } = await renderApp();
  const shareFile = jest.spyOn(platform.share, 'shareFile');
  await pressControl('Settings');

  await pressControl(/^Share error log/);

  expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ path: expect.stringMatching(/foredue-log\.txt$/) }));
});
