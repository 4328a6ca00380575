import { useState } from 'react';

import { hasApiErrorCode } from '@/api/ApiError';
import type { ChallengeResponse, CodeConfirmation } from '@/api/generated';
import { extractCodeDigits } from '@/domain/account/code';
import { useLocalizer } from '@/i18n/useLocalizer';

import { useAction } from '../useAction';
import { useAuth } from './useAuth';
import { useCountdown } from './useCountdown';

const INVALIDATED_CODE_ERRORS = ['code_attempts_exceeded', 'code_expired', 'challenge_not_found'];

interface CodeEntryOptions {
  challenge: ChallengeResponse;
  onSubmit(confirmation: CodeConfirmation): Promise<unknown>;
  /** Called instead of submitting when the last digit is typed. */
  onComplete?(): void;
}

export interface CodeEntry {
  code: string;
  codeLength: number;
  changeCode(text: string): void;
  submit(): void;
  isSubmitting: boolean;
  /** The server accepts no code until a new one is sent. */
  isInvalidated: boolean;
  errorMessage: string | undefined;
  resend(): void;
  isResending: boolean;
  isResent: boolean;
  resendDelaySeconds: number;
}

/** The state of one e-mailed code, from the moment it was sent. */
export function useCodeEntry({ challenge, onSubmit, onComplete }: CodeEntryOptions): CodeEntry {
  const { challengeId } = challenge;
  const { t } = useLocalizer();
  const auth = useAuth();
  const countdown = useCountdown(challenge.resendAfterSeconds);
  const [codeLength, setCodeLength] = useState(challenge.codeLength);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isInvalidated, setIsInvalidated] = useState(false);
  const [isResent, setIsResent] = useState(false);

  const submission = useAction(
    (submittedCode: string) => onSubmit({ challengeId, code: submittedCode }),
    ({ message, error }) => {
      const isCodeInvalidated = INVALIDATED_CODE_ERRORS.some((errorCode) => hasApiErrorCode(error, errorCode));
      if (isCodeInvalidated || hasApiErrorCode(error, 'wrong_code')) setCode('');
      setIsInvalidated(isCodeInvalidated);
      setErrorMessage(message);
    },
  );

  const resending = useAction(
    async () => {
      setIsResent(false);
      const resentChallenge = await auth.resendCode(challengeId);
      setCodeLength(resentChallenge.codeLength);
      setIsResent(true);
      setCode('');
      setIsInvalidated(false);
      setErrorMessage(undefined);
      countdown.restart(resentChallenge.resendAfterSeconds);
    },
    ({ message }) => setErrorMessage(message),
  );

  function submitCode(submittedCode: string): void {
    if (submission.isPending || isInvalidated) return;
    const isComplete = submittedCode.length === codeLength;
    setErrorMessage(isComplete ? undefined : t('account.code.incomplete', { length: codeLength }));
    if (isComplete) submission.run(submittedCode);
  }

  return {
    code,
    codeLength,
    changeCode(text) {
      const digits = extractCodeDigits(text, codeLength);
      if (digits === code) return;
      setCode(digits);
      setErrorMessage(undefined);
      if (digits.length < codeLength) return;
      if (onComplete) onComplete();
      else submitCode(digits);
    },
    submit: () => submitCode(code),
    isSubmitting: submission.isPending,
    isInvalidated,
    errorMessage,
    resend: resending.run,
    isResending: resending.isPending,
    isResent,
    resendDelaySeconds: countdown.remainingSeconds,
  };
}
