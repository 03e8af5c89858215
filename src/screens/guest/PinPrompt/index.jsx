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
import { PIN_PROMPT_TIMEOUT_MS } from "../timing";
import DestinationPicker from "./DestinationPicker";

export default function PinPrompt({ onClose }) {
  const { exitKiosk, setNextGuestBuyer } = useActions();
  const authenticateOwner = useOwnerAuthentication();
  const { runTask } = useExclusiveTask();
  const [destination, setDestination] = useState("home");
  const [isResettingPin, setIsResettingPin] = useState(false);
  const [resetError, setResetError] = useState(null);
  useIdleTimeout({ timeoutMs: PIN_PROMPT_TIMEOUT_MS, onIdle: onClose });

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

  return (
    <Overlay label="Vendor PIN" onDismiss={onClose}>
      {isResettingPin ? (
        <NewPinPad
          title="Set a new PIN"
          // A full disk refuses the new PIN, and must not keep the vendor in the kiosk.
          footer={<Button variant="outline" label="Exit without a new PIN" onPress={exitKiosk} />}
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
              <Button variant="outline" label="Back to sign-up" onPress={onClose} />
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
