import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/tokens";

export const styles = StyleSheet.create({
  panel: { flexDirection: "row", padding: 0, paddingRight: spacing.md },
  chance: { flex: 1 },
});
