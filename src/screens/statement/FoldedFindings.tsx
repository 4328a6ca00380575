import { type ReactElement, type ReactNode, useState } from 'react';

import { Column, Icon, ListCard, RowFrame, Text } from '@/components/design-system';

interface FoldedFindingsProps {
  title: string;
  subtitle: string;
  isInitiallyOpen: boolean;
  children: ReactNode;
}

export function FoldedFindings({ title, subtitle, isInitiallyOpen, children }: FoldedFindingsProps): ReactElement {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <Column gap="sm">
      <ListCard>
        <RowFrame label={`${title}, ${subtitle}`} aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
          <Column fill>
            <Text variant="bodyBold">{title}</Text>
            <Text variant="small" color="muted">
              {subtitle}
            </Text>
          </Column>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={24} color="muted" />
        </RowFrame>
      </ListCard>
      {isOpen && children}
    </Column>
  );
}
