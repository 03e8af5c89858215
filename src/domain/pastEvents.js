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

/** Returns `{ venueType, averageProfitCents }` with the highest average, or null with no survey. */
export function findBestVenue(pastEvents) {
  const surveyedEvents = pastEvents.filter((event) => event.survey !== null);
  const venueTypes = new Set(surveyedEvents.map((event) => event.venueType));
  const averages = Array.from(venueTypes, (venueType) => {
    const venueEvents = surveyedEvents.filter((event) => event.venueType === venueType);
    const averageProfitCents = Math.round(sumProfitCents(venueEvents) / venueEvents.length);
    return { venueType, averageProfitCents };
  });
  averages.sort((first, second) => second.averageProfitCents - first.averageProfitCents);
  return averages[0] ?? null;
}
