import type { ReactElement, ReactNode } from 'react';

import { Logo } from '@/components/account/Logo';
import { Column, Screen, Text } from '@/components/design-system';
import { sizes, spacing } from '@/theme';

interface AuthScreenProps {
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of a signed-out form. */
export function AuthScreen({ title, message, footer, children }: AuthScreenProps): ReactElement {
  return (
    <Screen footer={footer} trailing={<Logo size={sizes.touchTarget} />}>
      <Column gap="sm" style={{ paddingVertical: spacing.sm }}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="body">{message}</Text>
      </Column>
      {children}
    </Screen>
  );
}
