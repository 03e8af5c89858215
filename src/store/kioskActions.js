import { MAX_DIM_DELAY_SEC, MIN_DIM_DELAY_SEC } from "../domain/settings.js";
import { isIntegerInRange } from "../domain/validation.js";
import { selectCurrentEvent } from "./selectors.js";

export function createKioskActions(context) {
  const { actions, getState, setState, createQueuedAction, commit, commitInMemoryFirst } = context;

  return {
    async startKiosk() {
      if (selectCurrentEvent(getState())?.status === "open") {
        await commitInMemoryFirst("kiosk", { isLocked: true });
      }
    },

    async exitKiosk() {
      setState({ hasExitedKiosk: true, isNextGuestBuyer: false });
      // After a failed write the draft may be the only copy of a lead, so it stays for a retry.
      if (!getState().hasWriteFailed) {
        actions.clearDraft();
      }
      await commitInMemoryFirst("kiosk", { isLocked: false });
      await actions.backUpLeads();
    },

    setNextGuestBuyer(isNextGuestBuyer) {
      setState({ isNextGuestBuyer });
    },

    setKeepAwakeFailed(hasKeepAwakeFailed) {
      setState({ hasKeepAwakeFailed });
    },

    markKioskIntroSeen: createQueuedAction(() =>
      commit({ settings: { ...getState().settings, hasSeenKioskIntro: true } }),
    ),

    setDimDelay: createQueuedAction(async (dimDelaySec) => {
      if (!isIntegerInRange(dimDelaySec, MIN_DIM_DELAY_SEC, MAX_DIM_DELAY_SEC)) {
        return { error: `Pick ${MIN_DIM_DELAY_SEC} to ${MAX_DIM_DELAY_SEC} seconds.` };
      }
      await commit({ settings: { ...getState().settings, dimDelaySec } });
    }),
  };
}
