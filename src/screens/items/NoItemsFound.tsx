import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button, EmptyState, useTabBarClearance } from '@/components/design-system';
import type { ItemKind } from '@/domain/item';
import { useLocalizer } from '@/i18n/useLocalizer';
import { type IconName, spacing } from '@/theme';

const KIND_ICONS: Record<ItemKind, IconName> = {
  payment: 'wallet-outline',
  vehicle: 'car-outline',
  document: 'passport',
};

interface NoItemsFoundProps {
  /** The kind of which the user has no item; null when a search or a filter hides them. */
  emptyKind: ItemKind | null;
  onShowAll: () => void;
}

export function NoItemsFound({ emptyKind: kind, onShowAll }: NoItemsFoundProps): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const paddingBottom = useTabBarClearance();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ padding: spacing.xl, paddingBottom }}>
      {kind ? (
        <EmptyState
          icon={KIND_ICONS[kind]}
          title={t(`household.list.empty.${kind}`)}
          message={t(`household.list.emptyHint.${kind}`)}
        >
          <Button
            label={t('common.add')}
            onPress={() => navigation.navigate('ItemEditor', { initialFields: { kind } })}
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon="magnify"
          tint="neutral"
          title={t('items.list.noResultsTitle')}
          message={t('items.list.noResultsMessage')}
        >
          <Button variant="secondary" label={t('items.list.showAll')} onPress={onShowAll} />
        </EmptyState>
      )}
    </ScrollView>
  );
}
