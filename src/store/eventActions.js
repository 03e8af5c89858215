import { getCurrentTimestamp } from "../domain/dates.js";
import { createEventRecord, parseEventForm } from "../domain/event.js";
import { removeRecord } from "../domain/records.js";
import { selectCurrentEvent } from "./selectors.js";

export function createEventActions(context) {
  const { actions, services, getState } = context;
  const { createQueuedAction, createEventAction, commit, commitCurrentEvent } = context;

  const removeEventRecords = createQueuedAction(async (eventId) => {
    // The event goes first, so that an interruption cannot leave it listed without its survey.
    await commit({ events: removeRecord(getState().events, eventId) });
    await commit({ surveys: getState().surveys.filter((survey) => survey.eventId !== eventId) });
  });

  return {
    createEvent: createQueuedAction(async (form) => {
      if (selectCurrentEvent(getState()) !== null) {
        return { error: "Close your current event before you start another." };
      }
      const { values, fieldErrors } = parseEventForm(form);
      if (fieldErrors) {
        return { fieldErrors };
      }
      const id = services.crypto.createId();
      const event = createEventRecord({ id, createdAt: getCurrentTimestamp(), values });
      // An unfinished reset leaves these behind. They are cleared in a write of their own, because
      // a multiSet is not atomic and the new event must not inherit them.
      await commit({ drawingWins: [], draft: [] });
      await commit({ events: [...getState().events, event] });
    }),

    updateEvent: createEventAction(async (form) => {
      const { values, fieldErrors } = parseEventForm(form);
      if (fieldErrors) {
        return { fieldErrors };
      }
      await commitCurrentEvent({ ...values, exportConfirmedAt: null });
    }),

    /** The records go last, because the event's id is the only way to find its other data. */
    async deletePastEvent(eventId) {
      if (selectCurrentEvent(getState())?.id === eventId) {
        throw new Error(`eventId must name a closed event, received ${eventId}`);
      }
      const results = [await actions.purgeClosedEvents(), await actions.deleteExports(eventId)];
      return results.find(({ ok }) => !ok) ?? removeEventRecords(eventId);
    },
  };
}
