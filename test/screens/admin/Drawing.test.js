import { act, fireEvent, screen } from "@testing-library/react-native";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import { buildLead, buildLeads, buildWin } from "../../../dev/records";
import { advanceSeconds, pressButton, toggleSwitch } from "../../helpers/interactions";
import { readDeviceData, relaunchApp, renderEvent } from "../../helpers/renderApp";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

const ROLL_SECONDS = 3;

/** Opens Drawing with the tickets 1 to `entrantCount`. `winningTickets` are oldest first. */
async function renderDrawing({
  entrantCount = 3,
  winningTickets = [],
  rewardMode = "drawing",
} = {}) {
  const device = await renderEvent({
    event: { rewardMode },
    leads: buildLeads(entrantCount, { reward: rewardMode }),
    drawingWins: winningTickets.map((ticket) => buildWin(buildLead({ ticket }))),
  });
  await pressButton(/^Drawing,/);
  return device;
}

async function drawAndReveal() {
  await pressButton(/^(Draw a winner|Redraw)$/);
  await advanceSeconds(ROLL_SECONDS);
}

async function readWinningLeads(device) {
  const { leads, drawingWins } = await readDeviceData(device);
  return drawingWins.map(({ leadId }) => leads.find(({ id }) => id === leadId));
}

describe("without entries", () => {
  test("offers no draw", async () => {
    await renderDrawing({ entrantCount: 0 });

    expect(screen.getByText("No entries yet")).toBeOnTheScreen();
    expect(screen.queryByText("Draw a winner")).not.toBeOnTheScreen();
  });

  test("links to Event Setup when guests can only spin", async () => {
    await renderDrawing({ rewardMode: "spin" });

    await pressButton("Change the reward");

    expect(screen.getByText("Event Setup")).toBeOnTheScreen();
  });
});

describe("a draw", () => {
  test("stores the win before it is revealed", async () => {
    const device = await renderDrawing();

    await pressButton("Draw a winner");

    expect(await readWinningLeads(device)).toHaveLength(1);
    expect(screen.queryByText(/@|#\d/)).not.toBeOnTheScreen();
  });

  test("rolls to the stored winner's ticket", async () => {
    const device = await renderDrawing({ entrantCount: 50 });

    await pressButton("Draw a winner");

    const [{ ticket }] = await readWinningLeads(device);
    const roll = screen.getByTestId("ticket-roll", { includeHiddenElements: true });
    expect(roll).toHaveTextContent(new RegExp(`#${ticket}$`));
  });

  test("reveals the stored winner and the entries left", async () => {
    const device = await renderDrawing();

    await drawAndReveal();

    const [{ ticket, email }] = await readWinningLeads(device);
    expect(screen.getByText(`#${ticket}`)).toBeOnTheScreen();
    expect(screen.getByText(email)).toBeOnTheScreen();
    expect(screen.getByText("2 entries left")).toBeOnTheScreen();
  });

  test("announces the winning ticket with one success haptic", async () => {
    await renderDrawing({ entrantCount: 1 });

    await drawAndReveal();

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ["The winning ticket is #1."],
    ]);
    expect(notificationAsync.mock.calls).toEqual([[NotificationFeedbackType.Success]]);
  });

  test("shows its winner after a force-quit during the roll", async () => {
    const device = await renderDrawing();
    await pressButton("Draw a winner");

    await relaunchApp(device);
    await pressButton(/^Drawing,/);

    const [{ email }] = await readWinningLeads(device);
    expect(screen.getByText(email)).toBeOnTheScreen();
  });

  test("stores one win after a double tap", async () => {
    const device = await renderDrawing();
    const button = screen.getByRole("button", { name: "Draw a winner" });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await readWinningLeads(device)).toHaveLength(1);
  });

  test("reveals no winner when the write fails", async () => {
    const device = await renderDrawing();
    device.asyncStorage.setDiskFull(true);

    await drawAndReveal();

    expect(screen.getByText("No winner was drawn")).toBeOnTheScreen();
    expect(screen.queryByText(/@/)).not.toBeOnTheScreen();
  });
});

describe("earlier winners", () => {
  test("three entrants and four draws give three different winners, then no more", async () => {
    const device = await renderDrawing({ entrantCount: 3 });

    for (let drawIndex = 0; drawIndex < 4; drawIndex += 1) {
      await drawAndReveal();
    }

    const winningLeads = await readWinningLeads(device);
    expect(winningLeads.map(({ ticket }) => ticket).sort()).toEqual([1, 2, 3]);
    expect(screen.getByText("Everyone has won")).toBeOnTheScreen();
  });

  test("Redraw is disabled when everyone has won", async () => {
    await renderDrawing({ winningTickets: [1, 2, 3] });

    expect(screen.getByRole("button", { name: "Redraw" })).toBeDisabled();
  });

  test("a row opens its lead", async () => {
    await renderDrawing({ winningTickets: [1, 2] });

    await pressButton(/^Ticket #1, guest1@example.com, Drawn Apr 17/);

    expect(screen.getByText("Lead Detail")).toBeOnTheScreen();
    expect(screen.getByText("guest1@example.com")).toBeOnTheScreen();
  });

  test("a deleted winner stays listed without an email", async () => {
    await renderDrawing();
    await drawAndReveal();

    await pressButton("Winner's details");
    await pressButton("Delete lead");
    await pressButton("Delete");

    expect(screen.getByText("Deleted lead")).toBeOnTheScreen();
    expect(screen.queryByText(/@/)).not.toBeOnTheScreen();
  });
});

describe("Hide email", () => {
  test("removes every email from the text and the accessibility labels", async () => {
    await renderDrawing({ winningTickets: [1, 2] });
    expect(screen.getAllByText(/@/)).toHaveLength(2);

    await toggleSwitch("Hide email");

    expect(screen.queryAllByText(/@/)).toHaveLength(0);
    expect(screen.queryAllByLabelText(/@/)).toHaveLength(0);
  });

  test("applies to the first draw when set before it", async () => {
    await renderDrawing({ entrantCount: 1 });
    await toggleSwitch("Hide email");

    await drawAndReveal();

    expect(screen.getByText("#1")).toBeOnTheScreen();
    expect(screen.queryByText(/@/)).not.toBeOnTheScreen();
  });
});
