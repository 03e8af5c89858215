import {
  clampLockout,
  getLockoutRemainingMs,
  isValidPin,
  MAX_PIN_LENGTH,
  MIN_PIN_LENGTH,
  NO_PIN_FAILURES,
  recordPinFailure,
} from "../domain/pin.js";

export function createPinActions(context) {
  const { services, getState, createQueuedAction, commit, commitInMemoryFirst } = context;

  function hashPin(pin, salt) {
    return services.crypto.hashText(`${salt}:${pin}`);
  }

  /** Returns the milliseconds left of the lockout, and stores it clamped if the clock moved. */
  function refreshPinLockout() {
    const pinAttempts = clampLockout(getState().pinAttempts, Date.now());
    if (pinAttempts !== getState().pinAttempts) {
      commitInMemoryFirst("pinAttempts", pinAttempts);
    }
    return getLockoutRemainingMs(pinAttempts, Date.now());
  }

  return {
    refreshPinLockout,

    setPin: createQueuedAction(async (pin) => {
      if (!isValidPin(pin)) {
        return { error: `Use ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits.` };
      }
      const pinSalt = services.crypto.createId();
      const pinHash = await hashPin(pin, pinSalt);
      await commit({
        settings: { ...getState().settings, pinHash, pinSalt },
        pinAttempts: NO_PIN_FAILURES,
      });
    }),

    /** Resolves with true if `pin` is correct and no lockout is active. */
    async verifyPin(pin) {
      const { pinHash, pinSalt } = getState().settings;
      const isCorrect = (await hashPin(pin, pinSalt)) === pinHash;
      if (refreshPinLockout() > 0) {
        return false;
      }
      await commitInMemoryFirst(
        "pinAttempts",
        isCorrect ? NO_PIN_FAILURES : recordPinFailure(getState().pinAttempts, Date.now()),
      );
      return isCorrect;
    },
  };
}
