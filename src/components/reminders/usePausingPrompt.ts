import { useEffect, useEffectEvent } from 'react';

import { useAppPausing } from '@/hooks/reminders/useAppPausing';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

import { useHasOpenSheet, useSheets, useSnackbar } from '../design-system';

/** Asks once to turn off Android's pausing of unused apps. Waits until no sheet is open. */
export function usePausingPrompt(): void {
  const { t } = useLocalizer();
  const { confirm } = useSheets();
  const hasOpenSheet = useHasOpenSheet();
  const { shouldPrompt, openSettings, dismissPrompt } = useAppPausing();
  const prompting = useAction(async () => {
    const isAccepted = await confirm({
      title: t('reminders.pausing.promptTitle'),
      message: t('reminders.pausing.message'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    await dismissPrompt();
    if (isAccepted) await openSettings();
  }, useSnackbar());

  const showPrompt = useEffectEvent(() => prompting.run());
  useEffect(() => {
    if (shouldPrompt && !hasOpenSheet) showPrompt();
  }, [shouldPrompt, hasOpenSheet]);
}
