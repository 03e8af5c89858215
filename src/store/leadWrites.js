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

/** Stores `fields` on the existing `lead`. Call it in the write queue. */
export async function commitLeadFields(context, lead, fields) {
  const updatedLead = { ...lead, ...fields, updatedAt: getCurrentTimestamp() };
  await context.withdrawExportConfirmation();
  await context.commit({ leadPage: buildPageWithLead(context.getState().leadPages, updatedLead) });
}
