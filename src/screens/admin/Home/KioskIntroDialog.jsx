import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import Icon from "../../../components/atoms/Icon/Icon";
import Dialog from "../../../components/molecules/Dialog/Dialog";
import KioskPanel from "../../../components/molecules/KioskPanel/KioskPanel";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import RowGroup from "../../../components/molecules/RowGroup/RowGroup";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { useStyles } from "./styles";

export default function KioskIntroDialog({ onConfirm, onDismiss }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isShort } = useWindowLayout();

  function openLockGuide() {
    onDismiss();
    navigation.navigate("LockGuide");
  }

  return (
    <Dialog
      title="How to get back out"
      message="Guests can't leave the kiosk. To exit, hold the top left corner for 3 seconds, then enter your PIN."
      confirmLabel="Got it, start"
      onConfirm={onConfirm}
      dismissLabel="Not now"
      onDismiss={onDismiss}
    >
      {!isShort && (
        <KioskPanel aria-hidden style={styles.cornerDiagram}>
          <View style={styles.cornerHint}>
            <View style={styles.cornerMarker}>
              <Icon name="finger-print" size={24} color="onKioskAccent" />
            </View>
            <AppText variant="bodyStrong" color="onKiosk">
              Hold here
            </AppText>
          </View>
        </KioskPanel>
      )}
      <RowGroup>
        <ListRow
          icon="lock-closed-outline"
          title="Lock to this app"
          subtitle="Keep guests out of other apps"
          onPress={openLockGuide}
        />
      </RowGroup>
    </Dialog>
  );
}
