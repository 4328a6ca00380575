import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, IconTile, Screen, Text } from '@/components/design-system';
import { type IconName, spacing } from '@/theme';

interface AuthScreenProps {
  icon: IconName;
  title: string;
  message: string;
  footer: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of a signed-out form. */
export function AuthScreen({ icon, title, message, footer, onBack, children }: AuthScreenProps): ReactElement {
  return (
    <Screen footer={footer} onBack={onBack}>
      <Column gap="sm" style={styles.header}>
        <IconTile icon={icon} tint="coral" size={52} />
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <Text color="body">{message}</Text>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm },
  title: { marginTop: spacing.xs },
});
