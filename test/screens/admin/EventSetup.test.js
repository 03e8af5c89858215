import { fireEventAsync, screen } from "@testing-library/react-native";
import { buildLeads } from "../../../dev/records";
import { enterText, pressButton, pressControl } from "../../helpers/interactions";
import { readDeviceData, renderApp, renderEvent } from "../../helpers/renderApp";

async function fillNewEvent(name = "Night Market") {
  const device = await renderApp();
  await pressButton("Create event");
  await enterText("Event name", name);
  await pressControl("radio", "Craft market");
  return device;
}

test("creates an open event", async () => {
  const device = await fillNewEvent("  Night   Market ");
  await pressControl("radio", /^Drawing entry/);
  await enterText("Grand prize", "Gift basket");

  await pressButton("Save event");

  expect((await readDeviceData(device)).events).toMatchObject([
    {
      name: "Night Market",
      venueType: "craftMarket",
      startDate: "2027-04-17",
      rewardMode: "drawing",
      grandPrize: "Gift basket",
      status: "open",
      nextTicket: 1,
    },
  ]);
});

test("June 5 picked at 20:00 in Los Angeles is stored and shown as June 5", async () => {
  const device = await fillNewEvent();
  await pressButton(/^Start date/);

  await fireEventAsync(
    screen.getByTestId("date-picker"),
    "valueChange",
    {},
    new Date("2027-06-05T20:00:00-07:00"),
  );
  await pressButton("Save event");

  expect((await readDeviceData(device)).events[0].startDate).toBe("2027-06-05");
  expect(screen.getByText("Craft market · Sat, Jun 5")).toBeOnTheScreen();
});

test.each([
  ["  ", "Give the event a name."],
  ["a".repeat(81), "Use 80 characters or fewer."],
])("refuses the name %j", async (name, message) => {
  await fillNewEvent(name);

  await pressButton("Save event");

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test("editing keeps the event's leads", async () => {
  await renderEvent({ leads: buildLeads(2) });
  await pressButton("Edit event");
  await enterText("Event name", "Renamed Market");

  await pressButton("Save event");

  expect(screen.getByRole("heading", { name: "Renamed Market" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Leads: 2")).toBeOnTheScreen();
});

test("a failed save keeps the form", async () => {
  const device = await fillNewEvent();
  device.asyncStorage.setDiskFull(true);

  await pressButton("Save event");

  expect(screen.getByRole("alert")).toHaveTextContent(/couldn't save/);
  expect(screen.getByLabelText("Event name")).toHaveDisplayValue("Night Market");
});

test.each([
  ["Keep editing", "Event Setup"],
  ["Discard", "No event yet, create one"],
])("leaving with unsaved text, then %j, shows %j", async (buttonName, expectedText) => {
  await fillNewEvent();

  await pressButton("Back");
  await pressButton(buttonName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
