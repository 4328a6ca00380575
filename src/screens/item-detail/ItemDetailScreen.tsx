import type { ReactElement } from 'react';

import { Button, EmptyState, LoadErrorState, LoadingState, Screen } from '@/components/design-system';
import { useItemCommands } from '@/components/items/useItemCommands';
import { useItem } from '@/hooks/items/useItems';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

import { ItemDetail } from './ItemDetail';

export function ItemDetailScreen({ navigation, route }: ScreenProps<'ItemDetail'>): ReactElement {
  const { t } = useLocalizer();
  const { applyChanges } = useItemCommands();
  const { data: item, isError, refetch } = useItem(route.params.itemId);

  if (item && !item.deleted) return <ItemDetail key={item.id} item={item} />;
  return (
    <Screen>
      {isError && <LoadErrorState onRetry={refetch} />}
      {!isError && item === undefined && <LoadingState heroHeight={260} rowCount={2} />}
      {item === null && (
        <EmptyState
          icon="eye-off-outline"
          tint="neutral"
          title={t('items.detail.missingTitle')}
          message={t('items.detail.missingMessage')}
        >
          <Button
            variant="secondary"
            label={t('items.list.showAll')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Items' })}
          />
        </EmptyState>
      )}
      {item && (
        <EmptyState
          icon="trash-can-outline"
          tint="neutral"
          title={t('items.detail.deletedTitle')}
          message={t('items.detail.deletedMessage')}
        >
          <Button
            variant="secondary"
            label={t('items.detail.restore')}
            onPress={() => applyChanges(item, { deleted: false }, t('items.detail.restored'))}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
