import { useEffect, useState } from "react";
import PinPad from "../../components/molecules/PinPad/PinPad";
import { MAX_PIN_FAILURE_COUNT } from "../../domain/pin";
import { playErrorHaptic } from "../../services/haptics";
import { useActions, useStoreState } from "./AppProvider";
import { useDeviceFormat } from "./useDeviceFormat";

function useLockoutSeconds() {
  const { refreshPinLockout } = useActions();
  const lockedUntil = useStoreState((state) => state.pinAttempts.lockedUntil);
  const [remainingSec, setRemainingSec] = useState(0);

  useEffect(() => {
    let timer;
    function updateCountdown() {
      const remainingMs = refreshPinLockout();
      setRemainingSec(Math.ceil(remainingMs / 1000));
      if (remainingMs > 0) {
        timer = setTimeout(updateCountdown, Math.min(remainingMs, 1000));
      }
    }
    updateCountdown();
    return () => clearTimeout(timer);
  }, [lockedUntil, refreshPinLockout]);

  return remainingSec;
}

/** Asks for the stored PIN, with the lockout, and calls `onVerified` once it is entered. */
export default function CurrentPinPad({ header, footer, onVerified }) {
  const { verifyPin } = useActions();
  const { formatCount } = useDeviceFormat();
  const failureCount = useStoreState((state) => state.pinAttempts.failureCount);
  const lockoutSec = useLockoutSeconds();
  const [hasFailed, setHasFailed] = useState(false);

  async function handleSubmit(pin) {
    if (await verifyPin(pin)) {
      onVerified();
    } else {
      playErrorHaptic();
      setHasFailed(true);
    }
  }

  function getErrorProps() {
    if (lockoutSec > 0) {
      return { error: "Too many tries.", errorDetail: `Try again in ${lockoutSec} s.` };
    }
    const triesLeft = formatCount(MAX_PIN_FAILURE_COUNT - failureCount, "try", "tries");
    return hasFailed && failureCount > 0 ? { error: `Wrong PIN. ${triesLeft} left.` } : {};
  }

  return (
    <PinPad
      header={header}
      footer={footer}
      isDisabled={lockoutSec > 0}
      onSubmit={handleSubmit}
      {...getErrorProps()}
    />
  );
}
