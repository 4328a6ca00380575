import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { App } from '@/App';
import { ItemMark } from '@/components/items/ItemMark';
import { buildItem } from '@/domain/testing/buildItem';
import { getAppServices } from '@/services/createAppServices';

import { createInMemoryServer } from '../../../dev/inMemoryServer/createInMemoryServer';
import { createTestDevice } from '../../../dev/testing/createTestDevice';

jest.mock('@/components/items/ItemMark', () => ({
  ItemMark: jest.fn(jest.requireActual('@/components/items/ItemMark').ItemMark),
}));

// Its gestures need the real worklet runtime.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => {
  return ({ children }: PropsWithChildren) => children;
});

test('saving and syncing one edit renders only that row again', async () => {
  jest.useFakeTimers({ now: Date.parse('2027-02-10T12:00:00Z') });
  const server = createInMemoryServer();
  const device = await createTestDevice({ server, account: server.account });
  const [, gym] = await device.userServices.items.createItems(
    ['Car', 'Gym', 'Rent'].map((name) => buildItem({ name })),
  );
  await device.close();
  await render(<App platform={device.platform} />);
  await fireEvent.press(await screen.findByLabelText('Items'));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const { items } = (await getAppServices(device.platform)).session.store.getState().userServices!;
  jest.mocked(ItemMark).mockClear();

  await act(() => items.updateItem(gym!.id, { name: 'Gym Plus' }));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  const renderedNames = jest.mocked(ItemMark).mock.calls.map(([{ item }]) => item.name);
  expect(new Set(renderedNames)).toEqual(new Set(['Gym Plus']));
});
