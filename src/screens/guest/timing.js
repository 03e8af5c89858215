export const REWARD_DURATION_MS = 10_000;
export const PIN_PROMPT_TIMEOUT_MS = 5 * 60_000;
