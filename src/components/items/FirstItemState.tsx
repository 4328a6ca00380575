import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalizer } from '@/i18n/useLocalizer';
import { CATEGORY_STYLES } from '@/theme';

import { Button, Card, EmptyState, OverlappingTiles } from '../design-system';

/** What an account without items shows. */
export function FirstItemState(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const { streaming, passport, leasing } = CATEGORY_STYLES;
  return (
    <Card style={{ paddingBottom: 0 }}>
      <EmptyState
        title={t('items.empty.title')}
        message={t('items.empty.message')}
        illustration={<OverlappingTiles tiles={[streaming, passport, leasing]} />}
      >
        <Button label={t('common.addItem')} onPress={() => navigation.navigate('ItemEditor')} />
        <Button
          variant="secondary"
          label={t('household.start.title')}
          onPress={() => navigation.navigate('GettingStarted')}
        />
        <Button variant="text" label={t('items.empty.import')} onPress={() => navigation.navigate('Import')} />
      </EmptyState>
    </Card>
  );
}
