export const ATTRACT_DELAY_SEC = 60;
export const MIN_DIM_DELAY_SEC = 60;
export const MAX_DIM_DELAY_SEC = 900;

export const DEFAULT_SETTINGS = {
  pinHash: null,
  pinSalt: null,
  dimDelaySec: 180,
  proUnlocked: false,
  lastReceiptCheck: null,
  hasSeenKioskIntro: false,
};
