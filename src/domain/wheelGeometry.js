/**
 * Angles are degrees clockwise from the pointer at the top. At rotation 0, slice 0 is centered
 * under the pointer.
 */
const SPIN_TURN_COUNT = 5;

export function getSliceCenterDegrees(slotIndex, slotCount) {
  return (slotIndex * 360) / slotCount;
}

/** Returns the rotation, several turns past `startDegrees`, that centers a slice on the pointer. */
export function calculateStopDegrees({ slotIndex, slotCount, startDegrees = 0 }) {
  const turnCount = Math.ceil(startDegrees / 360) + SPIN_TURN_COUNT;
  return turnCount * 360 - getSliceCenterDegrees(slotIndex, slotCount);
}

/** Returns the point at `radius` and `degrees` from the origin, with y pointing down. */
export function getPolarPoint(radius, degrees) {
  const radians = (degrees * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** Builds the SVG path of a circular sector around the origin that spans at most 180 degrees. */
export function buildSectorPath({ radius, centerDegrees, spanDegrees }) {
  const [start, end] = [centerDegrees - spanDegrees / 2, centerDegrees + spanDegrees / 2]
    .map((degrees) => getPolarPoint(radius, degrees))
    .map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`);
  return `M0 0L${start}A${radius} ${radius} 0 0 1 ${end}Z`;
}
