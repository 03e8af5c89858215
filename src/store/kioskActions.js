import { MAX_DIM_DELAY_SEC, MIN_DIM_DELAY_SEC } from "../domain/settings.js";
import { isIntegerInRange } from "../domain/validation.js";
import { selectCurrentEvent } from "./selectors.js";

export function createKioskActions(context) {
  const { actions, getState, setState, createQueuedAction, commit, commitInMemoryFirst } = context;

  const isEventOpen = () => selectCurrentEvent(getState())?.status === "open";

  return {
    /** Without a stored lock a relaunch would open the leads, so a failed write starts nothing. */
    startKiosk: createQueuedAction(async () => {
      if (isEventOpen()) {
        actions.clearExpiredDraft();
        await commit({ kiosk: { isLocked: true } });
      }
    }),

    /** Hides an unattended admin screen, even if the lock cannot be stored. */
    async resumeKiosk() {
      if (isEventOpen()) {
        actions.clearDraft();
        await commitInMemoryFirst("kiosk", { isLocked: true });
      }
    },

    /** Keeps the `values` of a closing admin form only if the kiosk is what closed it. */
    suspendForm(formKey, values) {
      const { kiosk, suspendedForms } = getState();
      setState({
        suspendedForms: { ...suspendedForms, [formKey]: kiosk.isLocked ? values : null },
      });
    },

    async exitKiosk() {
      setState({ hasExitedKiosk: true, isNextGuestBuyer: false });
      // After a failed sign-up the draft is the only copy of a lead, so it stays for a retry.
      if (!getState().isSignUpIncomplete) {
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
