export const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;

/** An AsyncStorage test double with the faults of the native implementations. */
export function createFaultyStorage(initialEntries = []) {
  const disk = new Map(initialEntries);
  let isDiskFull = false;
  let hasCrashed = false;
  let writeFault = null;
  let failingReadKey = null;
  const droppedKeys = new Set();

  function readValue(key) {
    if (key === failingReadKey) {
      failingReadKey = null;
      droppedKeys.add(key);
      throw new Error(`Failed to read ${key}`);
    }
    const value = droppedKeys.has(key) ? null : (disk.get(key) ?? null);
    if (value !== null && Buffer.byteLength(value) > ANDROID_READ_LIMIT_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: ${key}`);
    }
    return value;
  }

  function takeDueWriteFault() {
    if (writeFault === null || writeFault.skipCount-- > 0) {
      return null;
    }
    const fault = writeFault;
    writeFault = null;
    return fault;
  }

  function applyWrite(keys, applyKey) {
    if (hasCrashed || isDiskFull) {
      throw new Error(hasCrashed ? "The process has crashed" : "No space left on device");
    }
    droppedKeys.forEach((key) => disk.delete(key));
    droppedKeys.clear();

    const fault = takeDueWriteFault();
    keys.filter(fault?.isApplied ?? (() => true)).forEach(applyKey);
    if (fault) {
      hasCrashed = fault.isCrash;
      throw new Error("The write was interrupted");
    }
  }

  return {
    disk,

    getAllKeys: async () => [...disk.keys()].filter((key) => !droppedKeys.has(key)),
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    multiRemove: async (keys) => applyWrite(keys, (key) => disk.delete(key)),
    async multiSet(entries) {
      const valuesByKey = new Map(entries);
      applyWrite([...valuesByKey.keys()], (key) => disk.set(key, valuesByKey.get(key)));
    },

    setDiskFull(value) {
      isDiskFull = value;
    },

    /**
     * After `skipCount` good writes, one write applies only the keys for which
     * `isApplied(key, index)` holds, and rejects. With `isCrash`, no later write applies either.
     */
    interruptWrite({ skipCount = 0, isApplied = () => false, isCrash = false } = {}) {
      writeFault = { skipCount, isApplied, isCrash };
    },

    /** As on iOS: one read of `key` rejects, later ones return null, and a write then erases it. */
    failNextRead(key) {
      failingReadKey = key;
    },

    hasCrashed: () => hasCrashed,

    restartProcess() {
      hasCrashed = false;
      droppedKeys.clear();
    },

    clearFaults() {
      isDiskFull = false;
      writeFault = null;
      failingReadKey = null;
    },
  };
}
