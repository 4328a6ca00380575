import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useLocalizer } from '@/i18n/useLocalizer';

import { useDialogs } from './design-system';

/**
 * Asks before the back button, the swipe or any other navigation removes a screen with unsaved input.
 * Call the returned `allowExit` before leaving after a save.
 */
export function useDiscardConfirmation(isDirty: boolean): { allowExit: () => void } {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const { t } = useLocalizer();
  const isExitAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const isConfirmed =
      isExitAllowed.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.keep'),
        destructive: true,
      }));
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return {
    allowExit: () => {
      isExitAllowed.current = true;
    },
  };
}
