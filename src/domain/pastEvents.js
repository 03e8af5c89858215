/**
 * Returns the closed events, newest first. Each has its `survey`, which is null if the event was
 * reset before a survey was saved.
 */
export function listPastEvents(events, surveys) {
  const getSortKey = (event) => `${event.startDate} ${event.createdAt}`;
  return events
    .filter((event) => event.status === "closed")
    .map((event) => ({
      ...event,
      survey: surveys.find((survey) => survey.eventId === event.id) ?? null,
    }))
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
}

export function sumProfitCents(pastEvents) {
  return pastEvents.reduce((sum, { survey }) => sum + (survey?.netProfitCents ?? 0), 0);
}

function listSurveyedEvents(pastEvents) {
  return pastEvents.filter((event) => event.survey !== null);
}

/** Returns `{ venueType, averageProfitCents }` for each venue type with a survey, highest first. */
export function rankVenueTypes(pastEvents) {
  const surveyedEvents = listSurveyedEvents(pastEvents);
  const venueTypes = new Set(surveyedEvents.map((event) => event.venueType));
  const averages = Array.from(venueTypes, (venueType) => {
    const venueEvents = surveyedEvents.filter((event) => event.venueType === venueType);
    const averageProfitCents = Math.round(sumProfitCents(venueEvents) / venueEvents.length);
    return { venueType, averageProfitCents };
  });
  return averages.sort((first, second) => second.averageProfitCents - first.averageProfitCents);
}

/**
 * Maps the id of each event with a survey to `{ rank, magnitudePercent }`. Rank 1 is the highest
 * profit. `magnitudePercent` is relative to the largest profit or loss.
 */
export function compareProfits(pastEvents) {
  const surveys = listSurveyedEvents(pastEvents).map((event) => event.survey);
  const profitsCents = surveys
    .map((survey) => survey.netProfitCents)
    .sort((first, second) => second - first);
  // At least 1, because every event may have broken even.
  const maxMagnitudeCents = Math.max(1, ...profitsCents.map(Math.abs));
  return new Map(
    surveys.map(({ eventId, netProfitCents }) => [
      eventId,
      {
        rank: profitsCents.indexOf(netProfitCents) + 1,
        magnitudePercent: (Math.abs(netProfitCents) * 100) / maxMagnitudeCents,
      },
    ]),
  );
}
