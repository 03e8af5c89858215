import { normalizeWhitespace } from "./text.js";
import { buildParseResult, validateText } from "./validation.js";

const MAX_EVENT_NAME_LENGTH = 80;
const MAX_GRAND_PRIZE_LENGTH = 60;

export const VENUE_TYPES = {
  popUpShop: { label: "Pop-up shop", pluralLabel: "Pop-up shops" },
  vendorTable: { label: "Vendor table", pluralLabel: "Vendor tables" },
  tradeShow: { label: "Trade show", pluralLabel: "Trade shows" },
  craftMarket: { label: "Craft market", pluralLabel: "Craft markets" },
  foodTruck: { label: "Food truck", pluralLabel: "Food trucks" },
  farmersMarket: { label: "Farmers market", pluralLabel: "Farmers markets" },
  fundraiser: { label: "Fundraiser", pluralLabel: "Fundraisers" },
  gallery: { label: "Gallery or event space", pluralLabel: "Galleries and event spaces" },
  fair: { label: "Fair or street festival", pluralLabel: "Fairs and street festivals" },
};

export function getVenueLabel(venueType) {
  return VENUE_TYPES[venueType]?.label ?? venueType;
}

export function parseEventForm(form) {
  const { venueType, startDate, rewardMode } = form;
  const name = normalizeWhitespace(form.name);
  // The form hides this field in spin mode, where it could not show a message.
  const grandPrize = rewardMode === "spin" ? "" : normalizeWhitespace(form.grandPrize);

  return buildParseResult(
    { name, venueType, startDate, rewardMode, grandPrize },
    {
      name: validateText(name, {
        maxLength: MAX_EVENT_NAME_LENGTH,
        requiredMessage: "Give the event a name.",
      }),
      venueType: venueType in VENUE_TYPES ? null : "Pick a venue type.",
      grandPrize: validateText(grandPrize, { maxLength: MAX_GRAND_PRIZE_LENGTH }),
    },
  );
}

export function createEventRecord({ id, createdAt, values }) {
  return {
    id,
    ...values,
    status: "open",
    nextTicket: 1,
    prizeWinCounts: {},
    exportConfirmedAt: null,
    createdAt,
  };
}

/** Returns `event` with the ticket and the prize of `lead` counted. */
export function countSignUp(event, lead) {
  const prizeWinCounts = { ...event.prizeWinCounts };
  if (lead.prizeSlotId !== null) {
    prizeWinCounts[lead.prizeSlotId] = (prizeWinCounts[lead.prizeSlotId] ?? 0) + 1;
  }
  return { ...event, nextTicket: lead.ticket + 1, prizeWinCounts };
}

/**
 * Raises the counters of `event` to cover `leads`, which are in ticket order. They fall behind
 * when a sign-up's page is stored and its event is not. They never go down, because a deleted
 * lead's ticket and prize stay used.
 */
export function repairEventCounters(event, leads) {
  const leadWinCounts = new Map();
  for (const { prizeSlotId } of leads) {
    if (prizeSlotId !== null) {
      leadWinCounts.set(prizeSlotId, (leadWinCounts.get(prizeSlotId) ?? 0) + 1);
    }
  }
  const prizeWinCounts = { ...event.prizeWinCounts };
  for (const [slotId, winCount] of leadWinCounts) {
    prizeWinCounts[slotId] = Math.max(winCount, prizeWinCounts[slotId] ?? 0);
  }
  const highestTicket = leads.at(-1)?.ticket ?? 0;
  return { ...event, nextTicket: Math.max(event.nextTicket, highestTicket + 1), prizeWinCounts };
}

/** Returns the one event that is open or closing, or null. */
export function findCurrentEvent(events) {
  return events.find(({ status }) => status !== "closed") ?? null;
}
