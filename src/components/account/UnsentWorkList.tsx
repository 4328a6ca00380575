import type { ReactElement } from 'react';

import { ListCard, ListRow } from '@/components/design-system';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { UnsentWork } from '@/services/account/accountService';

export function UnsentWorkList({ changeCount, pdfCount }: UnsentWork): ReactElement {
  const { t } = useLocalizer();
  return (
    <ListCard>
      {changeCount > 0 && (
        <ListRow
          icon="pencil-outline"
          tint="amber"
          title={t('account.signOut.unsentChanges', { count: changeCount })}
        />
      )}
      {pdfCount > 0 && (
        <ListRow icon="file-document-outline" tint="red" title={t('account.signOut.unsentPdfs', { count: pdfCount })} />
      )}
    </ListCard>
  );
}
