import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useLocalizer } from '@/i18n/useLocalizer';
import { spacing } from '@/theme';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { RowFrame } from './RowFrame';
import { Text } from './Text';

interface FieldRowProps {
  label: string;
  value: string | null;
  placeholder?: string;
  error?: string;
  /** Without it the field is read-only. */
  onPress?: () => void;
}

/** A form field whose value is chosen in a sheet. */
export function FieldRow({ label, value, placeholder, error, onPress }: FieldRowProps): ReactElement {
  const { t } = useLocalizer();
  const valueText = value ?? placeholder ?? t('common.notSet');

  function handlePress(): void {
    // An input that kept the focus would reopen the keyboard, and scroll back to itself, after the sheet.
    Keyboard.dismiss();
    onPress?.();
  }

  return (
    <RowFrame label={[label, valueText, error].filter(Boolean).join(', ')} onPress={onPress && handlePress}>
      <Column fill gap="xs">
        <Row wrap style={{ columnGap: spacing.md }}>
          <Text variant="bodyMedium" style={{ flexGrow: 1 }}>
            {label}
          </Text>
          <Text variant={value ? 'bodyBold' : 'body'} color={value ? 'heading' : 'muted'}>
            {valueText}
          </Text>
        </Row>
        <FieldError message={error} />
      </Column>
      {onPress && <Icon name="chevron-right" size={20} color="muted" />}
    </RowFrame>
  );
}
