import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, Screen, Text } from '@/components/design-system';
import type { ImportFlow } from '@/hooks/transfer/useImportFlow';
import { useLocalizer } from '@/i18n/useLocalizer';
import { type IconName, spacing } from '@/theme';

import { ImportErrorBanner } from './ImportErrorBanner';

interface StepScreenProps {
  flow: ImportFlow;
  step: 'start' | 'mapping' | 'questions';
  action: { label: string; icon?: IconName; disabled?: boolean; onPress: () => void };
  children: ReactNode;
}

/** The frame of each import step before the preview. */
export function StepScreen({ flow, step, action, children }: StepScreenProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <Screen title={t('transfer.import.title')} footer={<Button {...action} loading={flow.isBusy} />}>
      <ImportErrorBanner error={flow.error} />
      <Column gap="xs" style={styles.heading}>
        <Text role="heading" variant="heading">
          {t(`transfer.import.${step}.title`)}
        </Text>
        <Text variant="small" color="body">
          {t(`transfer.import.${step}.message`)}
        </Text>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm },
});
