import { StorageWriteError } from "./errors.js";
import {
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  parseLeadPageKeys,
  serializeCollection,
  serializeLeadPage,
} from "./format.js";
import { readStoredData } from "./readStoredData.js";

// Part of every multiSet. After a failed manifest write, iOS reports success for a large value
// without writing the manifest again, unless the same call holds a small value.
const FORMAT_VERSION_ENTRY = [FORMAT_VERSION_KEY, String(FORMAT_VERSION)];

export function createStorage(asyncStorage) {
  // iOS drops a key from its manifest after a failed read, and the next write makes that permanent.
  let isWritable = false;

  async function runWrite(operation) {
    if (!isWritable) {
      throw new StorageWriteError("Storage is read-only until load() succeeds");
    }
    try {
      await operation();
    } catch (cause) {
      throw new StorageWriteError(`AsyncStorage write failed: ${cause.message}`, { cause });
    }
  }

  return {
    async load() {
      const data = await readStoredData(asyncStorage);
      isWritable = true;
      return data;
    },

    /** Writes whole collections by name, and optionally one `leadPage`, in one multiSet. */
    write({ leadPage, ...collections }) {
      const entries = [
        ...(leadPage ? [serializeLeadPage(leadPage)] : []),
        ...Object.entries(collections).map(([name, value]) => serializeCollection(name, value)),
        FORMAT_VERSION_ENTRY,
      ];
      return runWrite(() => asyncStorage.multiSet(entries));
    },

    removeLeadPages(eventIds) {
      return runWrite(async () => {
        const keys = parseLeadPageKeys(await asyncStorage.getAllKeys())
          .filter(({ eventId }) => eventIds.includes(eventId))
          .map(({ key }) => key);
        if (keys.length > 0) {
          await asyncStorage.multiRemove(keys);
        }
      });
    },
  };
}
