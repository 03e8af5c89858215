import { buildClosedEvent, buildEvent, buildSurvey } from "../../dev/records";
import {
  compareProfits,
  listPastEvents,
  rankVenueTypes,
  sumProfitCents,
} from "../../src/domain/pastEvents";

const eventWithoutSurvey = buildClosedEvent({ id: "no-survey", venueType: "fair", survey: null });

function buildPastEvent(id, netProfitCents, venueType = "fair") {
  return buildClosedEvent({ id, venueType, survey: { eventId: id, netProfitCents } });
}

describe("listPastEvents", () => {
  test.each(["open", "closing"])("excludes an event with the status %s", (status) => {
    expect(listPastEvents([buildEvent({ status })], [])).toEqual([]);
  });

  test("sorts by start date, then by creation time, newest first", () => {
    const events = [
      buildClosedEvent({ id: "a", startDate: "2027-03-01", createdAt: "2027-03-01T09:00:00.000Z" }),
      buildClosedEvent({ id: "b", startDate: "2027-01-01", createdAt: "2027-04-01T09:00:00.000Z" }),
      buildClosedEvent({ id: "c", startDate: "2027-03-01", createdAt: "2027-03-01T18:00:00.000Z" }),
    ];

    expect(listPastEvents(events, []).map(({ id }) => id)).toEqual(["c", "a", "b"]);
  });

  test("attaches the event's own survey", () => {
    const surveys = [buildSurvey({ eventId: "a" }), buildSurvey({ eventId: "b" })];

    expect(listPastEvents([buildClosedEvent({ id: "b" })], surveys)[0].survey).toBe(surveys[1]);
  });
});

test("sumProfitCents adds the profits and losses of the events with a survey", () => {
  const events = [buildPastEvent("a", 500), buildPastEvent("b", -200), eventWithoutSurvey];

  expect(sumProfitCents(events)).toBe(300);
});

describe("rankVenueTypes", () => {
  test("sorts by average profit, not by total", () => {
    const events = [
      buildPastEvent("a", 300),
      buildPastEvent("b", 400),
      buildPastEvent("c", 500, "gallery"),
    ];

    expect(rankVenueTypes(events)).toEqual([
      { venueType: "gallery", averageProfitCents: 500 },
      { venueType: "fair", averageProfitCents: 350 },
    ]);
  });

  test("excludes an event without a survey from the average", () => {
    expect(rankVenueTypes([buildPastEvent("a", 300), eventWithoutSurvey])).toEqual([
      { venueType: "fair", averageProfitCents: 300 },
    ]);
  });
});

describe("compareProfits", () => {
  test("scales to a loss that is larger than every profit", () => {
    const comparisons = compareProfits([buildPastEvent("a", -400), buildPastEvent("b", 100)]);

    expect(Object.fromEntries(comparisons)).toEqual({
      a: { rank: 2, magnitudePercent: 100 },
      b: { rank: 1, magnitudePercent: 25 },
    });
  });

  test("gives equal profits the same rank", () => {
    const comparisons = compareProfits([buildPastEvent("a", 100), buildPastEvent("b", 100)]);

    expect(Object.fromEntries(comparisons)).toMatchObject({ a: { rank: 1 }, b: { rank: 1 } });
  });

  test("gives a magnitude of 0 when every profit is 0", () => {
    expect(compareProfits([buildPastEvent("a", 0)]).get("a").magnitudePercent).toBe(0);
  });
});
