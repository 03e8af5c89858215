import { findCurrentEvent } from "../domain/event.js";
import { countLeads } from "../domain/leadPages.js";
import { listAvailableSlots } from "../domain/wheel.js";

const NO_PRIZE_WINS = {};

export function selectCurrentEvent(state) {
  return findCurrentEvent(state.events);
}

export function selectCurrentSurvey(state) {
  const event = selectCurrentEvent(state);
  return state.surveys.find((survey) => survey.eventId === event?.id) ?? null;
}

export function selectLeadCounts(state) {
  return countLeads(state.leadPages);
}

export function selectHasMissingLeads(state) {
  return state.unreadablePageIndexes.length > 0;
}

/** True while the vendor holds a complete, confirmed export of the current data. */
export function selectIsExportConfirmed(state) {
  return Boolean(selectCurrentEvent(state)?.exportConfirmedAt) && !selectHasMissingLeads(state);
}

export function selectPrizeWinCounts(state) {
  return selectCurrentEvent(state)?.prizeWinCounts ?? NO_PRIZE_WINS;
}

export function selectAvailableSlots(state) {
  return listAvailableSlots(state.wheelSlots, selectPrizeWinCounts(state));
}

/** The backup files that hold leads which the app cannot otherwise show. */
export function selectRecoveryBackups(state) {
  const damagedEventId = selectHasMissingLeads(state) ? selectCurrentEvent(state).id : null;
  return state.backupFiles.filter(
    ({ eventId }) => eventId === damagedEventId || !state.events.some(({ id }) => id === eventId),
  );
}
