import Button from "../../../components/atoms/Button/Button";
import Overlay from "../../../components/molecules/Overlay/Overlay";
import PinHeader from "../../../components/molecules/PinHeader/PinHeader";
import CurrentPinPad from "../../shared/CurrentPinPad";

const TITLE = "Enter your PIN";

export default function PinCheckDialog({ onVerified, onDismiss }) {
  return (
    <Overlay label={TITLE} onDismiss={onDismiss}>
      <CurrentPinPad
        header={
          <PinHeader
            title={TITLE}
            message="This device has no passcode, so your PIN is the only way out of the kiosk. Forgot it? Set a new one in Settings."
          />
        }
        footer={<Button variant="outline" label="Cancel" onPress={onDismiss} />}
        onVerified={onVerified}
      />
    </Overlay>
  );
}
