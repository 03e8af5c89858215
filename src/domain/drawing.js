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
