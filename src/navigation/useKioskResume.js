import { useActions, useStoreState } from "../screens/shared/AppProvider";
import { useIdleTimeout } from "../screens/shared/useIdleTimeout";

const ADMIN_IDLE_TIMEOUT_MS = 3 * 60_000;

/** Returns to the kiosk when a vendor who came from it leaves an admin screen unattended. */
export function useKioskResume(navigationRef) {
  const { resumeKiosk } = useActions();
  const isEnabled = useStoreState((state) => state.hasExitedKiosk && !state.kiosk.isLocked);

  useIdleTimeout({
    timeoutMs: ADMIN_IDLE_TIMEOUT_MS,
    isEnabled,
    // The screen sleeps on admin routes, and whoever wakes it must not find the leads.
    countsBackgroundTime: true,
    onIdle() {
      if (navigationRef.getCurrentRoute().name !== "CloseEvent") {
        resumeKiosk();
      }
    },
  });
}
