const UINT32_RANGE = 2 ** 32;

/** Returns a uniform integer from 0 to `upperBound - 1`. */
export function pickRandomInteger(upperBound, getRandomUint32) {
  // Values in the last, partial multiple of `upperBound` are rejected to avoid modulo bias.
  const acceptedRange = UINT32_RANGE - (UINT32_RANGE % upperBound);
  let value = getRandomUint32();
  while (value >= acceptedRange) {
    value = getRandomUint32();
  }
  return value % upperBound;
}
