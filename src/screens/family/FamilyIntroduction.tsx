import type { ReactElement } from 'react';

import { Card, EmptyState, ListCard, ListRow, OverlappingTiles } from '@/components/design-system';
import { useLocalizer } from '@/i18n/useLocalizer';

const TILES = [
  { icon: 'face-woman-outline', tint: 'violet' },
  { icon: 'home-heart', tint: 'coral' },
  { icon: 'face-man-outline', tint: 'blue' },
] as const;

/** What a user without a group sees. */
export function FamilyIntroduction(): ReactElement {
  const { t } = useLocalizer();

  return (
    <>
      <Card>
        <EmptyState
          title={t('family.intro.title')}
          message={t('family.intro.message')}
          illustration={<OverlappingTiles tiles={TILES} />}
        />
      </Card>
      <ListCard>
        <ListRow
          icon="account-multiple-outline"
          tint="blue"
          title={t('family.intro.shareTitle')}
          subtitle={t('family.intro.shareMessage')}
        />
        <ListRow
          icon="lock-outline"
          tint="green"
          title={t('family.intro.privateTitle')}
          subtitle={t('family.intro.privateMessage')}
        />
        <ListRow
          icon="bell-outline"
          tint="amber"
          title={t('family.intro.remindTitle')}
          subtitle={t('family.intro.remindMessage')}
        />
      </ListCard>
    </>
  );
}
