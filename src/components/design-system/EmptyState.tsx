import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalizer } from '@/i18n/useLocalizer';
import { type IconName, spacing, type TintName } from '@/theme';

import { Button } from './Button';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon?: IconName;
  tint?: TintName;
  /** Replaces the icon tile. */
  illustration?: ReactNode;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tint = 'coral',
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" align="center" style={styles.container}>
      {illustration ?? (icon && <IconTile icon={icon} tint={tint} size={64} />)}
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="body" align="center">
          {message}
        </Text>
      </Column>
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

/** The state of a screen whose data could not be read from the phone's database. */
export function LoadErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useLocalizer();
  return (
    <EmptyState
      icon="database-alert-outline"
      tint="red"
      title={t('common.loadFailed.title')}
      message={t('common.loadFailed.message')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  // The automatic margins centre it in the free space of a screen.
  container: { marginVertical: 'auto', paddingVertical: spacing.lg, paddingHorizontal: spacing.sm },
  text: { alignSelf: 'stretch' },
  actions: { alignSelf: 'stretch' },
});
