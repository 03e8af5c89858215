const SLOW_PURCHASE_MS = 25_000;

/** "slow" succeeds after the app's timeout, and "error" rejects. */
export const BILLING_RESULTS = [
  "success",
  "cancelled",
  "offline",
  "nothingToRestore",
  "unavailable",
  "slow",
  "error",
];

/** A `Billing` that answers with the result last given to `setResult`. */
export function createFakeBilling(initialResult = "success") {
  let result = initialResult;
  let isPurchased = false;

  async function answerRequest(requestResult) {
    if (requestResult === "error") {
      throw new Error('Fake billing result is "error"');
    }
    if (requestResult === "slow") {
      await new Promise((resolve) => setTimeout(resolve, SLOW_PURCHASE_MS));
      return answerRequest("success");
    }
    isPurchased ||= requestResult === "success";
    return requestResult;
  }

  return {
    buy: () => answerRequest(result === "nothingToRestore" ? "success" : result),
    restore: () => answerRequest(result),
    isUnlocked: async () => isPurchased,
    setResult(nextResult) {
      result = nextResult;
    },
  };
}
