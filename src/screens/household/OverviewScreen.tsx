import { type ReactElement, useState } from 'react';

import { ListCard, SwitchRow, useSnackbar } from '@/components/design-system';
import { LoadedItems } from '@/components/items/LoadedItems';
import type { Item } from '@/domain/item';
import { useShareOverview } from '@/hooks/household/usePrintouts';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

import { ItemPicker } from './ItemPicker';

export function OverviewScreen(): ReactElement {
  const { t } = useLocalizer();
  const [includesNumbers, setIncludesNumbers] = useState(true);
  const shareOverview = useShareOverview();
  const sharing = useAction((items: Item[]) => shareOverview(items, includesNumbers), useSnackbar());
  const title = t('household.overview.title');
  return (
    <LoadedItems title={title}>
      {(items) => (
        <ItemPicker
          title={title}
          items={items}
          isPreselected={() => true}
          header={
            <ListCard>
              <SwitchRow
                title={t('household.overview.includeNumbers')}
                value={includesNumbers}
                onValueChange={setIncludesNumbers}
              />
            </ListCard>
          }
          getSubmitLabel={(count) => t('household.overview.create', { count })}
          action={sharing}
        />
      )}
    </LoadedItems>
  );
}
