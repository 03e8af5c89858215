import { buildBusyDemo } from "../../dev/demoData";
import { buildEvent, buildSlots } from "../../dev/records";
import { advanceSeconds, enterText, fillDisk, NOW, pressButton, pressRow } from "../helpers/app";
import { captureState } from "../helpers/captureState";

const LONGEST_LABELS = [
  "W".repeat(24),
  "WOW WOW WOW WOW WOW MMMM",
  "奖".repeat(24),
  "Free candle of the month",
];

const unlocked = { settings: { proUnlocked: true } };

const stocked = {
  ...unlocked,
  branding: { themeId: "forest" },
  events: [
    buildEvent({ prizeWinCounts: { "slot-1": 31, "slot-2": 5, "slot-3": 12, "slot-4": 9 } }),
  ],
  wheelSlots: buildSlots([
    { label: "10% off", weight: 10 },
    { label: "Free candle", weight: 1, quantity: 5 },
    { label: "Sticker", weight: 4, quantity: 50 },
    { label: "BOGO COUPON", weight: 3 },
    { label: "Wax melt sample", weight: 1 },
  ]),
};

function buildLongestWheel(slotCount) {
  const slots = Array.from({ length: slotCount }, (_, index) => ({
    label: LONGEST_LABELS[index % LONGEST_LABELS.length],
  }));
  return { ...unlocked, wheelSlots: buildSlots(slots) };
}

/** Returns a `captureState` whose `prepareState` starts after `openScreen(page)`. */
function createScreenCapture(openScreen) {
  return (name, { prepareState, ...options } = {}) =>
    captureState(name, {
      ...options,
      async prepareState(page) {
        await pressButton(page, "Settings");
        await openScreen(page);
        await prepareState?.(page);
      },
    });
}

const captureEditor = createScreenCapture((page) => pressRow(page, "Wheel Editor"));
const captureUpgrade = createScreenCapture((page) => pressRow(page, "Upgrade"));

captureEditor("wheel-locked", { data: buildBusyDemo(NOW) });

captureEditor("wheel-unlocked", { data: unlocked });

captureEditor("wheel-stock", { data: stocked });

for (const slotCount of [2, 3, 7, 12]) {
  captureEditor(`wheel-longest-text-${slotCount}`, { data: buildLongestWheel(slotCount) });
}

captureEditor("wheel-test-spin", {
  data: buildLongestWheel(2),
  async prepareState(page) {
    await pressButton(page, "Test spin");
    await advanceSeconds(page, 4);
  },
});

captureEditor("wheel-full", {
  data: buildLongestWheel(12),
  prepareState: (page) => pressButton(page, "Add slot"),
});

captureEditor("wheel-write-failure", {
  data: unlocked,
  async prepareState(page) {
    await fillDisk(page);
    await pressButton(page, "Move 20% off up");
  },
});

captureEditor("slot-new", {
  data: unlocked,
  prepareState: (page) => pressButton(page, "Add slot"),
});

captureEditor("slot-edit", { data: stocked, prepareState: (page) => pressRow(page, "Sticker") });

captureEditor("slot-out-of-stock", {
  data: stocked,
  prepareState: (page) => pressRow(page, "Free candle"),
});

captureEditor("slot-errors", {
  data: unlocked,
  async prepareState(page) {
    await pressButton(page, "Add slot");
    await enterText(page, "Prize name", "A free candle of your choice");
    await enterText(page, "Quantity per event", "2.5");
    await pressButton(page, "Save slot");
  },
});

captureEditor("slot-unlimited-rule", {
  data: buildLongestWheel(2),
  async prepareState(page) {
    await pressRow(page, LONGEST_LABELS[0]);
    await enterText(page, "Quantity per event", "10");
    await pressButton(page, "Save slot");
  },
});

for (const [name, slotCount] of [
  ["slot-delete", 3],
  ["slot-delete-refused", 2],
]) {
  captureEditor(name, {
    data: buildLongestWheel(slotCount),
    async prepareState(page) {
      await pressRow(page, LONGEST_LABELS[0]);
      await pressButton(page, "Delete slot");
    },
  });
}

captureEditor("slot-discard", {
  data: stocked,
  async prepareState(page) {
    await pressRow(page, "Sticker");
    await pressButton(page, "Increase weight");
    await pressButton(page, "Back");
  },
});

captureUpgrade("upgrade");

captureUpgrade("upgrade-already-unlocked", { data: unlocked });

for (const [name, billing, buttonName] of [
  ["upgrade-pending", "slow", "Buy"],
  ["upgrade-success", "success", "Buy"],
  ["upgrade-cancelled", "cancelled", "Buy"],
  ["upgrade-offline", "offline", "Buy"],
  ["upgrade-failure", "error", "Buy"],
  ["upgrade-unavailable", "unavailable", "Buy"],
  ["upgrade-nothing-to-restore", "nothingToRestore", "Restore"],
]) {
  captureUpgrade(name, {
    query: { billing },
    prepareState: (page) => pressButton(page, buttonName),
  });
}

captureUpgrade("upgrade-timeout", {
  query: { billing: "slow" },
  async prepareState(page) {
    await pressButton(page, "Buy");
    await advanceSeconds(page, 20);
  },
});

captureUpgrade("upgrade-write-failure", {
  async prepareState(page) {
    await fillDisk(page);
    await pressButton(page, "Buy");
  },
});
