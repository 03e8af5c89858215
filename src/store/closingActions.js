import { getCurrentTimestamp } from "../domain/dates.js";
import { calculateProfit } from "../domain/profit.js";
import { upsertRecord } from "../domain/records.js";
import { parseSurveyForm } from "../domain/survey.js";
import {
  selectCurrentEvent,
  selectCurrentSurvey,
  selectHasMissingLeads,
  selectIsExportConfirmed,
  selectLeadCounts,
} from "./selectors.js";

const RESET_CONFIRMATION_WORD = "RESET";

export function createClosingActions(context) {
  const { actions, storage, getState } = context;
  const { createQueuedAction, createEventAction, commit, commitCurrentEvent } = context;

  /** The first step of a reset. Once it is stored, the next launch can finish the rest. */
  const markEventClosed = createEventAction(async ({ requiresExport }) => {
    const state = getState();
    if (requiresExport && !selectIsExportConfirmed(state)) {
      return { error: "Export the CSV before you reset." };
    }
    const { leadCount, buyerCount, consentCount } = selectLeadCounts(state);
    const events = upsertRecord(state.events, {
      ...selectCurrentEvent(state),
      status: "closed",
      closedAt: getCurrentTimestamp(),
      leadCount,
      buyerCount,
      consentCount,
    });
    await commit(
      { events },
      { leadPages: [], unreadablePageIndexes: [], hasExitedKiosk: false, suspendedForms: {} },
    );
  });

  /** The second step of a reset: deletes the leads, wins, draft and backups of closed events. */
  const purgeClosedEvents = createQueuedAction(async () => {
    const state = getState();
    const closedEventIds = state.events
      .filter(({ status }) => status === "closed")
      .map(({ id }) => id);

    const backupResult = await actions.deleteBackups(closedEventIds);
    await storage.removeLeadPages(closedEventIds);
    if (selectCurrentEvent(state) === null && state.drawingWins.length + state.draft.length > 0) {
      await commit({ drawingWins: [], draft: [] });
    }
    return backupResult;
  });

  async function resetEvent({ requiresExport }) {
    const result = await markEventClosed({ requiresExport });
    if (result.ok) {
      await purgeClosedEvents();
    }
    return result;
  }

  return {
    purgeClosedEvents,

    saveSurvey: createEventAction(async (form, { groupingSeparator }) => {
      const { values, fieldErrors } = parseSurveyForm(form, { groupingSeparator });
      if (fieldErrors) {
        return { fieldErrors };
      }
      const eventId = selectCurrentEvent(getState()).id;
      const storedSurvey = selectCurrentSurvey(getState());
      if (Object.entries(values).some(([field, value]) => storedSurvey?.[field] !== value)) {
        const otherSurveys = getState().surveys.filter((survey) => survey !== storedSurvey);
        const survey = { eventId, ...values, ...calculateProfit(values) };
        await context.withdrawExportConfirmation();
        await commit({ surveys: [...otherSurveys, survey] });
      }
      await commitCurrentEvent({ status: "closing" });
    }),

    reopenEvent: createEventAction(() => commitCurrentEvent({ status: "open" })),

    /** Records that the vendor has the exported CSV, which allows `closeAndReset`. */
    confirmExport: createEventAction(async () => {
      if (selectHasMissingLeads(getState())) {
        return { error: "That file is missing the leads that couldn't be read." };
      }
      await commitCurrentEvent({ exportConfirmedAt: getCurrentTimestamp() });
    }),

    closeAndReset() {
      return resetEvent({ requiresExport: true });
    },

    async resetWithoutExport({ confirmation }) {
      if (confirmation.trim().toUpperCase() !== RESET_CONFIRMATION_WORD) {
        const message = `Type ${RESET_CONFIRMATION_WORD} to confirm.`;
        return { ok: false, fieldErrors: { confirmation: message } };
      }
      return resetEvent({ requiresExport: false });
    },
  };
}
