import { StyleSheet } from "react-native";
import { radii, spacing } from "../../../theme/tokens";

export const ACTION_HIT_SLOP = 14;

export const styles = StyleSheet.create({
  banner: { flexDirection: "row", gap: spacing.md, padding: 14, borderRadius: radii.control },
  content: { flex: 1, gap: 2 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: ACTION_HIT_SLOP * 2,
    marginTop: spacing.sm,
  },
  actionLabel: { textDecorationLine: "underline" },
});
