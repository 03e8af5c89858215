import { screen } from "@testing-library/react-native";
import { advanceSeconds, pressButton, signUpGuest } from "../helpers/interactions";
import { countNativeListeners, readDeviceData, renderKiosk } from "../helpers/renderApp";

const GUEST_COUNT = 300;
const GUESTS_PER_ROUND = 10;

/** Signs up a round of guests, with an Attract period halfway and a dim period at the end. */
async function runRound(roundIndex) {
  for (let guestIndex = 1; guestIndex <= GUESTS_PER_ROUND; guestIndex += 1) {
    await signUpGuest(`guest-${roundIndex}-${guestIndex}@example.com`);
    if (guestIndex % (GUESTS_PER_ROUND / 2) === 0) {
      await advanceSeconds(guestIndex === GUESTS_PER_ROUND ? 180 : 60);
      await advanceSeconds(1);
      await pressButton("Tap to win");
    }
  }
  await advanceSeconds(5);
  // The call records of the native module mocks would retain every rendered tree.
  jest.clearAllMocks();
}

function countResources() {
  return {
    timerCount: jest.getTimerCount(),
    listenerCount: countNativeListeners(),
    stackDepth: screen.root.findAll(({ type }) => type === "RNSScreen").length,
    elementCount: screen.root.findAll(() => true).length,
  };
}

test("300 guests leave no more timers, listeners or screens than 10", async () => {
  const device = await renderKiosk();
  await runRound(0);
  const initialCounts = countResources();

  for (let roundIndex = 1; roundIndex < GUEST_COUNT / GUESTS_PER_ROUND; roundIndex += 1) {
    await runRound(roundIndex);
  }

  expect((await readDeviceData(device)).leads).toHaveLength(GUEST_COUNT);
  expect(countResources()).toEqual({ ...initialCounts, stackDepth: 1 });
}, 1_200_000);
