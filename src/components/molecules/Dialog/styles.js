import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/tokens";

export const styles = StyleSheet.create({
  buttons: { gap: spacing.md, marginTop: spacing.xs },
  buttonRow: { flexDirection: "row-reverse" },
  buttonInRow: { flex: 1 },
});
