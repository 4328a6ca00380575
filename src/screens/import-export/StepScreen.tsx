import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, Screen, Text } from '@/components/design-system';
import { ImportErrorBanner } from '@/components/import/ImportErrorBanner';
import { LabelledProgress } from '@/components/LabelledProgress';
import type { ImportFlow } from '@/hooks/import-export/useImportFlow';
import { useLocalizer } from '@/i18n/useLocalizer';
import { type IconName, spacing } from '@/theme';

interface StepScreenProps {
  flow: ImportFlow;
  step: 'start' | 'encoding' | 'choice' | 'mapping' | 'questions';
  action?: { label: string; icon?: IconName; disabled?: boolean; onPress: () => void };
  children: ReactNode;
}

/** The frame of each import step before the preview. */
export function StepScreen({ flow, step, action, children }: StepScreenProps): ReactElement {
  const { t } = useLocalizer();
  const footer =
    flow.progress === null ? (
      action && <Button {...action} loading={flow.isBusy} />
    ) : (
      <>
        <LabelledProgress label={t('transfer.import.reading')} progress={flow.progress} />
        <Button variant="text" label={t('common.cancel')} onPress={flow.cancelReading} />
      </>
    );
  return (
    <Screen title={t('transfer.import.title')} footer={footer}>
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
