import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDiscardPrompt } from './design-system';

/**
 * Asks before the back button, the swipe or any other navigation removes a screen with unsaved input.
 * Call the returned `allowExit` before leaving after a save.
 */
export function useDiscardConfirmation(isDirty: boolean): { allowExit: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardPrompt();
  const isExitAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isExitAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    allowExit: () => {
      isExitAllowed.current = true;
    },
  };
}
