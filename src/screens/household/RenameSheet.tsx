import type { ReactElement } from 'react';

import type { SheetProps } from '@/components/design-system';
import { SubjectNameSheet } from '@/components/household/SubjectNameSheet';
import type { Item } from '@/domain/item';
import type { Subject } from '@/domain/subjects';
import { useSubjects } from '@/hooks/items/useSubjects';
import { useLocalizer } from '@/i18n/useLocalizer';

interface RenameSheetProps extends SheetProps {
  subject: Subject<Item>;
  /** Receives the subject's items at the time of saving, which a sync can have changed since the sheet opened. */
  onSave: (items: Item[], name: string) => Promise<unknown>;
}

export function RenameSheet({ subject, onSave, close }: RenameSheetProps): ReactElement {
  const { t } = useLocalizer();
  const items = useSubjects(subject.kind).find(({ key }) => key === subject.key)?.items ?? [];
  return (
    <SubjectNameSheet
      kind={subject.kind}
      title={t('household.subjects.rename')}
      subtitle={subject.name}
      currentName={subject.name}
      onSave={(name) => onSave(items, name)}
      close={close}
    />
  );
}
