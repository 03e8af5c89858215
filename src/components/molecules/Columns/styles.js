import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/tokens";

export const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.xl },
  column: { flex: 1 },
});
