import { useAppServices, useUserServices } from '@/context/ServicesContext';
import { addMonths } from '@/domain/dates';
import { useToday } from '@/hooks/useToday';

import { useReminderState } from './useReminderState';

/** Android pauses an app after about three months without use. */
const SAFE_MONTH_COUNT = 2;

interface AppPausing {
  /** The system stops an unused app's alarms. It does not tell whether the user has turned that off. */
  isPossible: boolean;
  /** A reminder lies far ahead, no e-mail can replace it, and the user has not been asked yet. */
  shouldPrompt: boolean;
  openSettings(): Promise<void>;
  dismissPrompt(): Promise<void>;
}

export function useAppPausing(): AppPausing {
  const { systemSettings } = useAppServices().platform;
  const { hasAccount, reminders } = useUserServices();
  const safeDate = addMonths(useToday(), SAFE_MONTH_COUNT);
  const isAtRisk = useReminderState(
    ({ result, hasPromptedForPausing }) =>
      !hasPromptedForPausing && result?.permission === 'granted' && result.plan.some(({ date }) => date > safeDate),
  );
  return {
    isPossible: systemSettings.pausesUnusedApps,
    shouldPrompt: systemSettings.pausesUnusedApps && !hasAccount && isAtRisk,
    openSettings: () => systemSettings.open(),
    dismissPrompt: reminders.dismissPausingPrompt,
  };
}
