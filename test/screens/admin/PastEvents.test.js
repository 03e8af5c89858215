import { screen } from "@testing-library/react-native";
import { buildPastDemo } from "../../../dev/demoData";
import { buildClosedEvent, buildSurvey } from "../../../dev/records";
import { pressButton } from "../../helpers/interactions";
import { parseCsv } from "../../helpers/parseCsv";
import { renderApp } from "../../helpers/renderApp";

async function renderPastEvents(data = buildPastDemo(new Date())) {
  const device = await renderApp(data);
  await pressButton(/^Past Events/);
  return device;
}

/** Builds one event for each venue type. Each has costs of $200. */
function buildVenueData(salesCentsByVenueType) {
  const entries = Object.entries(salesCentsByVenueType);
  return {
    events: entries.map(([venueType]) => buildClosedEvent({ id: venueType, venueType })),
    surveys: entries.map(([eventId, totalSalesCents]) => buildSurvey({ eventId, totalSalesCents })),
  };
}

test("shows an empty state, with nothing to export", async () => {
  await renderPastEvents({});

  expect(screen.getByText("No past events yet")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Export all past events")).not.toBeOnTheScreen();
});

test("lists the events newest first, with the rank as the bar's text alternative", async () => {
  await renderPastEvents();

  expect(screen.getAllByLabelText(/by profit$/).map((row) => row.props.accessibilityLabel)).toEqual(
    [
      "Holiday Makers Fair, Craft market, Mar 20, 203 leads, $642.00, 214% ROI, ranked 1 of 4 by profit",
      "Old Town Night Market, Pop-up shop, Feb 20, 88 leads, $265.00, 110% ROI, ranked 3 of 4 by profit",
      "Harvest Craft Day, Craft market, Jan 23, 140 leads, $324.50, 162% ROI, ranked 2 of 4 by profit",
      "County Home Expo, Trade show, Dec 26, 2026, 61 leads, −$45.00, −8% ROI, ranked 4 of 4 by profit",
    ],
  );
});

test.each([
  [{ fair: 50_000, tradeShow: 10_000 }, "Profit from 2 events: $200.00"],
  [{ fair: 15_000 }, "Loss from 1 event: −$50.00"],
])("totals the sales %j", async (salesCents, expectedLabel) => {
  await renderPastEvents(buildVenueData(salesCents));

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test.each([
  [{ fair: 0, tradeShow: 50_000 }, "Trade shows pay you best: $300.00 on average."],
  [{ fair: 0, tradeShow: 20_000 }, "Trade shows break even on average."],
  [{ fair: 0, tradeShow: 15_000 }, "Trade shows lost the least: $50.00 on average."],
  [{ tradeShow: 50_000 }, "Trade shows pay you $300.00 on average."],
  [{ tradeShow: 15_000 }, "Trade shows lost $50.00 on average."],
])("describes the best venue type for the sales %j", async (salesCents, expectedText) => {
  await renderPastEvents(buildVenueData(salesCents));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("shares a CSV with a row for each event", async () => {
  const device = await renderPastEvents();

  await pressButton("Export all past events");

  expect(parseCsv(device.sharedFiles[0].text).map(([cell]) => cell)).toEqual([
    "event",
    "Holiday Makers Fair",
    "Old Town Night Market",
    "Harvest Craft Day",
    "County Home Expo",
  ]);
});

test("shows an error when the CSV cannot be written", async () => {
  const device = await renderPastEvents();
  jest.spyOn(device.cacheFiles, "writeText").mockRejectedValue(new Error("No space left"));

  await pressButton("Export all past events");

  expect(screen.getByText(/We couldn't create the file/)).toBeOnTheScreen();
});
