import { View } from "react-native";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import AppText from "../../atoms/AppText/AppText";
import { styles } from "./styles";

/** A wrapping row of `{ label, value }` figures on a filled `Card`. */
export default function FigureRow({ figures, isLarge = false }) {
  const { hasLargeText } = useWindowLayout();
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.figure, hasLargeText && styles.halfRow]}
        >
          <AppText variant={isLarge ? "figure" : "title"} color="onSummaryBackground">
            {value}
          </AppText>
          <AppText variant="caption" color="onSummaryBackground">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
