// Sends and checks one-time codes. The limits per e-mail are stored in the database, so replicas share them.
import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { DAY_MS } from '@workmark/domain';
import { getAgeMs, getTimestamp, HOUR_MS, MINUTE_MS } from '../clock.js';
import { ApiError } from '../errors.js';
import { buildSignInMessage } from '../mail/messages.js';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_SENDS_PER_HOUR = 5;
const MAX_FAILURES_PER_DAY = 20;

const FAILURE_MESSAGES = {
  code_invalid: 'code does not match the latest code sent to email',
  code_expired: `code is older than ${CODE_LIFETIME_MS / MINUTE_MS} minutes`,
  code_voided: `code is void after ${MAX_ATTEMPTS_PER_CODE} failed attempts`,
};

export function createSignInCodeService({ config, database, mailer, clock }) {
  function computeHmac(email, code) {
    return createHmac('sha256', config.authSecret).update(`${email}:${code}`).digest('hex');
  }

  /** Runs `callback(state, saveState)` in a transaction that locks `email`. The state lists only recent times. */
  function updateState(email, callback) {
    return database.runTransaction(async ({ users, signInCodes }) => {
      await users.lockEmail(email);
      const stored = await signInCodes.findByEmail(email);
      const state = {
        ...(stored ?? { email, codeHmac: null, issuedAt: getTimestamp(clock), attemptCount: 0 }),
        sendTimes: stored?.sendTimes.filter((time) => getAgeMs(clock, time) < HOUR_MS) ?? [],
        failureTimes: stored?.failureTimes.filter((time) => getAgeMs(clock, time) < DAY_MS) ?? [],
      };
      return callback(state, (fields) => signInCodes.saveCode({ ...state, ...fields }));
    });
  }

  // SMTP runs between two transactions, so a slow mail server holds no database connection.
  // A failed send uses none of the hourly allowance and leaves the previous code valid.
  async function sendCode(email) {
    await updateState(email, async (state, saveState) => {
      requireFailureAllowance(state);
      if (state.sendTimes.length >= MAX_SENDS_PER_HOUR) {
        throw new ApiError('rate_limited', `email reached the limit of ${MAX_SENDS_PER_HOUR} codes per hour`);
      }
      await saveState({ sendTimes: [...state.sendTimes, getTimestamp(clock)] });
    });

    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    try {
      await mailer.sendMail(buildSignInMessage({ email, code, lifetimeMinutes: CODE_LIFETIME_MS / MINUTE_MS }));
    } catch (error) {
      await updateState(email, (state, saveState) => saveState({ sendTimes: state.sendTimes.slice(0, -1) }));
      throw error;
    }

    const issuedCode = { codeHmac: computeHmac(email, code), issuedAt: getTimestamp(clock), attemptCount: 0 };
    await updateState(email, (state, saveState) => saveState(issuedCode));
  }

  async function consumeCode(email, code) {
    // The failure is thrown after the transaction, because a rollback would discard the counted attempt.
    const failureCode = await updateState(email, async (state, saveState) => {
      requireFailureAllowance(state);
      if (state.codeHmac === null) return 'code_invalid';
      if (state.attemptCount >= MAX_ATTEMPTS_PER_CODE) return 'code_voided';
      if (getAgeMs(clock, state.issuedAt) >= CODE_LIFETIME_MS) return 'code_expired';

      if (timingSafeEqual(Buffer.from(state.codeHmac), Buffer.from(computeHmac(email, code)))) {
        await saveState({ codeHmac: null });
        return null;
      }
      const attemptCount = state.attemptCount + 1;
      await saveState({ attemptCount, failureTimes: [...state.failureTimes, getTimestamp(clock)] });
      return attemptCount < MAX_ATTEMPTS_PER_CODE ? 'code_invalid' : 'code_voided';
    });
    if (failureCode) throw new ApiError(failureCode, FAILURE_MESSAGES[failureCode]);
  }

  function deleteExpiredCodes() {
    // A failure at the end of a code's lifetime counts for one more day.
    return database.signInCodes.deleteIssuedBefore(getTimestamp(clock, -(CODE_LIFETIME_MS + DAY_MS)));
  }

  return { sendCode, consumeCode, deleteExpiredCodes };
}

function requireFailureAllowance({ failureTimes }) {
  if (failureTimes.length < MAX_FAILURES_PER_DAY) return;
  throw new ApiError('rate_limited', `email reached the limit of ${MAX_FAILURES_PER_DAY} failed attempts per day`);
}
