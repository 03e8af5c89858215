import { memoizeByIdentity } from "./memoize.js";

const MIN_HOUR_BUCKET_COUNT = 6;
const MAX_DAY_BUCKET_COUNT = 14;
const HOUR_MS = 3_600_000;
// Sign-ups that cross midnight within this many hours are one evening, not two days.
const MAX_OVERNIGHT_HOURS = 12;

function addCount(counts, key, count) {
  counts.set(key, (counts.get(key) ?? 0) + count);
}

function getDayStartMs(timeMs) {
  return new Date(timeMs).setHours(0, 0, 0, 0);
}

const countPageByHour = memoizeByIdentity((page) => {
  const counts = new Map();
  for (const lead of page) {
    addCount(counts, new Date(lead.createdAt).setMinutes(0, 0, 0), 1);
  }
  return counts;
});

function buildHourBuckets(countsByHour, firstHourMs, hourCount) {
  return Array.from({ length: Math.max(hourCount, MIN_HOUR_BUCKET_COUNT) }, (_, index) => {
    const startMs = firstHourMs + index * HOUR_MS;
    return { startMs, count: countsByHour.get(startMs) ?? 0 };
  });
}

/** Keeps only days with sign-ups, so a market that runs on weekends has no weekday gaps. */
function buildDayBuckets(countsByHour) {
  const countsByDay = new Map();
  for (const [hourMs, count] of countsByHour) {
    addCount(countsByDay, getDayStartMs(hourMs), count);
  }
  return Array.from(countsByDay, ([startMs, count]) => ({ startMs, count }))
    .sort((first, second) => first.startMs - second.startMs)
    .slice(-MAX_DAY_BUCKET_COUNT);
}

/**
 * Counts sign-ups per local hour, or per local day when they span several days.
 * Returns `{ unit: "hour" | "day", buckets: [{ startMs, count }] }`.
 */
export function buildSignUpChart(leadPages) {
  const countsByHour = new Map();
  for (const page of leadPages) {
    for (const [hourMs, count] of countPageByHour(page)) {
      addCount(countsByHour, hourMs, count);
    }
  }
  if (countsByHour.size === 0) {
    return { unit: "hour", buckets: [] };
  }

  const firstHourMs = Math.min(...countsByHour.keys());
  const lastHourMs = Math.max(...countsByHour.keys());
  const hourCount = (lastHourMs - firstHourMs) / HOUR_MS + 1;
  const isSingleDay = getDayStartMs(firstHourMs) === getDayStartMs(lastHourMs);
  return isSingleDay || hourCount <= MAX_OVERNIGHT_HOURS
    ? { unit: "hour", buckets: buildHourBuckets(countsByHour, firstHourMs, hourCount) }
    : { unit: "day", buckets: buildDayBuckets(countsByHour) };
}
