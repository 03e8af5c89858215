import { View } from "react-native";
import DisplayText from "../../../components/atoms/DisplayText/DisplayText";
import Icon from "../../../components/atoms/Icon/Icon";
import KioskPanel from "../../../components/molecules/KioskPanel/KioskPanel";
import { useStyles } from "./styles";

export default function PayButtonIllustration() {
  const styles = useStyles();
  return (
    <KioskPanel aria-hidden style={styles.panel}>
      <View style={styles.payButton}>
        <Icon name="wallet-outline" color="onKiosk" />
        <DisplayText size={15} weight="bold">
          Pay
        </DisplayText>
      </View>
      <View style={styles.qrCode}>
        <Icon name="qr-code" size={44} color="kioskBackground" />
      </View>
    </KioskPanel>
  );
}
