import { View } from "react-native";
import DisplayText from "../../../components/atoms/DisplayText/DisplayText";
import GrandPrize from "../../../components/molecules/GrandPrize/GrandPrize";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { useLayoutStyles } from "./styles";

const FULL_SIZE_LENGTH = 20;

/** `size` suits a short headline. A longer one shrinks so that it covers the same area. */
export default function Headline({ headline, grandPrize, size }) {
  const styles = useLayoutStyles();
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
