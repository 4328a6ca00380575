import { act, screen } from '@testing-library/react-native';

import { pressControl, renderApp, TIMEOUT } from '../../../dev/testing/renderApp';

test('signing out warns an unverified user that a reset brings no item back', async () => {
  const { platform, services } = await renderApp();
  await act(async () => {
    platform.network.setConnected(false);
    await services.session.updateUser({ ...services.session.store.getState().user!, emailVerified: false });
  });
  await pressControl('Your account');

  await pressControl('Sign out');

  await screen.findByText('Sign out?', {}, TIMEOUT);
  expect(screen.getByText(/a password reset can't bring back your items/)).toBeOnTheScreen();
});
