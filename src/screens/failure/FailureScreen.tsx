import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button, EmptyState, LoadErrorState } from '@/components/design-system';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, spacing } from '@/theme';

interface FailureScreenProps {
  cause: 'storage' | 'crash';
  onRetry: () => void;
}

/** Replaces the whole app, so it uses no navigation and no service. */
export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      {cause === 'storage' ? (
        <LoadErrorState onRetry={onRetry} />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          tint="red"
          title={t('common.crashed.title')}
          message={t('common.crashed.message')}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      )}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
}));
