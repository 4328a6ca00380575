import type { ReactElement } from 'react';

import { useLaunchIntent } from '@/hooks/reminders/useLaunchIntent';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { useSnackbar } from '../design-system';
import { PermissionPrompt } from './PermissionPrompt';
import { useLaunchIntentHandler } from './useLaunchIntentHandler';

/** Acts on launch intents and asks for the notification permission. Render it after the signed-in navigator. */
export function ReminderHost(): ReactElement {
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const handleIntent = useLaunchIntentHandler();
  useLaunchIntent((intent) => {
    handleIntent(intent).catch((error: unknown) => showSnackbar({ message: getErrorMessage(error) }));
  });
  return <PermissionPrompt />;
}
