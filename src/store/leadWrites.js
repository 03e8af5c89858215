import { getCurrentTimestamp } from "../domain/dates.js";
import { getPageIndex } from "../domain/leadPages.js";
import { removeRecord, upsertRecord } from "../domain/records.js";

function getLeadPage(leadPages, { eventId, ticket }) {
  const pageIndex = getPageIndex(ticket);
  return { eventId, pageIndex, leads: leadPages[pageIndex] ?? [] };
}

/** Builds the `leadPage` change that adds or replaces `lead`. */
export function buildPageWithLead(leadPages, lead) {
  const page = getLeadPage(leadPages, lead);
  return { ...page, leads: upsertRecord(page.leads, lead) };
}

export function buildPageWithoutLead(leadPages, lead) {
  const page = getLeadPage(leadPages, lead);
  return { ...page, leads: removeRecord(page.leads, lead.id) };
}

/**
 * Stores the page of `lead` empty if it does not exist yet. The event then never counts a ticket
 * whose page has no key, so loading can report an absent key as lost. Call it in the write queue.
 */
export async function ensureLeadPage(context, lead) {
  const { leadPages } = context.getState();
  if (getPageIndex(lead.ticket) >= leadPages.length) {
    await context.commit({ leadPage: getLeadPage(leadPages, lead) });
  }
}

/** Stores `fields` on the existing `lead`. Call it in the write queue. */
export async function commitLeadFields(context, lead, fields) {
  const updatedLead = { ...lead, ...fields, updatedAt: getCurrentTimestamp() };
  await context.withdrawExportConfirmation();
  await context.commit({ leadPage: buildPageWithLead(context.getState().leadPages, updatedLead) });
}
