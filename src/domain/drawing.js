import { pickRandomInteger } from "./random.js";

export function collectWinnerIds(drawingWins) {
  return new Set(drawingWins.map((win) => win.leadId));
}

/** Returns the leads that entered the drawing and have not won it. */
export function listEligibleLeads(leads, drawingWins) {
  const winnerIds = collectWinnerIds(drawingWins);
  return leads.filter((lead) => lead.reward === "drawing" && !winnerIds.has(lead.id));
}

/** Picks uniformly among the eligible leads. Returns null if there are none. */
export function pickWinner(leads, drawingWins, getRandomUint32) {
  const eligibleLeads = listEligibleLeads(leads, drawingWins);
  return eligibleLeads.length === 0
    ? null
    : eligibleLeads[pickRandomInteger(eligibleLeads.length, getRandomUint32)];
}

/** Returns `{ win, lead }` for each win, newest first. `lead` is null if it is not in `leads`. */
export function listWinners(leads, drawingWins) {
  const winnerIds = collectWinnerIds(drawingWins);
  const winningLeads = leads.filter(({ id }) => winnerIds.has(id));
  const leadsById = new Map(winningLeads.map((lead) => [lead.id, lead]));
  return drawingWins.map((win) => ({ win, lead: leadsById.get(win.leadId) ?? null })).reverse();
}

/** Returns `sampleCount` tickets spread over the non-empty `leads`, with repeats if there are few. */
export function sampleTickets(leads, sampleCount) {
  const stride = Math.max(Math.floor(leads.length / sampleCount), 1);
  return Array.from(
    { length: sampleCount },
    (_, index) => leads[(index * stride) % leads.length].ticket,
  );
}
