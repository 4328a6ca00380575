import { useLaunchIntent } from '@/hooks/reminders/useLaunchIntent';
import { useAction } from '@/hooks/useAction';

import { useSheets, useSnackbar } from '../design-system';
import { useLaunchIntentHandler } from './useLaunchIntentHandler';
import { usePausingPrompt } from './usePausingPrompt';
import { usePermissionPrompt } from './usePermissionPrompt';

/** Acts on launch intents and asks for what reminders need. Render it after the signed-in navigator. */
export function ReminderHost(): null {
  const intentHandling = useAction(useLaunchIntentHandler(), useSnackbar());
  const { dismissAllSheets } = useSheets();
  useLaunchIntent((intent) => {
    // An intent for the focused screen causes no blur event.
    dismissAllSheets();
    intentHandling.run(intent);
  });
  usePermissionPrompt();
  usePausingPrompt();
  return null;
}
