import { act, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { buildEvent, buildLead, buildLeads, buildWin } from "../../../dev/records";
import { serializeCollection } from "../../../src/storage/format";
import { createDevice } from "../../helpers/createDevice";
import { enterText, pressButton, submitEmail, toggleSwitch } from "../../helpers/interactions";
import { launchApp, readDeviceData, relaunchApp } from "../../helpers/renderApp";
import { openLeadDetail, readOpenedLead, renderLeadDetail } from "../../helpers/renderLeadDetail";

const PRIZE_FIELDS = { reward: "spin", prizeWon: "Small gift" };
const WRITE_FAILED_MESSAGE = /We couldn't save that/;

/** Holds the next write pending until the returned function is called. */
function delayNextWrite({ asyncStorage }) {
  const { multiSet } = asyncStorage;
  let resolveDelay;
  const delay = new Promise((resolve) => {
    resolveDelay = resolve;
  });
  jest
    .spyOn(asyncStorage, "multiSet")
    .mockImplementationOnce((entries) => delay.then(() => multiSet(entries)));
  return () => act(async () => resolveDelay());
}

function isSwitchOn(name) {
  const { props } = screen.getByRole("switch", { name });
  // The native prop is `value` on iOS and `on` on Android.
  return props.value ?? props.on;
}

async function deleteLead() {
  await pressButton("Delete lead");
  await pressButton("Delete");
}

describe("summary", () => {
  test.each([
    ["Maya · Today, 3:05 PM", new Date(2027, 3, 17, 15, 5)],
    ["Maya · Apr 16, 8:30 PM", new Date(2027, 3, 16, 20, 30)],
  ])("shows the name and the sign-up time as %s", async (expectedText, date) => {
    await renderLeadDetail({ name: "Maya", createdAt: date.toISOString() });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ["Small gift", PRIZE_FIELDS, []],
    ["In the drawing", { reward: "drawing" }, []],
    ["Drawing winner", { reward: "drawing" }, [buildWin(buildLead({ ticket: 2 }))]],
  ])("shows the reward as %s", async (expectedText, fields, drawingWins) => {
    await renderLeadDetail(fields, { drawingWins });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("switches", () => {
  test.each([
    ["Buyer", "isBuyer"],
    ["Prize handed out", "isPrizeHandedOut"],
  ])("%s stores %s", async (switchName, field) => {
    const device = await renderLeadDetail(PRIZE_FIELDS);

    await toggleSwitch(switchName);

    expect(await readOpenedLead(device)).toMatchObject({ [field]: true });
  });

  test("the list shows a changed buyer tag", async () => {
    await renderLeadDetail({ isBuyer: true });

    await toggleSwitch("Buyer");
    await pressButton("Back");

    expect(screen.getByLabelText("Ticket #2, guest2@example.com, Browser")).toBeOnTheScreen();
  });

  test("a switch moves before its write completes", async () => {
    const completeWrite = delayNextWrite(await renderLeadDetail());

    await toggleSwitch("Buyer");

    expect(isSwitchOn("Buyer")).toBe(true);
    await completeWrite();
  });

  test("a failed write reverts the switch with a message", async () => {
    const device = await renderLeadDetail();
    device.asyncStorage.setDiskFull(true);

    await toggleSwitch("Buyer");

    expect(isSwitchOn("Buyer")).toBe(false);
    expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeOnTheScreen();
  });
});

describe("consent", () => {
  test("a confirmed withdrawal removes the consent and its record", async () => {
    const device = await renderLeadDetail({ consent: "updates" });

    await pressButton("Withdraw consent");
    await pressButton("Stop updates");

    expect(await readOpenedLead(device)).toMatchObject({
      marketingConsent: false,
      consentText: null,
      consentedAt: null,
    });
  });

  test("a cancelled withdrawal keeps the consent", async () => {
    await renderLeadDetail({ consent: "updates" });

    await pressButton("Withdraw consent");
    await pressButton("Cancel");

    expect(screen.getByText("Wants updates")).toBeOnTheScreen();
  });

  test("no control grants consent", async () => {
    await renderLeadDetail({ consent: "none" });

    expect(screen.getByText("No updates")).toBeOnTheScreen();
    expect(screen.queryByLabelText(/consent|updates/i)).not.toBeOnTheScreen();
  });
});

describe("notes", () => {
  test("500 characters are saved and counted", async () => {
    await renderLeadDetail();

    await enterText("Notes", "a".repeat(500));

    expect(screen.getByText("Saved")).toBeOnTheScreen();
    expect(screen.getByText("500 / 500")).toBeOnTheScreen();
  });

  test("text is stored when the screen closes mid-word with writes pending", async () => {
    const device = await renderLeadDetail();
    const completeWrite = delayNextWrite(device);
    await enterText("Notes", "Likes ce");
    await enterText("Notes", "Likes ced");

    await pressButton("Back");
    await completeWrite();

    expect(await readOpenedLead(device)).toMatchObject({ notes: "Likes ced" });
  });

  test("the bottom bar dismisses an open keyboard", async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
    await useKeyboardState.withImplementation(
      (selector) => selector({ isVisible: true }),
      renderLeadDetail,
    );
    dismissKeyboard.mockClear();

    await pressButton("Done");

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test.each([501, 1_000_000])("a paste to %i characters is rejected whole", async (length) => {
    const device = await renderLeadDetail({ notes: "Likes cedar" });

    await enterText("Notes", "Likes cedar".padStart(length, "a"));

    expect(screen.getByText(/Use 500 characters or fewer/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Likes cedar");
    expect(await readOpenedLead(device)).toMatchObject({ notes: "Likes cedar" });
  });
});

describe("notes after a failed write", () => {
  let device;

  beforeEach(async () => {
    device = await renderLeadDetail({ notes: "Likes" });
    device.asyncStorage.setDiskFull(true);
    await enterText("Notes", "Likes cedar");
  });

  test("the text stays in the field, marked as not saved", () => {
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Likes cedar");
    expect(screen.getByText("Not saved")).toBeOnTheScreen();
    expect(screen.queryByText("Saved")).not.toBeOnTheScreen();
  });

  test("Try again stores the text", async () => {
    device.asyncStorage.setDiskFull(false);

    await pressButton("Try again");

    expect(await readOpenedLead(device)).toMatchObject({ notes: "Likes cedar" });
  });

  test("leaving asks first", async () => {
    await pressButton("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("deleting the lead leaves without a second question", async () => {
    device.asyncStorage.setDiskFull(false);

    await deleteLead();

    expect(screen.getByLabelText("Search")).toBeOnTheScreen();
  });
});

describe("deletion", () => {
  test("returns to a list without the lead", async () => {
    await renderLeadDetail();

    await deleteLead();

    expect(screen.getByText("guest1@example.com")).toBeOnTheScreen();
    expect(screen.queryByText("guest2@example.com")).not.toBeOnTheScreen();
  });

  test("Cancel keeps the lead", async () => {
    const device = await renderLeadDetail();

    await pressButton("Delete lead");
    await pressButton("Cancel");

    expect(await readOpenedLead(device)).toBeDefined();
  });

  test("a failed write shows its message in the dialog", async () => {
    const device = await renderLeadDetail();
    device.asyncStorage.setDiskFull(true);

    await deleteLead();

    expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeOnTheScreen();
  });

  test.each([
    ["current", 3],
    ["behind after an interrupted sign-up", 2],
  ])(
    "the highest ticket is not reused after a relaunch, with nextTicket %s",
    async (_description, nextTicket) => {
      const device = createDevice({ events: [buildEvent()], leads: buildLeads(2) });
      device.asyncStorage.disk.set(...serializeCollection("events", [buildEvent({ nextTicket })]));
      await launchApp(device);
      await openLeadDetail(2);
      await deleteLead();

      await relaunchApp(device);
      await pressButton("Start Kiosk");
      await submitEmail("new@example.com");

      const { leads } = await readDeviceData(device);
      expect(leads.map(({ ticket }) => ticket)).toEqual([1, 3]);
    },
  );
});
