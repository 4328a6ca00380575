import * as ExpoQuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import { QUICK_ACTION_IDS, type QuickActionId, type QuickActions } from './types';

/** SF Symbols on iOS; on Android, the resources that the config plugin's `androidIcons` generates. */
const ICONS: Record<QuickActionId, { ios: string; android: string }> = {
  addItem: { ios: 'symbol:plus', android: 'shortcut_add' },
  scanDocument: { ios: 'symbol:doc.viewfinder', android: 'shortcut_scan' },
  expiringSoon: { ios: 'symbol:clock', android: 'shortcut_expiring' },
};

export function createQuickActionsAdapter(): QuickActions {
  return {
    setTitles: (titles) =>
      ExpoQuickActions.setItems(
        QUICK_ACTION_IDS.map((id) => ({ id, title: titles[id], icon: Platform.select(ICONS[id]) })),
      ),
    getLaunchActionId: () => ExpoQuickActions.initial?.id ?? null,
    addListener(listener) {
      const subscription = ExpoQuickActions.addListener((action) => listener(action.id));
      return () => subscription.remove();
    },
  };
}
