import { useEffect, useState } from "react";
import { playSuccessHaptic } from "../../../services/haptics";
import { useActions, useStoreState } from "../../shared/AppProvider";
import { useExclusiveTask } from "../../shared/useExclusiveTask";

/** The returned `status` is "idle", "buying", "restoring" or a key of STATUS_NOTICES. */
export function usePurchase() {
  const { buyUpgrade, restoreUpgrade } = useActions();
  const { runTask } = useExclusiveTask();
  const isUnlocked = useStoreState((state) => state.settings.proUnlocked);
  const [wasUnlockedOnMount] = useState(isUnlocked);
  const [requestStatus, setRequestStatus] = useState("idle");

  // The stored unlock overrides `requestStatus`, because a purchase can complete after its timeout.
  const unlockedStatus = wasUnlockedOnMount ? "alreadyUnlocked" : "success";
  const status = isUnlocked ? unlockedStatus : requestStatus;

  useEffect(() => {
    if (status === "success") {
      playSuccessHaptic();
    }
  }, [status]);

  function sendRequest(pendingStatus, action) {
    return runTask(async () => {
      setRequestStatus(pendingStatus);
      setRequestStatus(await action());
    });
  }

  return {
    isUnlocked,
    status,
    buy: () => sendRequest("buying", buyUpgrade),
    restore: () => sendRequest("restoring", restoreUpgrade),
  };
}
