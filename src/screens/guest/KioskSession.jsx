import { StatusBar } from "expo-status-bar";
import { useCallback, useEffect } from "react";
import { useBackButton } from "../../components/hooks/useBackButton";
import { useActions, useServices } from "../shared/AppProvider";
import { useForegroundChange } from "../shared/useForegroundChange";

/** Mounted for as long as the kiosk is locked: keeps the screen on and disables Android back. */
export default function KioskSession() {
  const { keepAwake } = useServices();
  const { setKeepAwakeFailed } = useActions();
  useBackButton();

  const acquireKeepAwake = useCallback(
    () =>
      keepAwake.acquire().then(
        () => setKeepAwakeFailed(false),
        () => setKeepAwakeFailed(true),
      ),
    [keepAwake, setKeepAwakeFailed],
  );

  useEffect(() => {
    acquireKeepAwake();
    return () => {
      keepAwake.release();
    };
  }, [acquireKeepAwake, keepAwake]);

  useForegroundChange((isForeground) => {
    if (isForeground) {
      acquireKeepAwake();
    }
  });

  return <StatusBar style="light" />;
}
