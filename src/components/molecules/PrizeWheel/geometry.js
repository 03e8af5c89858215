import {
  buildSectorPath,
  getPolarPoint,
  getSliceCenterDegrees,
} from "../../../domain/wheelGeometry";

// Every layer of the wheel is drawn around the origin of this view box.
export const VIEW_SIZE = 224;
export const VIEW_BOX = `${-VIEW_SIZE / 2} ${-VIEW_SIZE / 2} ${VIEW_SIZE} ${VIEW_SIZE}`;
export const RIM_RADIUS = 100;
export const FACE_RADIUS = 87;

export const DECORATIVE_SLOT_COUNT = 6;
const BULB_COUNT = 24;

const BULB_POINTS = Array.from({ length: BULB_COUNT }, (_, index) =>
  getPolarPoint((RIM_RADIUS + FACE_RADIUS) / 2, (index * 360) / BULB_COUNT),
);

/** Builds one path of all bulbs, or of the even (`parity` 0) or odd (1) ones. */
export function buildBulbsPath(radius, parity = null) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return BULB_POINTS.filter((_, index) => parity === null || index % 2 === parity)
    .map(({ x, y }) => `M${(x - radius).toFixed(2)} ${y.toFixed(2)}`)
    .map((start) => `${start}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`)
    .join("");
}

export function buildSlicePaths(slotCount) {
  return Array.from({ length: slotCount }, (_, slotIndex) =>
    buildSectorPath({
      radius: FACE_RADIUS,
      centerDegrees: getSliceCenterDegrees(slotIndex, slotCount),
      spanDegrees: 360 / slotCount,
    }),
  );
}
