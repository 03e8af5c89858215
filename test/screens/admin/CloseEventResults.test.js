import { screen } from "@testing-library/react-native";
import { buildLead } from "../../../dev/records";
import { queryResetButton, renderResults, renderSurvey, submitSurvey } from "../../helpers/closing";
import { pressButton } from "../../helpers/interactions";
import { parseCsv, parseEventCsv } from "../../helpers/parseCsv";

const NO_COSTS = { boothFeeCents: 0, cogsCents: 0, otherCostsCents: 0 };

describe("results", () => {
  test("shows the figures that depend on the leads", async () => {
    await renderResults({ leads: [buildLead({ isBuyer: true }), buildLead({ ticket: 2 })] });

    expect(screen.getByLabelText("Cost per lead: $75.00")).toBeOnTheScreen();
    expect(screen.getByLabelText("Were buyers: 50%")).toBeOnTheScreen();
  });

  test.each([
    [50_000, "Share of sales: Booth fee 20%, Cost of goods 10%, Other costs 10%, You kept 60%"],
    [5000, "Share of costs: Booth fee 50%, Cost of goods 25%, Other costs 25%"],
  ])("gives the bar a text alternative for sales of %i cents", async (totalSalesCents, name) => {
    await renderResults({ survey: { totalSalesCents } });

    expect(screen.getByRole("img", { name })).toBeOnTheScreen();
  });

  test.each([
    ["a loss", { survey: { totalSalesCents: 5000 } }, "Sales covered 25% of your costs."],
    ["zero sales", { survey: { totalSalesCents: 0 } }, "There were no sales to cover your costs."],
    ["zero costs", { survey: NO_COSTS }, "There were no costs, so there's no return to work out."],
    ["zero leads", { leads: [] }, "There were no leads to measure against."],
    ["zero amounts", { survey: { ...NO_COSTS, totalSalesCents: 0 } }, "No money in or out"],
  ])("explains %s", async (_, data, explanation) => {
    await renderResults(data);

    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });
});

describe("Export CSV", () => {
  test("writes a loss as a number, with no apostrophe", async () => {
    const device = await renderSurvey();
    await submitSurvey({ "Total sales": "50", "Booth fee": "125.63" });

    await pressButton("Export CSV");

    expect(device.sharedFiles[0].text).toContain("\r\nnet_profit,-75.63\r\n");
  });

  test("writes each name and note as one text cell", async () => {
    const notes = 'Blue, 12" wide\nCall on Monday';
    const device = await renderResults({
      leads: [buildLead({ name: "Zoë Muñoz", notes }), buildLead({ ticket: 2, name: "=1+1" })],
    });

    await pressButton("Export CSV");

    expect(parseEventCsv(device.sharedFiles[0].text).leads).toMatchObject([
      { name: "Zoë Muñoz", notes },
      { name: "'=1+1" },
    ]);
  });

  test.each([
    ["Fall / Fair [2027] #1", "fall-fair-2027-1-2027-04-17-leads.csv"],
    ["🎪🎉", "event-2027-04-17-leads.csv"],
  ])("gives the event %s a valid file name", async (name, expectedFileName) => {
    const device = await renderResults({ event: { name } });

    await pressButton("Export CSV");

    expect(device.sharedFiles[0].name).toBe(expectedFileName);
  });

  test.each([
    ["writeText", /We couldn't create the file/],
    ["shareCsv", /The share sheet didn't open/],
  ])("shows an error instead of the question when %s rejects", async (methodName, message) => {
    const device = await renderResults();
    jest.spyOn(device.cacheFiles, methodName).mockRejectedValue(new Error("Native call failed"));

    await pressButton("Export CSV");

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByText("Did you send or save the file?")).not.toBeOnTheScreen();
  });

  test("opens one share sheet after a double tap", async () => {
    const device = await renderResults();
    const shareCsv = jest.spyOn(device.cacheFiles, "shareCsv");
    shareCsv.mockReturnValue(new Promise(() => {}));

    await pressButton("Export CSV");
    await pressButton("Export CSV");

    expect(shareCsv).toHaveBeenCalledTimes(1);
  });
});

describe("Export mailing list", () => {
  const leads = [buildLead({ consent: "updates" }), buildLead({ ticket: 2 })];

  test("shares only the leads who opted in", async () => {
    const device = await renderResults({ leads });

    await pressButton("Export mailing list, Only the 1 guest who opted in");

    const firstColumn = parseCsv(device.sharedFiles[0].text).map(([cell]) => cell);
    expect(firstColumn).toEqual(["Email", "guest1@example.com"]);
  });

  test("never allows a reset", async () => {
    await renderResults({ leads });

    await pressButton(/^Export mailing list/);

    expect(screen.queryByText("Did you send or save the file?")).not.toBeOnTheScreen();
    expect(queryResetButton()).not.toBeOnTheScreen();
  });

  test("says why it is unavailable when no lead opted in", async () => {
    await renderResults();

    const name = "Export mailing list, Unavailable: no one opted in to updates";
    expect(screen.getByRole("button", { name })).toBeDisabled();
  });
});
