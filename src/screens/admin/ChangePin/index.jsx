import { useState } from "react";
import { View } from "react-native";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import AdminScreen from "../../../components/molecules/AdminScreen/AdminScreen";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import PinHeader from "../../../components/molecules/PinHeader/PinHeader";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import CurrentPinPad from "../../shared/CurrentPinPad";
import NewPinPad from "../../shared/NewPinPad";
import { useExclusiveTask } from "../../shared/useExclusiveTask";
import { useOwnerAuthentication } from "../../shared/useOwnerAuthentication";
import { useSuccessFeedback } from "../../shared/useSuccessFeedback";
import { styles } from "./styles";

const SAVED_TITLE = "PIN changed";

export default function ChangePin({ navigation }) {
  const authenticateOwner = useOwnerAuthentication();
  const { isShort } = useWindowLayout();
  const { runTask } = useExclusiveTask();
  const [isVerified, setIsVerified] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  useSuccessFeedback(isSaved ? SAVED_TITLE : null);

  // A device without a passcode has nothing to check, and a guest cannot reach this screen.
  async function verifyDeviceOwner() {
    if ((await authenticateOwner("Reset your Boothlight PIN")) !== "denied") {
      setIsVerified(true);
    }
  }

  const pinPad = isVerified ? (
    <NewPinPad title="Set a new PIN" onSaved={() => setIsSaved(true)} />
  ) : (
    <CurrentPinPad
      header={<PinHeader title="Enter your current PIN" message="Then you can pick a new one." />}
      footer={
        <Button variant="text" label="Forgot PIN?" onPress={() => runTask(verifyDeviceOwner)} />
      }
      onVerified={() => setIsVerified(true)}
    />
  );

  return (
    <AdminScreen
      title="Change PIN"
      onBack={navigation.goBack}
      primaryAction={isSaved && <Button label="Done" onPress={navigation.goBack} />}
    >
      {isSaved ? (
        <EmptyState
          icon="shield-checkmark"
          tone="success"
          title={SAVED_TITLE}
          message="Use it the next time you leave the kiosk. All your leads are still here."
        />
      ) : (
        <View style={styles.centered}>
          <Card style={[styles.card, !isShort && styles.narrowCard]}>{pinPad}</Card>
        </View>
      )}
    </AdminScreen>
  );
}
