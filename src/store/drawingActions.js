import { getCurrentTimestamp } from "../domain/dates.js";
import { pickWinner } from "../domain/drawing.js";

export function createDrawingActions(context) {
  const { services, getState, createQueuedAction, commit, withdrawExportConfirmation } = context;

  return {
    /** Resolves with the stored `win` and its `lead`. */
    drawWinner: createQueuedAction(async () => {
      const { leadPages, drawingWins } = getState();
      const lead = pickWinner(leadPages.flat(), drawingWins, services.crypto.getRandomUint32);
      if (lead === null) {
        return { error: "There are no entries left to draw." };
      }
      const win = {
        id: services.crypto.createId(),
        eventId: lead.eventId,
        leadId: lead.id,
        drawnAt: getCurrentTimestamp(),
      };
      await withdrawExportConfirmation();
      await commit({ drawingWins: [...drawingWins, win] });
      return { win, lead };
    }),
  };
}
