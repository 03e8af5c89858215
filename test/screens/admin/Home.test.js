import { screen } from "@testing-library/react-native";
import { buildLead, buildLeads, buildSurvey } from "../../../dev/records";
import { enterPin, exitKiosk, pressButton } from "../../helpers/interactions";
import { renderEvent } from "../../helpers/renderApp";

test.each(["Leads: 3", "Tickets: 4", "Buyers: 1", "Opted in: 2"])(
  "shows the figure %j",
  async (label) => {
    await renderEvent({
      leads: [
        buildLead({ ticket: 1, isBuyer: true }),
        buildLead({ ticket: 2, consent: "updates" }),
        buildLead({ ticket: 4, consent: "updates" }),
      ],
    });

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  },
);

test("the chart has a text alternative", async () => {
  await renderEvent({ leads: buildLeads(3) });

  expect(screen.getByLabelText(/^Sign-ups by hour: 3 at 9 AM, 0 at 10 AM/)).toBeOnTheScreen();
});

test("a closing event can be reopened", async () => {
  await renderEvent({ event: { status: "closing" }, surveys: [buildSurvey()] });
  expect(screen.getByText("Finish closing")).toBeOnTheScreen();

  await pressButton("Reopen event");

  expect(screen.getByText("Start Kiosk")).toBeOnTheScreen();
});

describe("Start Kiosk", () => {
  async function openIntro() {
    await renderEvent({ settings: { hasSeenKioskIntro: false } });
    await pressButton("Start Kiosk");
  }

  test("explains the hidden corner only the first time", async () => {
    await openIntro();
    expect(screen.getByText(/hold the top left corner/)).toBeOnTheScreen();
    await pressButton("Got it, start");
    await exitKiosk();

    await pressButton("Start Kiosk");

    expect(screen.getByLabelText("Email")).toBeOnTheScreen();
  });

  test("links to the guide for locking the device to the app", async () => {
    await openIntro();

    await pressButton(/^Lock to this app/);

    expect(screen.getByRole("heading", { name: "Lock to this app" })).toBeOnTheScreen();
  });

  test("asks for the PIN first on a device without a passcode", async () => {
    const device = await renderEvent();
    device.hasPasscode = false;

    await pressButton("Start Kiosk");
    expect(screen.queryByLabelText("Email")).not.toBeOnTheScreen();

    await enterPin();
    expect(screen.getByLabelText("Email")).toBeOnTheScreen();
  });
});
