export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const MAX_PIN_FAILURE_COUNT = 5;
const LOCKOUT_MS = 60_000;

export const NO_PIN_FAILURES = { failureCount: 0, lockedUntil: null };

export function isValidPin(pin) {
  return /^\d+$/.test(pin) && pin.length >= MIN_PIN_LENGTH && pin.length <= MAX_PIN_LENGTH;
}

function startLockout(nowMs) {
  return { failureCount: 0, lockedUntil: new Date(nowMs + LOCKOUT_MS).toISOString() };
}

export function recordPinFailure(pinAttempts, nowMs) {
  const failureCount = pinAttempts.failureCount + 1;
  return failureCount < MAX_PIN_FAILURE_COUNT
    ? { failureCount, lockedUntil: null }
    : startLockout(nowMs);
}

export function getLockoutRemainingMs({ lockedUntil }, nowMs) {
  return lockedUntil === null ? 0 : Math.max(Date.parse(lockedUntil) - nowMs, 0);
}

/** Shortens a lockout that has over 60 s left, which happens when the clock is set back. */
export function clampLockout(pinAttempts, nowMs) {
  return getLockoutRemainingMs(pinAttempts, nowMs) > LOCKOUT_MS ? startLockout(nowMs) : pinAttempts;
}
