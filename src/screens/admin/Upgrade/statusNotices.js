/** `Banner` props for each final status of `usePurchase`. */
export const STATUS_NOTICES = {
  success: {
    tone: "success",
    title: "Boothlight Pro is unlocked",
    message: "Thank you! The wheel is yours to edit.",
  },
  alreadyUnlocked: {
    tone: "success",
    title: "You already have Boothlight Pro",
    message: "It stays unlocked, even offline.",
  },
  cancelled: { tone: "primary", title: "Cancelled; you weren't charged" },
  offline: {
    tone: "warning",
    icon: "cloud-offline-outline",
    title: "Connect to buy; your data is safe",
  },
  timeout: {
    tone: "warning",
    icon: "time-outline",
    title: "The store took too long to answer",
    message: "If your purchase goes through, the wheel unlocks by itself. Otherwise, try again.",
  },
  failed: {
    tone: "error",
    title: "The store couldn't finish that",
    message: "Your data is safe. Try again in a moment.",
  },
  writeFailed: {
    tone: "error",
    title: "We couldn't save your upgrade",
    message: "Free up space on this device, then tap Restore. You won't pay twice.",
  },
  nothingToRestore: {
    tone: "primary",
    title: "No purchase to restore",
    message: "Check that this device is signed in to the store account that bought the upgrade.",
  },
  unavailable: { tone: "warning", title: "Purchases aren't available in this build" },
};
