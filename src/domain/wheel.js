import { pickRandomInteger } from "./random.js";
import { assignPositions, upsertRecord } from "./records.js";
import { normalizeWhitespace } from "./text.js";
import { buildParseResult, isIntegerInRange, validateText } from "./validation.js";

export const MIN_SLOT_COUNT = 2;
export const MAX_SLOT_COUNT = 12;
export const MAX_SLOT_LABEL_LENGTH = 24;
export const MIN_SLOT_WEIGHT = 1;
export const MAX_SLOT_WEIGHT = 10;
const MAX_SLOT_QUANTITY = 9999;

/** A slot's `quantity` is its stock per event, or null for unlimited. */
export const DEFAULT_WHEEL_SLOTS = assignPositions([
  { id: "default-1", label: "10% off", weight: 4, quantity: null },
  { id: "default-2", label: "Small gift", weight: 3, quantity: null },
  { id: "default-3", label: "High five", weight: 5, quantity: null },
  { id: "default-4", label: "Mystery gift", weight: 1, quantity: null },
  { id: "default-5", label: "5% off", weight: 6, quantity: null },
  { id: "default-6", label: "20% off", weight: 1, quantity: null },
]);

/** Returns `{ quantity }`, which is null for blank `text`, or `{ error }`. */
function parseQuantity(text) {
  const ungroupedText = text.trim().replace(/^([1-9])[., ](\d{3})$/, "$1$2");
  if (ungroupedText === "") {
    return { quantity: null };
  }
  const quantity = Number(ungroupedText);
  return /^\d+$/.test(ungroupedText) && isIntegerInRange(quantity, 1, MAX_SLOT_QUANTITY)
    ? { quantity }
    : { error: `Use a whole number from 1 to ${MAX_SLOT_QUANTITY}.` };
}

/** `form.quantity` is typed text, where blank means unlimited. */
export function parseSlotForm(form) {
  const label = normalizeWhitespace(form.label);
  const { quantity, error: quantityError } = parseQuantity(form.quantity);

  return buildParseResult(
    { label, weight: form.weight, quantity },
    {
      label: validateText(label, {
        maxLength: MAX_SLOT_LABEL_LENGTH,
        requiredMessage: "Give the prize a name.",
      }),
      weight: isIntegerInRange(form.weight, MIN_SLOT_WEIGHT, MAX_SLOT_WEIGHT)
        ? null
        : `Use a weight from ${MIN_SLOT_WEIGHT} to ${MAX_SLOT_WEIGHT}.`,
      quantity: quantityError,
    },
  );
}

/** Returns `slots` with an unvalidated `form` applied. An invalid quantity counts as unlimited. */
export function previewSlotForm(slots, form) {
  const { quantity = null } = parseQuantity(form.quantity);
  return upsertRecord(slots, { ...form, label: normalizeWhitespace(form.label), quantity });
}

/** Returns a message if `slots` is not a usable wheel, otherwise null. */
export function validateWheel(slots) {
  if (slots.length < MIN_SLOT_COUNT) return `A wheel needs at least ${MIN_SLOT_COUNT} slots.`;
  if (slots.length > MAX_SLOT_COUNT) return `A wheel holds up to ${MAX_SLOT_COUNT} slots.`;
  if (slots.filter((slot) => slot.quantity === null).length < MIN_SLOT_COUNT) {
    return `Keep at least ${MIN_SLOT_COUNT} prizes unlimited, so the wheel never runs out.`;
  }
  return null;
}

/** Returns the slots that are in stock. `prizeWinCounts` maps a slot id to its wins. */
export function listAvailableSlots(slots, prizeWinCounts) {
  return slots.filter(
    (slot) => slot.quantity === null || (prizeWinCounts[slot.id] ?? 0) < slot.quantity,
  );
}

/**
 * Adds `winCount`, `remainingCount` (null if unlimited), `chancePercent` and `sliceIndex` (null if
 * out of stock) to each of `slots`.
 */
export function summarizeSlots(slots, prizeWinCounts) {
  const availableSlots = listAvailableSlots(slots, prizeWinCounts);
  const totalWeight = availableSlots.reduce((sum, { weight }) => sum + weight, 0);

  return slots.map((slot) => {
    const winCount = prizeWinCounts[slot.id] ?? 0;
    const isAvailable = availableSlots.includes(slot);
    return {
      ...slot,
      winCount,
      remainingCount: slot.quantity === null ? null : Math.max(slot.quantity - winCount, 0),
      chancePercent: isAvailable ? (slot.weight * 100) / totalWeight : 0,
      sliceIndex: isAvailable ? availableSlots.indexOf(slot) : null,
    };
  });
}

/** Picks a slot with the probability `weight / sum of weights`. */
export function pickSlot(slots, getRandomUint32) {
  const weightedSlots = slots.flatMap((slot) => Array(slot.weight).fill(slot));
  return weightedSlots[pickRandomInteger(weightedSlots.length, getRandomUint32)];
}
