import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import Card from "../../../components/atoms/Card/Card";
import DisplayText from "../../../components/atoms/DisplayText/DisplayText";
import { useDeviceFormat } from "../../shared/useDeviceFormat";

const MAX_FONT_SIZE = 48;
// The number of characters that fit at MAX_FONT_SIZE on the narrowest phone.
const FULL_SIZE_LENGTH = 9;

/** A summary card that starts with `label` and `profitCents` in large type. */
export default function ProfitCard({ label, profitCents, children }) {
  const amount = useDeviceFormat().formatMoney(profitCents);
  const fontSize = MAX_FONT_SIZE * Math.min(1, FULL_SIZE_LENGTH / amount.length);

  return (
    <Card isFilled>
      <View accessible aria-label={`${label}: ${amount}`}>
        <AppText color="onSummaryBackground">{label}</AppText>
        <DisplayText size={fontSize} color="onSummaryBackground">
          {amount}
        </DisplayText>
      </View>
      {children}
    </Card>
  );
}
