import { screen } from "@testing-library/react-native";
import { buildEvent, buildLead, buildLeads } from "../../../dev/records";
import { getLeadPageKey } from "../../../src/storage/format";
import { createDevice } from "../../helpers/createDevice";
import { enterText, pressButton, pressControl } from "../../helpers/interactions";
import { parseCsv, parseEventCsv } from "../../helpers/parseCsv";
import { launchApp, readDeviceData, renderEvent } from "../../helpers/renderApp";

const LEADS = [
  buildLead({ ticket: 1, email: "ana@example.com", isBuyer: true, consent: "updates" }),
  buildLead({ ticket: 2, email: "studio@example.com", name: "Zoë", consent: "raffleOnly" }),
  buildLead({ ticket: 3, email: "kim@example.com", consent: "updates" }),
];

async function renderLeads(leads = LEADS) {
  const device = await renderEvent({ leads });
  await pressButton(/^Leads,/);
  return device;
}

function listRowLabels() {
  return screen.queryAllByLabelText(/^Ticket #/).map((row) => row.props.accessibilityLabel);
}

function listTickets() {
  return listRowLabels().map((label) => Number(/\d+/.exec(label)[0]));
}

async function shareFile(rowName) {
  await pressButton("Share leads");
  await pressButton(rowName);
}

describe("list", () => {
  test("says so when there are no leads", async () => {
    await renderLeads([]);

    expect(screen.getByText("No leads yet")).toBeOnTheScreen();
  });

  test("describes every lead, newest first", async () => {
    await renderLeads();

    expect(listRowLabels()).toEqual([
      "Ticket #3, kim@example.com, Browser, Updates",
      "Ticket #2, studio@example.com, Zoë, Browser, Raffle only",
      "Ticket #1, ana@example.com, Buyer, Updates",
    ]);
  });

  test("mounts only the newest rows of 20,000 leads", async () => {
    await renderLeads(buildLeads(20_000));

    expect(listTickets()[0]).toBe(20_000);
    expect(listTickets().length).toBeLessThan(50);
  });

  test("names the tickets that can't be read", async () => {
    const event = buildEvent();
    const device = createDevice({ events: [event], leads: buildLeads(101) });
    device.asyncStorage.disk.set(getLeadPageKey(event.id, 0), "[");
    await launchApp(device);

    await pressButton(/^Leads,/);

    expect(screen.getByText("Tickets #1 to #100 can't be read")).toBeOnTheScreen();
    expect(listTickets()).toEqual([101]);
  });
});

describe("search and filters", () => {
  test("finds a lead by ticket number", async () => {
    await renderLeads();

    await enterText("Search", "#2");

    expect(listTickets()).toEqual([2]);
  });

  test("shows the name that a query matched", async () => {
    await renderLeads();

    await enterText("Search", "ZOE");

    expect(screen.getByText("Zoë")).toBeOnTheScreen();
  });

  test.each([
    ["Buyers 1", [1]],
    ["Opted in 2", [3, 1]],
  ])("the filter %s lists the tickets %j", async (filterName, expectedTickets) => {
    await renderLeads();

    await pressControl("radio", filterName);

    expect(listTickets()).toEqual(expectedTickets);
  });

  test("says so when nothing matches", async () => {
    await renderLeads();

    await enterText("Search", "quinn");

    expect(screen.getByText("No matching leads")).toBeOnTheScreen();
  });

  test.each([
    ["Clear search", [1]],
    ["Show all leads", [3, 2, 1]],
  ])("after no match among buyers, %s lists the tickets %j", async (name, expectedTickets) => {
    await renderLeads();
    await pressControl("radio", "Buyers 1");
    await enterText("Search", "kim");

    await pressButton(name);

    expect(listTickets()).toEqual(expectedTickets);
  });
});

describe("sharing", () => {
  test("shares the full CSV before a survey exists", async () => {
    const device = await renderLeads();

    await shareFile(/^Export full CSV/);

    const { leads, summary } = parseEventCsv(device.sharedFiles[0].text);
    expect(leads.map(({ ticket }) => ticket)).toEqual(["1", "2", "3"]);
    expect(summary.net_profit).toBe("");
  });

  test("shares a mailing list of only the leads who opted in", async () => {
    const device = await renderLeads();

    await shareFile(/^Export mailing list/);

    const firstColumn = parseCsv(device.sharedFiles[0].text).map(([cell]) => cell);
    expect(firstColumn).toEqual(["Email", "ana@example.com", "kim@example.com"]);
  });

  test("says why the mailing list is unavailable when no one opted in", async () => {
    await renderLeads([buildLead({ consent: "raffleOnly" })]);

    await pressButton("Share leads");

    expect(
      screen.getByLabelText("Export mailing list, Unavailable: no one opted in to updates"),
    ).toBeDisabled();
  });

  test("neither file counts as the export that allows a reset", async () => {
    const device = await renderLeads();

    await shareFile(/^Export full CSV/);
    await shareFile(/^Export mailing list/);

    const { events } = await readDeviceData(device);
    expect(device.sharedFiles).toHaveLength(2);
    expect(events[0].exportConfirmedAt).toBeNull();
  });

  test("shows an error when the file cannot be written", async () => {
    const device = await renderLeads();
    jest.spyOn(device.cacheFiles, "writeText").mockRejectedValue(new Error("No space left"));

    await shareFile(/^Export full CSV/);

    expect(screen.getByText(/We couldn't create the file/)).toBeOnTheScreen();
  });
});
