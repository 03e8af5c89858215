import { View } from "react-native";
import QRCodeSvg from "react-native-qrcode-svg";
import { useColors } from "../../../theme/ThemeProvider";
import { styles } from "./styles";

// The standard asks for a quiet zone of 4 modules. The smallest code of a URL has 25 modules.
const QUIET_ZONE_FRACTION = 4 / (25 + 2 * 4);

/** Dark on white in every theme. `size` includes the quiet zone. */
export default function QrCode({ url, size }) {
  const colors = useColors();
  const padding = Math.ceil(size * QUIET_ZONE_FRACTION);
  return (
    <View
      accessible
      role="img"
      aria-label={`QR code for ${url}`}
      style={[styles.frame, { padding, backgroundColor: colors.white }]}
    >
      <QRCodeSvg value={url} size={size - 2 * padding} color={colors.kioskBackground} />
    </View>
  );
}
