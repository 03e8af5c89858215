import { memoizeByIdentity } from "./memoize.js";

/**
 * An event's leads are held as `leadPages`: an array of immutable pages, where page N holds the
 * leads with tickets 100N+1 to 100N+100 in ticket order. A change replaces one page, so its cost
 * does not depend on the lead count.
 */
export const TICKETS_PER_PAGE = 100;

export function getPageIndex(ticket) {
  return Math.floor((ticket - 1) / TICKETS_PER_PAGE);
}

export function getPageTicketRange(pageIndex) {
  const firstTicket = pageIndex * TICKETS_PER_PAGE + 1;
  return { firstTicket, lastTicket: firstTicket + TICKETS_PER_PAGE - 1 };
}

/** Returns a copy of `leadPages` with `page` at `pageIndex`, and an empty page in any gap. */
export function replacePage(leadPages, pageIndex, page) {
  const pages = leadPages.slice();
  while (pages.length < pageIndex) {
    pages.push([]);
  }
  pages[pageIndex] = page;
  return pages;
}

const indexPageByEmail = memoizeByIdentity(
  (page) => new Map(page.map((lead) => [lead.email, lead])),
);

export function findLeadByEmail(leadPages, email) {
  for (const page of leadPages) {
    const lead = indexPageByEmail(page).get(email);
    if (lead) {
      return lead;
    }
  }
  return null;
}

export function findLeadByTicket(leadPages, ticket) {
  return leadPages[getPageIndex(ticket)]?.find((lead) => lead.ticket === ticket) ?? null;
}

const countPageLeads = memoizeByIdentity((page) => ({
  buyerCount: page.filter((lead) => lead.isBuyer).length,
  consentCount: page.filter((lead) => lead.marketingConsent).length,
  drawingEntryCount: page.filter((lead) => lead.reward === "drawing").length,
}));

export const countLeads = memoizeByIdentity((leadPages) => {
  const totals = { leadCount: 0, buyerCount: 0, consentCount: 0, drawingEntryCount: 0 };
  for (const page of leadPages) {
    const counts = countPageLeads(page);
    totals.leadCount += page.length;
    totals.buyerCount += counts.buyerCount;
    totals.consentCount += counts.consentCount;
    totals.drawingEntryCount += counts.drawingEntryCount;
  }
  return totals;
});
