import { useState } from "react";
import Button from "../../../components/atoms/Button/Button";
import FieldError from "../../../components/atoms/FieldError/FieldError";
import Overlay from "../../../components/molecules/Overlay/Overlay";
import PinHeader from "../../../components/molecules/PinHeader/PinHeader";
import { useActions } from "../../shared/AppProvider";
import CurrentPinPad from "../../shared/CurrentPinPad";
import NewPinPad from "../../shared/NewPinPad";
import { useExclusiveTask } from "../../shared/useExclusiveTask";
import { useIdleTimeout } from "../../shared/useIdleTimeout";
import { useOwnerAuthentication } from "../../shared/useOwnerAuthentication";
import { PIN_PROMPT_TIMEOUT_MS, PIN_RESET_TIMEOUT_MS } from "../timing";
import DestinationPicker from "./DestinationPicker";

export default function PinPrompt({ onClose }) {
  const { exitKiosk, setNextGuestBuyer } = useActions();
  const authenticateOwner = useOwnerAuthentication();
  const { runTask } = useExclusiveTask();
  const [destination, setDestination] = useState("home");
  const [isResettingPin, setIsResettingPin] = useState(false);
  const [resetError, setResetError] = useState(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  useIdleTimeout({
    timeoutMs: isResettingPin ? PIN_RESET_TIMEOUT_MS : PIN_PROMPT_TIMEOUT_MS,
    onIdle: onClose,
  });

  function handleVerified() {
    if (destination === "home") {
      exitKiosk();
    } else {
      setNextGuestBuyer(true);
      onClose();
    }
  }

  async function handleForgotPin() {
    const outcome = await authenticateOwner("Reset your Boothlight PIN");
    setIsResettingPin(outcome === "granted");
    if (outcome === "noPasscode") {
      setResetError("This device has no passcode, so only the PIN opens the kiosk.");
    }
  }

  const backButton = <Button variant="outline" label="Back to sign-up" onPress={onClose} />;

  return (
    <Overlay label="Vendor PIN" onDismiss={onClose}>
      {isResettingPin ? (
        <NewPinPad
          title="Set a new PIN"
          footer={
            <>
              {backButton}
              {/* A full disk must not keep the vendor in the kiosk. */}
              {hasSaveFailed && (
                <Button variant="text" label="Exit without a new PIN" onPress={exitKiosk} />
              )}
            </>
          }
          onSaveFailed={() => setHasSaveFailed(true)}
          onSaved={handleVerified}
        />
      ) : (
        <CurrentPinPad
          header={
            <>
              <PinHeader title="Vendor PIN" />
              <DestinationPicker value={destination} onChange={setDestination} />
            </>
          }
          footer={
            <>
              {backButton}
              {resetError ? (
                <FieldError message={resetError} />
              ) : (
                <Button
                  variant="text"
                  label="Forgot PIN?"
                  onPress={() => runTask(handleForgotPin)}
                />
              )}
            </>
          }
          onVerified={handleVerified}
        />
      )}
    </Overlay>
  );
}
