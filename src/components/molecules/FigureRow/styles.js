import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/tokens";

export const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  figure: { flexGrow: 1 },
  halfRow: { minWidth: "45%" },
});
