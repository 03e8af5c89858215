import { findCurrentEvent } from "../domain/event.js";
import { NewerFormatError } from "../storage/errors.js";

export function createStartupActions({ actions, storage, setState }) {
  let loadPromise = null;

  async function loadOnce() {
    let data;
    try {
      data = await storage.load();
    } catch (error) {
      await actions.refreshBackupFiles();
      setState({ loadStatus: error instanceof NewerFormatError ? "newerFormat" : "failed" });
      return;
    }

    // The stored lock can outlast its event if the write that released it failed.
    const isLocked = data.kiosk.isLocked && findCurrentEvent(data.events)?.status === "open";
    setState({ ...data, kiosk: { isLocked }, loadStatus: "ready" });
    actions.clearExpiredDraft();

    // Not awaited: the app store may never answer.
    actions.refreshUpgrade();
    await Promise.all([
      actions.restoreBrightness(),
      actions.purgeClosedEvents(),
      actions.deleteExpiredExports(),
    ]);
  }

  return {
    /** Reads storage once per process, because on iOS a repeated failed read returns null. */
    loadStoredData() {
      loadPromise ??= loadOnce();
      return loadPromise;
    },

    dismissWriteFailure() {
      setState({ hasWriteFailed: false });
    },
  };
}
