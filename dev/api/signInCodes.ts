import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/shared/time/clock';

import type { ApiContext } from './context';
import { createFieldError, ProblemError } from './responses';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;

export interface SignInCodes {
  sendCode(email: string): void;
  /** Uses the code up, or throws the problem that refuses it. */
  redeemCode(email: string, code: string): void;
  getLastCode(email: string): string;
}

interface IssuedCode {
  code: string;
  expiresAt: number;
  attemptCount: number;
  isUsed: boolean;
}

interface RateLimit {
  assertAvailable(subject: string): void;
  countEvent(subject: string): void;
}

function createRateLimit(getTime: () => number, maxCount: number, windowMs: number): RateLimit {
  const counters = new Map<string, { eventCount: number; expiresAt: number }>();
  const getCounter = (subject: string): { eventCount: number; expiresAt: number } => {
    const counter = counters.get(subject);
    const isCurrent = counter !== undefined && counter.expiresAt > getTime();
    return isCurrent ? counter : { eventCount: 0, expiresAt: getTime() + windowMs };
  };

  return {
    assertAvailable(subject) {
      const { eventCount, expiresAt } = getCounter(subject);
      if (eventCount < maxCount) return;
      const detail = `the limit is ${maxCount} in ${windowMs / 1000} s`;
      const retryAfterSeconds = Math.ceil((expiresAt - getTime()) / 1000);
      throw new ProblemError(429, 'rate_limited', detail, { retryAfterSeconds });
    },
    countEvent(subject) {
      const { eventCount, expiresAt } = getCounter(subject);
      counters.set(subject, { eventCount: eventCount + 1, expiresAt });
    },
  };
}

function createCodeError(problemCode: string, detail: string): ProblemError {
  return new ProblemError(401, problemCode, detail, { field: 'code' });
}

/** Has the server's limits per e-mail address, and none per IP address. */
export function createSignInCodes({ getTime, sendSignInCode }: ApiContext): SignInCodes {
  const issuedByEmail = new Map<string, IssuedCode>();
  const sendLimits = [createRateLimit(getTime, 5, HOUR_MS), createRateLimit(getTime, 1, MINUTE_MS)];
  const failureLimit = createRateLimit(getTime, 20, DAY_MS);

  return {
    sendCode(email) {
      sendLimits.forEach((limit) => limit.assertAvailable(email));
      sendLimits.forEach((limit) => limit.countEvent(email));
      const code = String(Math.floor(Math.random() * 1_000_000)).padStart(6, '0');
      const expiresAt = getTime() + CODE_LIFETIME_MS;
      issuedByEmail.set(email, { code, expiresAt, attemptCount: 0, isUsed: false });
      sendSignInCode(email, code);
    },

    redeemCode(email, code) {
      if (!/^\d{6}$/.test(code)) throw createFieldError('code', 'must be 6 digits');
      const issued = issuedByEmail.get(email);
      if (!issued || issued.isUsed) throw createCodeError('invalid_code', 'code is not in use');
      if (issued.expiresAt <= getTime()) throw createCodeError('code_expired', 'code has expired');
      if (issued.attemptCount >= MAX_ATTEMPT_COUNT) {
        throw createCodeError('too_many_attempts', `code has had ${MAX_ATTEMPT_COUNT} attempts`);
      }
      failureLimit.assertAvailable(email);
      issued.attemptCount += 1;
      if (code !== issued.code) {
        failureLimit.countEvent(email);
        throw createCodeError('invalid_code', 'code is wrong');
      }
      issued.isUsed = true;
    },

    getLastCode(email) {
      const issued = issuedByEmail.get(email);
      if (!issued) throw new Error(`no code was sent to ${email}`);
      return issued.code;
    },
  };
}
