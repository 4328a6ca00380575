import { useFamily } from '@/hooks/family/useFamily';
import { useLocalizer } from '@/i18n/useLocalizer';

import { useSheets } from '../design-system';
import { PersonAvatar } from './PersonAvatar';

/** Returns a function that resolves to a member's id, to null for everyone, or to undefined when dismissed. */
export function useResponsibleChoice(): (
  subtitle: string,
  selectedUserId?: string | null,
) => Promise<string | null | undefined> {
  const { t } = useLocalizer();
  const { group } = useFamily();
  const { choose } = useSheets();
  return (subtitle, selectedValue) =>
    choose<string | null>({
      title: t('household.tasks.responsible'),
      subtitle,
      message: t('household.tasks.responsibleHint'),
      selectedValue,
      options: [
        { value: null, title: t('household.tasks.everyone'), icon: 'account-multiple-outline' },
        ...(group?.members ?? []).map(({ userId, displayName }) => ({
          value: userId,
          title: displayName,
          leading: <PersonAvatar name={displayName} size={38} />,
        })),
      ],
    });
}
