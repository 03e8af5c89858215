import { sliceColors } from "./tokens";

/** Returns `{ fill, label }` for a slice, such that adjacent slices differ at every slot count. */
export function getSliceColors(slotIndex, slotCount) {
  const paletteIndex = slotIndex % sliceColors.length;
  const repeatsFirstSlice = slotIndex === slotCount - 1 && paletteIndex === 0;
  return sliceColors[repeatsFirstSlice ? 2 : paletteIndex];
}
