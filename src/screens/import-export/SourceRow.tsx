import type { ReactElement } from 'react';

import { ListRow } from '@/components/design-system';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ImportSource } from '@/services/import/importService';

/** Names a list or an archive, and says what it holds. */
export function SourceRow({ source, onPress }: { source: ImportSource; onPress?: () => void }): ReactElement {
  const { t } = useLocalizer();
  if (source.type !== 'table') {
    const subtitle = t('transfer.import.formats.archive');
    return (
      <ListRow icon="folder-zip-outline" tint="violet" title={source.file.name} subtitle={subtitle} onPress={onPress} />
    );
  }
  const { file, sheetName, table } = source;
  const details = [
    sheetName ? file.name : t(`transfer.import.formats.${table.format}`),
    t('transfer.import.rowCount', { count: table.rows.length }),
  ];
  return (
    <ListRow
      icon="file-table-outline"
      tint="green"
      title={sheetName || file.name}
      subtitle={details.join(' · ')}
      onPress={onPress}
    />
  );
}
