import * as ExpoQuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import { createQuickActionsAdapter } from './adapter';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'scanDocument', title: 'Scan document' },
  setItems: jest.fn(),
  addListener: jest.fn(),
}));

const library = jest.mocked(ExpoQuickActions);

test("sets the three actions with the platform's icons", async () => {
  const icons = Platform.select({
    ios: ['symbol:plus', 'symbol:doc.viewfinder', 'symbol:clock'],
    default: ['shortcut_add', 'shortcut_scan', 'shortcut_expiring'],
  });

  await createQuickActionsAdapter().setTitles({ addItem: 'Add', scanDocument: 'Scan', expiringSoon: 'Expiring' });

  expect(library.setItems).toHaveBeenCalledWith([
    { id: 'addItem', title: 'Add', icon: icons[0] },
    { id: 'scanDocument', title: 'Scan', icon: icons[1] },
    { id: 'expiringSoon', title: 'Expiring', icon: icons[2] },
  ]);
});

test('returns the id of the action that launched the app', () => {
  expect(createQuickActionsAdapter().getLaunchActionId()).toBe('scanDocument');
});

test('passes the id of a selected action to the listener', () => {
  const listener = jest.fn();
  createQuickActionsAdapter().addListener(listener);

  library.addListener.mock.calls[0]?.[0]({ id: 'addItem', title: 'Add item' });

  expect(listener).toHaveBeenCalledWith('addItem');
});
