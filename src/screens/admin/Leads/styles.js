import { createStyles } from "../../../theme/createStyles";
import { radii, spacing } from "../../../theme/tokens";

export const useStyles = createStyles((colors) => ({
  controls: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  tabletControls: { paddingTop: spacing.xl, paddingBottom: spacing.lg },
  // The filters move beside the field where both fit.
  searchField: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  filters: { maxWidth: "100%" },
  list: { paddingHorizontal: spacing.lg },
  banner: { marginBottom: spacing.md },
  // Near the top, where the keyboard does not cover it.
  noMatch: { paddingTop: spacing.xl },
  row: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  rowTexts: { flex: 1, marginLeft: spacing.md },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginTop: spacing.xs },
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
}));
