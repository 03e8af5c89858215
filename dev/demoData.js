import { formatLocalDate } from "../src/domain/dates.js";
import { DEFAULT_WHEEL_SLOTS } from "../src/domain/wheel.js";
import {
  buildClosedEvent,
  buildEvent,
  buildHandles,
  buildLead,
  buildStorageEntries,
  buildSurvey,
} from "./records.js";

const DAY_MS = 24 * 3_600_000;
const OPENING_HOUR = 9;
const SIGN_UPS_BY_HOUR = [9, 18, 31, 27, 20, 15, 8];
const GUEST_NAMES = [
  "Maya",
  "Dev",
  "Zoë",
  "Sam",
  "Ana",
  "Kim",
  "Tomás",
  "Noor",
  "Eli",
  "June",
  "Ravi",
];
const LOCAL_PARTS = [
  "plantsandpots",
  "hello",
  "weekendbaker",
  "trailmix",
  "studio",
  "books",
  "inbox",
];
const CONSENTS = ["updates", "raffleOnly", "updates", "updates", "none", "updates"];

const PAST_EVENTS = [
  { name: "Holiday Makers Fair", venueType: "craftMarket", leadCount: 203, sales: 942, fee: 150 },
  { name: "Old Town Night Market", venueType: "popUpShop", leadCount: 88, sales: 505, fee: 90 },
  { name: "Harvest Craft Day", venueType: "craftMarket", leadCount: 140, sales: 524.5, fee: 50 },
  { name: "County Home Expo", venueType: "tradeShow", leadCount: 61, sales: 505, fee: 400 },
];

function pickCyclically(values, index) {
  return values[index % values.length];
}

function buildDemoLeads(now) {
  const signUpTimesMs = SIGN_UPS_BY_HOUR.flatMap((count, hourIndex) =>
    Array.from({ length: count }, (_, index) =>
      new Date(now).setHours(OPENING_HOUR + hourIndex, (index * 60) / count),
    ),
  );
  return signUpTimesMs.map((timeMs, index) => {
    const slot = pickCyclically(DEFAULT_WHEEL_SLOTS, index);
    return buildLead({
      ticket: index + 1,
      email: `${pickCyclically(LOCAL_PARTS, index)}${(index * 37) % 100}@example.com`,
      name: index % 4 === 2 ? null : pickCyclically(GUEST_NAMES, index),
      consent: pickCyclically(CONSENTS, index),
      isBuyer: index % 7 < 2,
      createdAt: new Date(timeMs).toISOString(),
      ...(index % 5 < 3 && { reward: "spin", prizeWon: slot.label, prizeSlotId: slot.id }),
    });
  });
}

/** Four closed events in the months before `now`, and no open event. */
export function buildPastDemo(now) {
  const events = PAST_EVENTS.map(({ name, venueType, leadCount }, index) =>
    buildClosedEvent({
      id: `past-${index + 1}`,
      name,
      venueType,
      startDate: formatLocalDate(new Date(now - (index + 1) * 28 * DAY_MS)),
      leadCount,
      buyerCount: Math.round(leadCount * 0.3),
      consentCount: Math.round(leadCount * 0.65),
    }),
  );
  const surveys = PAST_EVENTS.map(({ sales, fee }, index) =>
    buildSurvey({
      eventId: events[index].id,
      totalSalesCents: sales * 100,
      boothFeeCents: fee * 100,
      cogsCents: 12_000,
      otherCostsCents: 3000,
    }),
  );
  return { events, surveys };
}

/** The past demo, plus branding, payment handles and an open event with 128 leads. */
export function buildBusyDemo(now) {
  const { events, surveys } = buildPastDemo(now);
  const event = buildEvent({
    startDate: formatLocalDate(now),
    rewardMode: "choice",
    grandPrize: "Gift basket",
  });
  return {
    events: [...events, event],
    surveys,
    leads: buildDemoLeads(now),
    branding: { businessName: "Juniper Candle Co." },
    paymentHandles: buildHandles([
      ["Cash App", "$JuniperCandle"],
      ["Venmo", "@juniper-candle"],
      ["Zelle", "pay@example.com"],
    ]),
  };
}

const DEMO_BUILDERS = { busy: buildBusyDemo, past: buildPastDemo };

export const DEMO_NAMES = ["fresh", ...Object.keys(DEMO_BUILDERS)];

/** Replaces everything in `asyncStorage`. The demo "fresh" leaves it empty. */
export async function loadDemo(asyncStorage, demoName) {
  if (!DEMO_NAMES.includes(demoName)) {
    throw new RangeError(`demoName must be one of ${DEMO_NAMES.join(", ")}, received ${demoName}`);
  }
  await asyncStorage.clear();
  if (demoName !== "fresh") {
    await asyncStorage.multiSet(buildStorageEntries(DEMO_BUILDERS[demoName](new Date())));
  }
}
