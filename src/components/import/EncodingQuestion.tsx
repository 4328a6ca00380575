import type { ReactElement } from 'react';

import { ChoiceRow, ListCard } from '@/components/design-system';
import type { EncodingPreview, TextEncoding } from '@/domain/import/files/textEncodings';
import { useLocalizer } from '@/i18n/useLocalizer';

interface EncodingQuestionProps {
  previews: EncodingPreview[];
  value: TextEncoding | undefined;
  onChange(encoding: TextEncoding): void;
}

/** Shows the file's own words in each possible encoding. */
export function EncodingQuestion({ previews, value, onChange }: EncodingQuestionProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <ListCard>
      {previews.map(({ encoding, sample }) => (
        <ChoiceRow
          key={encoding}
          title={sample}
          subtitle={t(`transfer.import.encoding.names.${encoding}`)}
          selected={encoding === value}
          onPress={() => onChange(encoding)}
        />
      ))}
    </ListCard>
  );
}
