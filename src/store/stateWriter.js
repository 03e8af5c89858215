/** Returns a copy of `changes` (see `storage.write`) with each value taken from `state`. */
function selectCurrentValues(state, { leadPage, ...collections }) {
  const values = Object.fromEntries(Object.keys(collections).map((name) => [name, state[name]]));
  if (leadPage) {
    values.leadPage = { ...leadPage, leads: state.leadPages[leadPage.pageIndex] ?? [] };
  }
  return values;
}

/**
 * Keeps storage equal to state. Any part of a rejected write may have reached the disk, where it
 * would take effect at the next launch, so its keys are rewritten from state before any other write.
 */
export function createStateWriter({ storage, getState }) {
  // Names the collections and the page whose stored values may differ from state.
  let dirtyChanges = null;

  async function writeDirtyKeys() {
    if (dirtyChanges !== null) {
      await storage.write(selectCurrentValues(getState(), dirtyChanges));
      dirtyChanges = null;
    }
  }

  return {
    /** Writes `changes` that are not yet in state. */
    async writeChanges(changes) {
      await writeDirtyKeys();
      try {
        await storage.write(changes);
      } catch (error) {
        dirtyChanges = changes;
        throw error;
      }
    },

    /** Writes the collection `name` as it is in state. */
    writeCollection(name) {
      dirtyChanges = { ...dirtyChanges, [name]: getState()[name] };
      return writeDirtyKeys();
    },

    /** Undoes a rejected edit, delete or reset, so that every lead in state is also in storage. */
    async ensureLeadsStored() {
      if (dirtyChanges?.leadPage || dirtyChanges?.events) {
        await writeDirtyKeys();
      }
    },
  };
}
