import { buildEvent, buildSlots } from "../../dev/records";
import { readStoredData } from "../../src/storage/readStoredData";
import { selectAvailableSlots } from "../../src/store/selectors";
import { launchEventStore } from "../helpers/storeHarness";

const SLOTS = buildSlots([
  { label: "Candle", quantity: 2 },
  { label: "Sticker" },
  { label: "Hug" },
]);
const SLOT_FORM = { label: "Tote bag", weight: 2, quantity: "" };
const CANDLES_OUT_OF_STOCK = { events: [buildEvent({ prizeWinCounts: { "slot-1": 2 } })] };

const VALID_EDITS = [
  ["saveWheelSlot", [SLOT_FORM]],
  ["deleteWheelSlot", ["slot-1"]],
  ["moveWheelSlot", ["slot-1", 1]],
];

function launchWheelStore(data) {
  return launchEventStore({ settings: { proUnlocked: true }, wheelSlots: SLOTS, ...data });
}

async function readStoredSlots({ services }) {
  return (await readStoredData(services.asyncStorage)).wheelSlots;
}

function listLabels(slots) {
  return slots.map(({ label }) => label);
}

test.each(VALID_EDITS)("%s is refused without the upgrade", async (actionName, parameters) => {
  const store = await launchWheelStore({ settings: { proUnlocked: false } });

  const result = await store.actions[actionName](...parameters);

  expect(result).toEqual({ ok: false, error: "Upgrade to edit the wheel." });
  expect(await readStoredSlots(store)).toEqual(SLOTS);
});

test.each(VALID_EDITS)("%s changes nothing if the write fails", async (actionName, parameters) => {
  const store = await launchWheelStore();
  store.services.asyncStorage.setDiskFull(true);

  const result = await store.actions[actionName](...parameters);

  expect(result.isWriteFailure).toBe(true);
  expect(store.getState().wheelSlots).toEqual(SLOTS);
});

test("saveWheelSlot stores a new slot at the last position", async () => {
  const store = await launchWheelStore();

  await store.actions.saveWheelSlot({ ...SLOT_FORM, quantity: "5" });

  const wheelSlots = await readStoredSlots(store);
  expect(wheelSlots.at(-1)).toMatchObject({
    label: "Tote bag",
    weight: 2,
    quantity: 5,
    position: 3,
  });
});

test("saveWheelSlot refuses the second of two concurrent additions to 11 slots", async () => {
  const wheelSlots = buildSlots(Array(11).fill({ label: "Sticker" }));
  const { actions } = await launchWheelStore({ wheelSlots });

  const results = await Promise.all([
    actions.saveWheelSlot(SLOT_FORM),
    actions.saveWheelSlot(SLOT_FORM),
  ]);

  expect(results).toEqual([{ ok: true }, { ok: false, error: "A wheel holds up to 12 slots." }]);
});

test("deleteWheelSlot renumbers the remaining positions", async () => {
  const store = await launchWheelStore();

  await store.actions.deleteWheelSlot("slot-1");

  expect(await readStoredSlots(store)).toMatchObject([
    { label: "Sticker", position: 0 },
    { label: "Hug", position: 1 },
  ]);
});

test("deleteWheelSlot refuses to leave one unlimited slot", async () => {
  const { actions } = await launchWheelStore();

  const result = await actions.deleteWheelSlot("slot-2");

  expect(result.error).toMatch(/^Keep at least 2 prizes unlimited/);
});

test.each([
  ["slot-2", -1, ["Sticker", "Candle", "Hug"]],
  ["slot-2", 1, ["Candle", "Hug", "Sticker"]],
  ["slot-1", -1, ["Candle", "Sticker", "Hug"]],
  ["slot-3", 1, ["Candle", "Sticker", "Hug"]],
])("moveWheelSlot(%j, %d) stores the order %j", async (slotId, offset, expectedLabels) => {
  const store = await launchWheelStore();

  await store.actions.moveWheelSlot(slotId, offset);

  expect(listLabels(await readStoredSlots(store))).toEqual(expectedLabels);
});

test("moveWheelSlot returns an error for an unknown slot id", async () => {
  const { actions } = await launchWheelStore();

  const result = await actions.moveWheelSlot("slot-9", 1);

  expect(result).toEqual({ ok: false, error: "That slot is no longer on the wheel." });
});

describe("a slot that is out of stock", () => {
  test("stays off the wheel after a rename", async () => {
    const store = await launchWheelStore(CANDLES_OUT_OF_STOCK);

    await store.actions.saveWheelSlot({ ...SLOT_FORM, id: "slot-1", quantity: "2" });

    expect(listLabels(selectAvailableSlots(store.getState()))).toEqual(["Sticker", "Hug"]);
  });

  test("returns when its quantity is raised", async () => {
    const store = await launchWheelStore(CANDLES_OUT_OF_STOCK);

    await store.actions.saveWheelSlot({ ...SLOTS[0], quantity: "3" });

    expect(listLabels(selectAvailableSlots(store.getState()))).toContain("Candle");
  });

  test("returns at the next event", async () => {
    const store = await launchWheelStore(CANDLES_OUT_OF_STOCK);

    await store.actions.resetWithoutExport({ confirmation: "RESET" });
    const result = await store.actions.createEvent(buildEvent());

    expect(result.ok).toBe(true);
    expect(listLabels(selectAvailableSlots(store.getState()))).toContain("Candle");
  });
});
