export const REWARD_DURATION_MS = 10_000;
export const PIN_PROMPT_TIMEOUT_MS = 5 * 60_000;

/** Short, because whoever finds the prompt after device authentication can set the PIN. */
export const PIN_RESET_TIMEOUT_MS = 30_000;
