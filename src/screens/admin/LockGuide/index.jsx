import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import Icon from "../../../components/atoms/Icon/Icon";
import AdminScreen from "../../../components/molecules/AdminScreen/AdminScreen";
import KioskPanel from "../../../components/molecules/KioskPanel/KioskPanel";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import RowGroup from "../../../components/molecules/RowGroup/RowGroup";
import { lockGuide } from "./guides";
import StepGroup from "./StepGroup";
import { useStyles } from "./styles";

export default function LockGuide({ navigation }) {
  const styles = useStyles();
  const { featureName, setupSteps, lockSteps, unlockStep } = lockGuide;

  return (
    <AdminScreen title="Lock to this app" onBack={navigation.goBack}>
      <KioskPanel style={styles.panel}>
        <View style={styles.lockRing}>
          <View style={styles.lockBadge}>
            <Icon name="lock-closed" size={26} color="onKioskAccent" />
          </View>
        </View>
        <AppText role="heading" variant="title" color="onKiosk" align="center">
          Keep guests in the kiosk
        </AppText>
        <AppText color="onKioskVariant" align="center">
          Your PIN guards your leads. {featureName} guards the rest of this device.
        </AppText>
      </KioskPanel>
      <StepGroup title="Set up once" steps={setupSteps} firstNumber={1} />
      <StepGroup title="At each event" steps={lockSteps} firstNumber={setupSteps.length + 1} />
      <RowGroup title="To end the lock">
        <ListRow icon="lock-open-outline" {...unlockStep} />
      </RowGroup>
    </AdminScreen>
  );
}
