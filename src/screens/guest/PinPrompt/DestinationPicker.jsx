import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import PressableView from "../../../components/atoms/PressableView/PressableView";
import { spacing } from "../../../theme/tokens";
import { useStyles } from "./styles";

const DESTINATION_LABELS = { home: "Exit to Home", buyer: "Next guest is a buyer" };

export default function DestinationPicker({ value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="After the PIN" style={styles.segments}>
      {Object.entries(DESTINATION_LABELS).map(([destination, label]) => (
        <PressableView
          key={destination}
          role="radio"
          label={label}
          aria-checked={destination === value}
          hitSlop={spacing.xs}
          onPress={() => onChange(destination)}
          style={[styles.segment, destination === value && styles.selectedSegment]}
        >
          <AppText
            variant="label"
            align="center"
            color={destination === value ? "primary" : "onSurfaceVariant"}
          >
            {label}
          </AppText>
        </PressableView>
      ))}
    </View>
  );
}
