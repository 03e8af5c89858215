import { useRef, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useStoreState } from "../shared/AppProvider";
import RenderFailure from "./RenderFailure";

// An error this soon after a restart comes from Kiosk Form itself, and would loop.
const MIN_RESTART_INTERVAL_MS = 2000;

/** In the kiosk, a render error restarts navigation at Kiosk Form. Elsewhere it shows a screen. */
export default function RenderErrorBoundary({ children }) {
  const isKioskLocked = useStoreState((state) => state.kiosk.isLocked);
  const lastRestartMsRef = useRef(0);
  const [restartCount, setRestartCount] = useState(0);

  function handleError() {
    if (isKioskLocked && Date.now() - lastRestartMsRef.current > MIN_RESTART_INTERVAL_MS) {
      lastRestartMsRef.current = Date.now();
      setRestartCount((count) => count + 1);
    }
  }

  return (
    <ErrorBoundary
      FallbackComponent={RenderFailure}
      resetKeys={[restartCount, isKioskLocked]}
      onError={handleError}
    >
      {children}
    </ErrorBoundary>
  );
}
