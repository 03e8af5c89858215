// Builders of stored records, for the demo data, the tests and the benchmark.
import { buildConsentFields } from "../src/domain/consent.js";
import { createEventRecord, repairEventCounters } from "../src/domain/event.js";
import { getPageIndex } from "../src/domain/leadPages.js";
import { calculateProfit } from "../src/domain/profit.js";
import { assignPositions } from "../src/domain/records.js";
import {
  DEFAULT_COLLECTIONS,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  serializeCollection,
  serializeLeadPage,
} from "../src/storage/format.js";

export const DEMO_PIN = "1234";

const DEMO_SETTINGS = {
  ...DEFAULT_COLLECTIONS.settings,
  pinSalt: "demo",
  // SHA-256 of "demo:1234".
  pinHash: "88bf6316a604b0e00e239641f1e554ac86271ec4be44757ac87edb4269e0c331",
  hasSeenKioskIntro: true,
};

const EVENT_ID = "event-1";
const TIMESTAMP = "2027-04-17T16:00:00.000Z";

export function buildEvent(fields) {
  const values = {
    name: "Riverside Spring Market",
    venueType: "farmersMarket",
    startDate: "2027-04-17",
    rewardMode: "spin",
    grandPrize: "",
  };
  return { ...createEventRecord({ id: EVENT_ID, createdAt: TIMESTAMP, values }), ...fields };
}

export function buildClosedEvent(fields) {
  const counts = { leadCount: 0, buyerCount: 0, consentCount: 0 };
  return buildEvent({ id: "past-1", status: "closed", closedAt: TIMESTAMP, ...counts, ...fields });
}

/** `consent` is "updates", "raffleOnly" or "none", and sets all consent fields. */
export function buildLead({ ticket = 1, consent = "none", createdAt = TIMESTAMP, ...fields } = {}) {
  return {
    id: `lead-${ticket}`,
    eventId: EVENT_ID,
    email: `guest${ticket}@example.com`,
    name: null,
    ticket,
    isBuyer: false,
    ...buildConsentFields({ consent, businessName: "", timestamp: createdAt }),
    reward: "drawing",
    prizeWon: null,
    prizeSlotId: null,
    isPrizeHandedOut: false,
    notes: "",
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

/** Builds leads with the tickets 1 to `leadCount`. */
export function buildLeads(leadCount, fields) {
  return Array.from({ length: leadCount }, (_, index) =>
    buildLead({ ticket: index + 1, ...fields }),
  );
}

export function buildWin(lead, fields) {
  return {
    id: `win-${lead.ticket}`,
    eventId: lead.eventId,
    leadId: lead.id,
    drawnAt: TIMESTAMP,
    ...fields,
  };
}

export function buildSurvey(fields) {
  const survey = {
    eventId: EVENT_ID,
    venueRating: 4,
    conditions: "Sunny, packed until 1 PM",
    totalSalesCents: 50_000,
    boothFeeCents: 10_000,
    cogsCents: 5000,
    otherCostsCents: 5000,
    ...fields,
  };
  return { ...survey, ...calculateProfit(survey) };
}

/** `pairs` is an array of `[label, handle]`. */
export function buildHandles(pairs) {
  return assignPositions(
    pairs.map(([label, handle], index) => ({ id: `handle-${index + 1}`, label, handle })),
  );
}

/** Each of `slots` needs only a `label`. Their ids are "slot-1", "slot-2" and so on. */
export function buildSlots(slots) {
  return assignPositions(
    slots.map((slot, index) => ({ id: `slot-${index + 1}`, weight: 1, quantity: null, ...slot })),
  );
}

function serializeLeads(leads) {
  const pages = [];
  for (const lead of leads) {
    const pageIndex = getPageIndex(lead.ticket);
    while (pages.length <= pageIndex) {
      pages.push({ eventId: lead.eventId, pageIndex: pages.length, leads: [] });
    }
    pages[pageIndex].leads.push(lead);
  }
  return pages.map(serializeLeadPage);
}

/**
 * Returns the AsyncStorage entries of a device whose PIN is DEMO_PIN. `settings` and `branding`
 * override single fields, and `leads` belong to one event.
 */
export function buildStorageEntries({ settings, branding, events = [], leads = [], ...others }) {
  const collections = {
    settings: { ...DEMO_SETTINGS, ...settings },
    branding: { ...DEFAULT_COLLECTIONS.branding, ...branding },
    events: events.map((event) =>
      event.id === leads[0]?.eventId ? repairEventCounters(event, leads) : event,
    ),
    ...others,
  };
  return [
    [FORMAT_VERSION_KEY, String(FORMAT_VERSION)],
    ...Object.entries(collections).map(([name, value]) => serializeCollection(name, value)),
    ...serializeLeads(leads),
  ];
}
