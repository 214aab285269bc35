import type { TFunction } from 'i18next';

import { ApiError } from '@/shared/api/errors';

const EXPLAINED_CODES = [
  'invalid_request',
  'invalid_code',
  'code_expired',
  'too_many_attempts',
  'mail_failed',
  'network',
] as const;

export function getErrorCode(error: Error | null): string | null {
  return error instanceof ApiError ? error.code : null;
}

export function describeSignInError(t: TFunction<'account'>, error: Error | null): string | null {
  if (error === null) return null;
  if (error instanceof ApiError && error.code === 'rate_limited') {
    const minutes = Math.ceil((error.retryAfterSeconds || 60) / 60);
    return minutes <= 60
      ? t('signIn.errors.waitMinutes', { count: minutes })
      : t('signIn.errors.waitHours', { hours: Math.ceil(minutes / 60) });
  }
  const code = EXPLAINED_CODES.find((explained) => explained === getErrorCode(error));
  return t(`signIn.errors.${code ?? 'other'}`);
}
