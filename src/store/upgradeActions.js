import { getCurrentTimestamp } from "../domain/dates.js";

const BILLING_TIMEOUT_MS = 20_000;

/** Resolves with the outcome of `request`, or with "timeout" after BILLING_TIMEOUT_MS. */
function waitForOutcome(request) {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve("timeout"), BILLING_TIMEOUT_MS);
    request.then((outcome) => {
      clearTimeout(timer);
      resolve(outcome);
    });
  });
}

export function createUpgradeActions({ services, getState, createQueuedAction, commit }) {
  const { billing } = services;

  const storeUnlock = createQueuedAction(() => {
    const lastReceiptCheck = getCurrentTimestamp();
    return commit({ settings: { ...getState().settings, proUnlocked: true, lastReceiptCheck } });
  });

  /** Picks up a purchase that completed late. It never locks: offline, the cached value holds. */
  async function refreshUpgrade() {
    const { loadStatus, settings } = getState();
    if (loadStatus !== "ready" || settings.proUnlocked) {
      return;
    }
    if (await billing.isUnlocked().catch(() => false)) {
      await storeUnlock();
    }
  }

  /** Resolves with the billing outcome, or with "timeout", "failed" or "writeFailed". */
  async function completeRequest(billingCall) {
    const request = billingCall.catch(() => "failed");
    const outcome = await waitForOutcome(request);
    if (outcome === "timeout") {
      request.then(refreshUpgrade);
    }
    if (outcome === "success" && !(await storeUnlock()).ok) {
      return "writeFailed";
    }
    return outcome;
  }

  return {
    refreshUpgrade,
    buyUpgrade: () => completeRequest(billing.buy()),
    restoreUpgrade: () => completeRequest(billing.restore()),
  };
}
