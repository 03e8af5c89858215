import { View } from "react-native";
import Chip from "../../atoms/Chip/Chip";
import { styles } from "./styles";

/** A single choice among `options`, each `{ value, label }`. */
export default function ChipGroup({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
