import { layOutSliceLabel } from "../../src/domain/wheelLabels";

const FACE_RADIUS = 100;
const SLOT_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

function layOutLabel(label, slotCount = 6) {
  return layOutSliceLabel({ label, slotCount, faceRadius: FACE_RADIUS });
}

describe.each(SLOT_COUNTS)("24 wide characters on a wheel of %d slots", (slotCount) => {
  const label = "W".repeat(24);

  test("the frame's inner corners are within the slice's angle", () => {
    const { centerRadius, width, height } = layOutLabel(label, slotCount);

    const cornerRadians = Math.atan2(height / 2, centerRadius - width / 2);

    expect(cornerRadians).toBeLessThanOrEqual(Math.PI / slotCount + 1e-9);
  });

  test("the frame's outer corners are within the face", () => {
    const { centerRadius, width, height } = layOutLabel(label, slotCount);

    expect(Math.hypot(centerRadius + width / 2, height / 2)).toBeLessThan(FACE_RADIUS);
  });

  test("the allowed lines fit the frame", () => {
    const { height, lineHeight, maxLineCount } = layOutLabel(label, slotCount);

    // React Native treats a line limit of 0 as no limit.
    expect(maxLineCount).toBeGreaterThan(0);
    expect(maxLineCount * lineHeight).toBeLessThanOrEqual(height);
  });
});

test.each(["Mystery gift", "免费蜡烛一支"])("wraps %j without shrinking it", (label) => {
  expect(layOutLabel(label).fontSize).toBe(layOutLabel("Hug").fontSize);
});

test.each([
  ["WOWWOWWOW", "illillill"],
  ["OOOOOOO", "EEEEEEE"],
  ["ШШШШШШ", "ББББББ"],
])("shrinks %j more than the narrower %j", (wideLabel, narrowLabel) => {
  expect(layOutLabel(wideLabel).fontSize).toBeLessThan(layOutLabel(narrowLabel).fontSize);
});

test("sizes an accented letter as its base letter", () => {
  expect(layOutLabel("Réductions")).toEqual(layOutLabel("Reductions"));
});

test("shrinks a label more in a narrower slice", () => {
  const label = "Free candle of the month";

  expect(layOutLabel(label, 12).fontSize).toBeLessThan(layOutLabel(label, 3).fontSize);
});

test("stops shrinking at the minimum font size", () => {
  expect(layOutLabel("W".repeat(24)).fontSize).toBe(layOutLabel("W".repeat(12)).fontSize);
});
