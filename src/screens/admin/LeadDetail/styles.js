import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/tokens";

export const styles = StyleSheet.create({
  contactCard: { alignItems: "center" },
  tabletContactCard: { gap: spacing.lg, paddingVertical: spacing.xxl },
  contactTexts: { alignSelf: "stretch", gap: 2 },
  rowError: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  notesFooter: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  notesCounter: { marginLeft: "auto" },
});
