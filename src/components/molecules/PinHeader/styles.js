import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/tokens";

export const styles = StyleSheet.create({
  header: { alignItems: "center", gap: spacing.sm },
  title: { fontSize: 25, lineHeight: 32 },
});
