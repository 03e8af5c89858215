import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../../theme/tokens";

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { maxWidth: sizes.contentMaxWidth, gap: spacing.lg },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  section: { flexDirection: "row", gap: spacing.md },
});
