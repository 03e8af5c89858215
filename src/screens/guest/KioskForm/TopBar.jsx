import { View } from "react-native";
import Button from "../../../components/atoms/Button/Button";
import BrandMark from "../../../components/molecules/BrandMark/BrandMark";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { useStoreState } from "../../shared/AppProvider";
import { useKioskContent } from "../useKioskContent";
import { useLayoutStyles } from "./styles";

export default function TopBar({ onPay }) {
  const styles = useLayoutStyles();
  const { guestScale } = useWindowLayout();
  const { businessName, logoUri } = useKioskContent();
  const hasHandles = useStoreState((state) => state.paymentHandles.length > 0);

  return (
    <View style={styles.topBar}>
      <View style={styles.fill}>
        <BrandMark businessName={businessName} logoUri={logoUri} size={16 * guestScale} />
      </View>
      {hasHandles && (
        <Button
          variant="glass"
          icon="wallet-outline"
          label="Pay"
          onPress={onPay}
          style={styles.payButton}
        />
      )}
    </View>
  );
}
