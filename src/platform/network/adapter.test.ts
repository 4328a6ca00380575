import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { AppState } from 'react-native';

import { createNetworkAdapter } from './adapter';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network/build/Network.types'),
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('a local network without internet counts as connected', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await createNetworkAdapter().isConnected()).toBe(true);
});

test('reports a change of connection and skips a repeated state', () => {
  const listener = jest.fn();
  createNetworkAdapter().addListener(listener);
  const [emit] = jest.mocked(addNetworkStateListener).mock.calls[0]!;

  emit({ isConnected: true, type: NetworkStateType.WIFI });
  emit({ isConnected: true, type: NetworkStateType.WIFI, isInternetReachable: true });
  emit({ isConnected: true, type: NetworkStateType.CELLULAR });
  emit({ isConnected: false, type: NetworkStateType.NONE });

  expect(listener.mock.calls).toEqual([[true], [true], [false]]);
});

test('reports a connection that returned without an event when the app becomes active', async () => {
  const listener = jest.fn();
  createNetworkAdapter().addListener(listener);
  jest.mocked(addNetworkStateListener).mock.calls[0]![0]({ isConnected: false, type: NetworkStateType.NONE });
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true, type: NetworkStateType.WIFI });

  jest.mocked(AppState.addEventListener).mock.calls[0]![1]('active');
  await Promise.resolve();

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
