import { type ReactElement, useState } from 'react';

import { EmptyState, LoadErrorState, LoadingState, Screen } from '@/components/design-system';
import type { Item } from '@/domain/item';
import { useNewItemVisibility } from '@/hooks/household/useNewItemVisibility';
import { useItem } from '@/hooks/items/useItems';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

import { ItemEditor } from './ItemEditor';

export function ItemEditorScreen({ route }: ScreenProps<'ItemEditor'>): ReactElement {
  const { itemId, kind, initialFields, scan } = route.params ?? {};
  const visibilityFields = useNewItemVisibility();
  return itemId ? (
    <ExistingItemEditor itemId={itemId} />
  ) : (
    <ItemEditor
      item={null}
      initialFields={{ ...visibilityFields, ...(kind && { kind }), ...initialFields }}
      scan={scan}
    />
  );
}

function ExistingItemEditor({ itemId }: { itemId: string }): ReactElement {
  const { t } = useLocalizer();
  const { data, isError, refetch } = useItem(itemId);
  // The last known item, so that the form and its input stay when another phone takes the item away.
  const [item, setItem] = useState<Item | null>(null);
  if (data && data !== item) setItem(data);

  if (item) return <ItemEditor item={item} />;
  return (
    <Screen title={t('items.editor.editTitle')} backButton="close">
      {isError && <LoadErrorState onRetry={refetch} />}
      {!isError && data === undefined && <LoadingState />}
      {data === null && (
        <EmptyState
          icon="eye-off-outline"
          tint="neutral"
          title={t('items.detail.missingTitle')}
          message={t('items.detail.missingMessage')}
        />
      )}
    </Screen>
  );
}
