import Constants from "expo-constants";
import AppText from "../../../components/atoms/AppText/AppText";
import AdminScreen from "../../../components/molecules/AdminScreen/AdminScreen";
import Columns from "../../../components/molecules/Columns/Columns";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import RowGroup from "../../../components/molecules/RowGroup/RowGroup";
import { MAX_HANDLE_COUNT } from "../../../domain/paymentHandles";
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from "../../../domain/pin";
import { useStoreState } from "../../shared/AppProvider";
import { lockGuide } from "../LockGuide/guides";
import DimDelayRow from "./DimDelayRow";

export default function Settings({ navigation }) {
  const businessName = useStoreState((state) => state.branding.businessName);
  const handleCount = useStoreState((state) => state.paymentHandles.length);
  const slotCount = useStoreState((state) => state.wheelSlots.length);
  const isProUnlocked = useStoreState((state) => state.settings.proUnlocked);

  return (
    <AdminScreen title="Settings" onBack={navigation.goBack} hasColumns>
      <Columns
        left={
          <RowGroup title="Your booth">
            <ListRow
              icon="storefront-outline"
              title="Branding"
              subtitle={businessName || "Add your name, logo and colors"}
              onPress={() => navigation.navigate("Branding")}
            />
            <ListRow
              icon="wallet-outline"
              title="Payment Handles"
              subtitle={
                handleCount === 0
                  ? "Show guests how to pay"
                  : `${handleCount} of ${MAX_HANDLE_COUNT}`
              }
              onPress={() => navigation.navigate("PaymentHandles")}
            />
            <ListRow
              icon="aperture-outline"
              title="Wheel Editor"
              subtitle={`${slotCount} slots`}
              onPress={() => navigation.navigate("WheelEditor")}
            />
          </RowGroup>
        }
        right={
          <RowGroup title="Kiosk">
            <DimDelayRow />
            <ListRow
              icon="keypad-outline"
              title="Change PIN"
              subtitle={`${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`}
              onPress={() => navigation.navigate("ChangePin")}
            />
            <ListRow
              icon="lock-closed-outline"
              title="Lock to this app"
              subtitle={`How to turn on ${lockGuide.featureName}`}
              onPress={() => navigation.navigate("LockGuide")}
            />
          </RowGroup>
        }
      />
      <RowGroup title="Boothlight Pro">
        <ListRow
          icon="sparkles-outline"
          title="Upgrade"
          subtitle={isProUnlocked ? "Pro is unlocked" : "Put your own prizes on the wheel"}
          onPress={() => navigation.navigate("Upgrade")}
        />
      </RowGroup>
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        Boothlight version {Constants.expoConfig?.version}
      </AppText>
    </AdminScreen>
  );
}
