import { View } from "react-native";
import { useStyles } from "./styles";

/** `isFilled` makes it the summary card, whose text uses the color "onSummaryBackground". */
export default function Card({ isFilled = false, style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, isFilled && styles.filled, style]} {...props} />;
}
