import { useState } from "react";
import { useServices } from "./AppProvider";
import { useExclusiveTask } from "./useExclusiveTask";
import { useOwnerAuthentication } from "./useOwnerAuthentication";

/** Shares files one at a time, because Android rejects a second share while one is pending. */
export function useCsvShare() {
  const { cacheFiles, documentFiles } = useServices();
  const authenticateOwner = useOwnerAuthentication();
  const { runTask, isPending } = useExclusiveTask();
  const [shareError, setShareError] = useState(null);

  async function openShareSheet(fileStore, path) {
    try {
      await fileStore.shareCsv(path);
      return true;
    } catch {
      setShareError("The share sheet didn't open. Try again.");
      return false;
    }
  }

  return {
    isSharing: isPending,
    shareError,

    /** Runs a store export action and shares its file. Resolves with true if the sheet opened. */
    shareExport: (exportAction) =>
      runTask(async () => {
        const { ok, path, error = null } = await exportAction();
        setShareError(error);
        return ok && openShareSheet(cacheFiles, path);
      }),

    /**
     * A backup can outlive the PIN, so the device's passcode guards it. A device without one
     * shares it only if `requiresPasscode` is false.
     */
    shareBackup: (backupFile, { requiresPasscode }) =>
      runTask(async () => {
        const outcome = await authenticateOwner("Share your leads");
        if (requiresPasscode && outcome === "noPasscode") {
          setShareError(
            "Set a passcode on this device first, so that only you can get the backup.",
          );
          return;
        }
        setShareError(null);
        if (outcome !== "denied") {
          await openShareSheet(documentFiles, backupFile.path);
        }
      }),
  };
}
