import { act, screen } from '@testing-library/react-native';

import type { FamilyGroupResponse, FamilyResponse } from '@/api/generated';

import { settleResponse } from '../../../dev/fakes/network';
import { pressControl, renderApp, type RenderedApp, TIMEOUT } from '../../../dev/testing/renderApp';

function buildGroup(ownerId: string, memberIds: string[]): FamilyGroupResponse {
  const members = [ownerId, ...memberIds].map((userId) => ({
    userId,
    displayName: userId === ownerId ? 'Olga' : 'Tomas',
    email: null,
    role: userId === ownerId ? ('owner' as const) : ('member' as const),
  }));
  return { id: 'group', ownerId, createdAt: '2027-01-01T00:00:00Z', members, invites: [] };
}

async function receiveFamily({ platform, userServices }: RenderedApp, family: Partial<FamilyResponse>): Promise<void> {
  const response = { group: null, receivedInvites: [], handovers: [], ...family };
  platform.network.interceptNextRequest('/family', async (_send, request) => settleResponse(request, 200, response));
  await act(() => userServices.sync.synchronize());
}

const INVITE = { id: 'invite', inviterEmailVerified: true, expiresAt: '2027-02-20T00:00:00Z' };

test('an invite without its sender cannot be accepted', async () => {
  await receiveFamily(await renderApp(), { receivedInvites: [{ ...INVITE, inviterName: null, inviterEmail: null }] });

  expect(await screen.findByLabelText('See who it is', {}, TIMEOUT)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Accept')).toBeNull();
});

test('accepting an invite asks before it deletes a family of one', async () => {
  const app = await renderApp();
  const receivedInvites = [{ ...INVITE, inviterName: 'Jan', inviterEmail: 'jan@example.com' }];
  await receiveFamily(app, { group: buildGroup(app.userServices.userId, []), receivedInvites });

  await pressControl('Accept');

  expect(await screen.findByText('Join this family instead?', {}, TIMEOUT)).toBeOnTheScreen();
});

test('leaving asks first when an edit could not be sent', async () => {
  const app = await renderApp([{ name: 'Rent', category: 'rent', nextDate: '2027-03-01' }]);
  await receiveFamily(app, { group: buildGroup('owner', [app.userServices.userId]) });
  await act(async () => {
    app.platform.network.setConnected(false);
    await app.userServices.items.updateItem(app.createdItems[0]!.id, { notes: 'Unsent' });
  });
  await pressControl(/^Settings/);
  await pressControl(/^Family/);
  await pressControl('Leave family');
  await screen.findByText('You lose', {}, TIMEOUT);

  await pressControl('Leave family');

  expect(await screen.findByText('1 unsent change', {}, TIMEOUT)).toBeOnTheScreen();
  expect(app.platform.network.requests).not.toContain('POST /family/leave');
});

test('an open confirmation stops deleting the family once its hand-over is accepted', async () => {
  const app = await renderApp();
  await receiveFamily(app, { group: buildGroup(app.userServices.userId, ['partner']) });
  await pressControl(/^Settings/);
  await pressControl(/^Family/);
  await pressControl('Leave and delete family');
  await screen.findByText('Delete this family?', {}, TIMEOUT);

  await receiveFamily(app, { group: buildGroup('partner', [app.userServices.userId]) });

  expect(await screen.findByText('Leave this family?', {}, TIMEOUT)).toBeOnTheScreen();
});

test("the owner's phone offers to invite everyone again after a restore", async () => {
  const { userServices } = await renderApp();
  const dissolvedGroup = { ownerEmail: 'eva@example.com', emails: ['tomas@example.com'] };

  await act(async () => userServices.family.store.setState({ dissolvedGroup }));

  expect(await screen.findByLabelText('Invite everyone again', {}, TIMEOUT)).toBeOnTheScreen();
});

test('another user of the phone does not see the dissolved family', async () => {
  const { userServices } = await renderApp();
  const dissolvedGroup = { ownerEmail: 'olga@example.com', emails: ['tomas@example.com'] };

  await act(async () => userServices.family.store.setState({ dissolvedGroup }));

  expect(screen.queryByLabelText('Invite everyone again')).toBeNull();
});
