import { View } from "react-native";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import DisplayText from "../../atoms/DisplayText/DisplayText";
import GrandPrize from "../GrandPrize/GrandPrize";
import { styles } from "./styles";

const FULL_SIZE_LENGTH = 20;

/** `size` suits a short headline. A longer one shrinks so that it covers the same area. */
export default function Headline({ headline, grandPrize, size }) {
  const { guestScale } = useWindowLayout();
  const fittedSize = size * Math.min(Math.sqrt(FULL_SIZE_LENGTH / headline.length), 1);
  return (
    <View style={styles.headline}>
      <DisplayText role="heading" size={fittedSize} style={styles.fullWidth}>
        {headline}
      </DisplayText>
      <GrandPrize prize={grandPrize} size={13 * guestScale} />
    </View>
  );
}
