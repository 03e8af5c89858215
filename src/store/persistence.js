import { replacePage } from "../domain/leadPages.js";
import { upsertRecord } from "../domain/records.js";
import { StorageWriteError } from "../storage/errors.js";
import { createTaskQueue } from "../storage/taskQueue.js";
import { selectCurrentEvent } from "./selectors.js";
import { createStateWriter } from "./stateWriter.js";

const WRITE_FAILED_MESSAGE = "We couldn't save that. Free up space on this device and try again.";

/** Creates the functions through which every action writes. */
export function createPersistence({ storage, getState, setState }) {
  const enqueue = createTaskQueue();
  const writer = createStateWriter({ storage, getState });

  /**
   * Wraps `action` to run in the write queue, so that it reads state that no other write is
   * changing. The wrapper resolves with what `action` returns, plus `ok`, which is false if the
   * result has an `error` (a message for the user) or `fieldErrors` (messages by field name).
   */
  function createQueuedAction(action) {
    return async (...parameters) => {
      try {
        const result = await enqueue(() => action(...parameters));
        return { ...result, ok: !result?.error && !result?.fieldErrors };
      } catch (error) {
        if (!(error instanceof StorageWriteError)) {
          throw error;
        }
        setState({ hasWriteFailed: true });
        return { ok: false, error: WRITE_FAILED_MESSAGE, isWriteFailure: true };
      }
    };
  }

  /** As `createQueuedAction`, for an action on the current event, which a reset may have closed. */
  function createEventAction(action) {
    return createQueuedAction((...parameters) =>
      selectCurrentEvent(getState()) === null
        ? { error: "This event is already closed." }
        : action(...parameters),
    );
  }

  /**
   * Writes `changes` (see `storage.write`), then applies them and `unstoredState` to state in one
   * update. Call it in the queue.
   */
  async function commit(changes, unstoredState) {
    await writer.writeChanges(changes);
    const { leadPage, ...nextState } = changes;
    if (leadPage) {
      nextState.leadPages = replacePage(getState().leadPages, leadPage.pageIndex, leadPage.leads);
    }
    setState({ ...nextState, ...unstoredState });
  }

  function commitCurrentEvent(fields) {
    const event = { ...selectCurrentEvent(getState()), ...fields };
    return commit({ events: upsertRecord(getState().events, event) });
  }

  /**
   * Call it before any change to what the CSV holds. It is a write of its own because a multiSet
   * is not atomic: the change must never be stored while the confirmation still is.
   */
  async function withdrawExportConfirmation() {
    if (selectCurrentEvent(getState()).exportConfirmedAt !== null) {
      await commitCurrentEvent({ exportConfirmedAt: null });
    }
  }

  const writeCollectionFromState = createQueuedAction(writer.writeCollection);

  /** Updates state at once and queues the write, for changes that a full disk must not block. */
  function commitInMemoryFirst(name, value) {
    setState({ [name]: value });
    return writeCollectionFromState(name);
  }

  return {
    createQueuedAction,
    createEventAction,
    commit,
    commitCurrentEvent,
    commitInMemoryFirst,
    ensureLeadsStored: writer.ensureLeadsStored,
    withdrawExportConfirmation,
  };
}
