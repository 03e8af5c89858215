import { buildLead, buildLeads, buildWin } from "../../dev/records";
import { pickWinner } from "../../src/domain/drawing";
import { pickRandomInteger } from "../../src/domain/random";
import { DEFAULT_WHEEL_SLOTS, pickSlot } from "../../src/domain/wheel";
import { createSeededCrypto } from "../helpers/createSeededCrypto";

const SAMPLE_COUNT = 20_000;

// Critical values of the chi-square distribution at p = 0.01, by degrees of freedom.
const CRITICAL_VALUES = { 5: 15.086, 19: 36.191 };

/** Compares the records that `pickRecord` returns with `probabilitiesById`. */
function calculateChiSquare(pickRecord, probabilitiesById) {
  const pickedIds = Array.from({ length: SAMPLE_COUNT }, () => pickRecord().id);
  let chiSquare = 0;
  for (const [id, probability] of probabilitiesById) {
    const observedCount = pickedIds.filter((pickedId) => pickedId === id).length;
    const expectedCount = probability * SAMPLE_COUNT;
    chiSquare += (observedCount - expectedCount) ** 2 / expectedCount;
  }
  return chiSquare;
}

test("the wheel picks each slot in proportion to its weight", () => {
  const { getRandomUint32 } = createSeededCrypto("wheel");
  const slots = DEFAULT_WHEEL_SLOTS;
  const totalWeight = slots.reduce((sum, { weight }) => sum + weight, 0);

  const chiSquare = calculateChiSquare(
    () => pickSlot(slots, getRandomUint32),
    new Map(slots.map(({ id, weight }) => [id, weight / totalWeight])),
  );

  expect(chiSquare).toBeLessThan(CRITICAL_VALUES[slots.length - 1]);
});

test("the drawing is uniform over the eligible leads", () => {
  const { getRandomUint32 } = createSeededCrypto("drawing");
  const [earlierWinner, ...eligibleLeads] = buildLeads(21);
  const leads = [earlierWinner, ...eligibleLeads, buildLead({ ticket: 22, reward: "spin" })];

  const chiSquare = calculateChiSquare(
    () => pickWinner(leads, [buildWin(earlierWinner)], getRandomUint32),
    new Map(eligibleLeads.map(({ id }) => [id, 1 / eligibleLeads.length])),
  );

  expect(chiSquare).toBeLessThan(CRITICAL_VALUES[eligibleLeads.length - 1]);
});

test("a random value that would cause modulo bias is discarded", () => {
  const getRandomUint32 = jest
    .fn()
    .mockReturnValueOnce(2 ** 32 - 1)
    .mockReturnValueOnce(17);

  expect(pickRandomInteger(10, getRandomUint32)).toBe(7);
});
