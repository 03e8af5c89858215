import { View } from "react-native";
import AppText from "../../atoms/AppText/AppText";
import IconButton from "../../atoms/IconButton/IconButton";
import { styles } from "./styles";

/** Its buttons are named "Decrease <label>" and "Increase <label>". */
export default function Stepper({ label, value, valueText = value, min, max, step = 1, onChange }) {
  return (
    <View style={styles.row}>
      <IconButton
        variant="tonal"
        isRepeatable
        icon="remove"
        label={`Decrease ${label}`}
        aria-valuetext={String(valueText)}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(value - step, min))}
      />
      <AppText variant="bodyStrong" align="center" maxFontSizeMultiplier={1.4} style={styles.value}>
        {valueText}
      </AppText>
      <IconButton
        variant="tonal"
        isRepeatable
        icon="add"
        label={`Increase ${label}`}
        aria-valuetext={String(valueText)}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(value + step, max))}
      />
    </View>
  );
}
