import { type ReactElement, type ReactNode, useState } from 'react';

import { Column, Icon, ListCard, ListRow, Section } from '@/components/design-system';
import type { ItemFormValues } from '@/domain/itemForm/values';
import type { IconName } from '@/theme';

import type { ItemFormProps } from './types';

interface FoldedGroupProps extends Pick<ItemFormProps, 'values' | 'errors'> {
  icon: IconName;
  title: string;
  /** Names what the group holds. */
  summary: string;
  /** The group starts open when one of these has a value, and opens when one has an error. */
  fieldNames: readonly (keyof ItemFormValues)[];
  children: ReactNode;
}

export function FoldedGroup({
  icon,
  title,
  summary,
  fieldNames,
  values,
  errors,
  children,
}: FoldedGroupProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const hasContent = fieldNames.some((name) => {
    const value = values[name];
    return errors[name] || (Array.isArray(value) ? value.length > 0 : value);
  });
  // It stays open when the user clears the last value.
  if (hasContent && !isOpen) setIsOpen(true);

  return isOpen ? (
    <Section title={title}>
      <Column gap="lg">{children}</Column>
    </Section>
  ) : (
    <ListCard>
      <ListRow
        icon={icon}
        title={title}
        subtitle={summary}
        trailing={<Icon name="chevron-down" size={20} color="muted" />}
        onPress={() => setIsOpen(true)}
      />
    </ListCard>
  );
}
