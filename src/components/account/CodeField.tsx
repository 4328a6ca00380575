import type { ReactElement } from 'react';

import { Button, Column, FieldError, Text } from '@/components/design-system';
import type { CodeEntry } from '@/hooks/account/useCodeEntry';
import { useLocalizer } from '@/i18n/useLocalizer';
import { sizes } from '@/theme';

import { CodeInput } from './CodeInput';

/** The boxes of an e-mailed code, with its error and the resend button. */
export function CodeField({ entry }: { entry: CodeEntry }): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const { errorMessage, isInvalidated, resendDelaySeconds } = entry;

  return (
    <Column gap="sm">
      <CodeInput
        // Mounting again returns the focus after a resend.
        key={String(isInvalidated)}
        label={t('account.code.label', { length: entry.codeLength })}
        length={entry.codeLength}
        value={entry.code}
        onChangeText={entry.changeCode}
        isInvalid={!!errorMessage}
        isDisabled={isInvalidated}
      />
      <FieldError message={errorMessage} />
      {entry.isResent && !errorMessage && (
        <Text role="status" variant="small" tint="green">
          {t('account.code.resent')}
        </Text>
      )}
      {resendDelaySeconds > 0 ? (
        <Column justify="center" style={{ minHeight: sizes.touchTarget }}>
          <Text variant="smallMedium" color="muted" align="center">
            {t('account.code.resendIn', { seconds: formatNumber(resendDelaySeconds) })}
          </Text>
        </Column>
      ) : (
        <Button
          compact
          variant="secondary"
          icon="refresh"
          label={t('account.code.resend')}
          loading={entry.isResending}
          onPress={entry.resend}
        />
      )}
    </Column>
  );
}

/** The last digit submits by itself; this button repeats a request that failed. */
export function CodeConfirmButton({ entry }: { entry: CodeEntry }): ReactElement {
  const { t } = useLocalizer();
  return (
    <Button
      label={t('account.code.confirm')}
      disabled={entry.isInvalidated}
      loading={entry.isSubmitting}
      onPress={entry.submit}
    />
  );
}
