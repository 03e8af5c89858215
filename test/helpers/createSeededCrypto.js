import { createHash } from "node:crypto";

function hashText(text) {
  return createHash("sha256").update(text).digest("hex");
}

/** A `crypto` service whose ids and random numbers depend only on `seed`. */
export function createSeededCrypto(seed) {
  let callCount = 0;

  function getRandomHex() {
    callCount += 1;
    return hashText(`${seed}:${callCount}`);
  }

  return {
    createId: () => getRandomHex().replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, "$1-$2-$3-$4-$5"),
    hashText: async (text) => hashText(text),
    getRandomUint32: () => Number.parseInt(getRandomHex().slice(0, 8), 16),
  };
}
