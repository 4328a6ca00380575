import { useLaunchIntent } from '@/hooks/reminders/useLaunchIntent';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { useSheets, useSnackbar } from '../design-system';
import { useLaunchIntentHandler } from './useLaunchIntentHandler';
import { usePermissionPrompt } from './usePermissionPrompt';

/** Acts on launch intents and asks for the notification permission. Render it after the signed-in navigator. */
export function ReminderHost(): null {
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const handleIntent = useLaunchIntentHandler();
  const { dismissAllSheets } = useSheets();
  useLaunchIntent((intent) => {
    // An intent for the focused screen causes no blur event.
    dismissAllSheets();
    handleIntent(intent).catch((error: unknown) => showSnackbar({ message: getErrorMessage(error) }));
  });
  usePermissionPrompt();
  return null;
}
