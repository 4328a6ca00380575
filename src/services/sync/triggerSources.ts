import type { ItemEvents } from '../items/types';
import type { SyncDependencies } from './dependencies';
import { createEventSocket } from './eventSocket';
import type { SyncTrigger } from './types';

interface TriggerHandlers {
  onTrigger(trigger: SyncTrigger): void;
  onDisconnect(): void;
}

export interface TriggerSubscription {
  /** False without a connection or in the background, where a retry would only cost battery. */
  canRetry(): boolean;
  unsubscribe(): void;
}

/** Reports every reason to sync, and holds the event socket open while the app is in use and connected. */
export async function subscribeToTriggers(
  dependencies: SyncDependencies,
  { onTrigger, onDisconnect }: TriggerHandlers,
): Promise<TriggerSubscription> {
  const { platform, database, items } = dependencies;
  const socket = createEventSocket(dependencies, (isRecovered) => onTrigger(isRecovered ? 'reconnect' : 'serverEvent'));
  let isConnected = await platform.network.isConnected();
  let isInForeground = platform.appState.getStatus() !== 'background';

  const isActive = (): boolean => isConnected && isInForeground;
  const updateSocket = (): void => (isActive() ? socket.connect() : socket.disconnect());

  function handleItemChange({ source }: ItemEvents['changed']): void {
    if (source === 'local') onTrigger('localChange');
  }

  function handleCorruptValues({ count }: { count: number }): void {
    platform.logger.logWarning('database.values_set_aside', { count });
    onTrigger('localChange');
  }

  items.events.on('changed', handleItemChange);
  database.events.on('corruptValuesSetAside', handleCorruptValues);
  const removeNetworkListener = platform.network.addListener((nextIsConnected) => {
    isConnected = nextIsConnected;
    updateSocket();
    if (isConnected) onTrigger('reconnect');
    else onDisconnect();
  });
  const removeAppStateListener = platform.appState.addListener((status) => {
    if (isInForeground === (status !== 'background')) return;
    isInForeground = !isInForeground;
    updateSocket();
    if (isInForeground) onTrigger('foreground');
  });
  updateSocket();
  if (!isConnected) onDisconnect();

  return {
    canRetry: isActive,
    unsubscribe() {
      items.events.off('changed', handleItemChange);
      database.events.off('corruptValuesSetAside', handleCorruptValues);
      removeNetworkListener();
      removeAppStateListener();
      socket.disconnect();
    },
  };
}
