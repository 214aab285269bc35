import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '@/shared/api/context';
import { ApiError } from '@/shared/api/errors';
import { SECOND_MS } from '@/shared/time/clock';
import { useClock } from '@/shared/time/context';
import { requestCode } from '@/state/session';
import { useLanguage } from '@/state/settings';

/** The server's interval between two codes to one address. */
const RESEND_INTERVAL_SECONDS = 60;

export interface CodeRequest {
  send(onSent: () => void): void;
  isSending: boolean;
  error: Error | null;
  clearError(): void;
  /** When the server will send another code, in milliseconds on the corrected clock. */
  resendTime: number;
}

export function useCodeRequest(email: string): CodeRequest {
  const api = useApi();
  const clock = useClock();
  const language = useLanguage();
  const [resendTime, setResendTime] = useState(0);
  const delayResend = (seconds: number): void =>
    setResendTime(clock.getNow() + seconds * SECOND_MS);

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: () => requestCode(api, email, language),
    onSuccess: () => delayResend(RESEND_INTERVAL_SECONDS),
    onError(failure) {
      if (failure instanceof ApiError && failure.retryAfterSeconds) {
        delayResend(failure.retryAfterSeconds);
      }
    },
  });

  return {
    send: (onSent) => mutate(undefined, { onSuccess: () => onSent() }),
    isSending: isPending,
    error,
    clearError: reset,
    resendTime,
  };
}
