import { View } from "react-native";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { styles } from "./styles";

/** Shows `left` beside `right` in a wide window, and above it otherwise. */
export default function Columns({ left, right }) {
  const { isWide } = useWindowLayout();
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <View style={columnStyle}>{left}</View>
      <View style={columnStyle}>{right}</View>
    </View>
  );
}
