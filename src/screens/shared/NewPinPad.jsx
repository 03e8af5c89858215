import { useState } from "react";
import PinHeader from "../../components/molecules/PinHeader/PinHeader";
import PinPad from "../../components/molecules/PinPad/PinPad";
import { playErrorHaptic } from "../../services/haptics";
import { useActions } from "./AppProvider";

/** Asks for a new PIN twice, stores it, and calls `onSaved`. */
export default function NewPinPad({ illustration, title, footer, onSaved, onSaveFailed }) {
  const { setPin } = useActions();
  const [firstEntry, setFirstEntry] = useState(null);
  const [error, setError] = useState(null);
  const isConfirming = firstEntry !== null;

  function restartWithError(message) {
    playErrorHaptic();
    setFirstEntry(null);
    setError(message);
  }

  async function handleSubmit(pin) {
    if (!isConfirming) {
      setFirstEntry(pin);
      setError(null);
      return;
    }
    if (pin !== firstEntry) {
      restartWithError("Those PINs didn't match. Start again.");
      return;
    }
    const result = await setPin(pin);
    if (result.ok) {
      onSaved?.();
    } else {
      restartWithError(result.error);
      onSaveFailed?.();
    }
  }

  const header = (
    <PinHeader
      illustration={illustration}
      title={isConfirming ? "Enter it again" : title}
      message={
        isConfirming
          ? "Type the same digits once more, so you know you have them right."
          : "Pick 4 to 6 digits. It keeps guests in the kiosk and out of your leads."
      }
    />
  );
  return <PinPad header={header} footer={footer} error={error} onSubmit={handleSubmit} />;
}
