import { createStyles } from "../../../theme/createStyles";
import { sizes, spacing } from "../../../theme/tokens";

export const useStyles = createStyles((colors) => ({
  root: { backgroundColor: colors.background },
  fill: { flex: 1 },
  header: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.divider },
  headerRow: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.sm,
  },
  headerSlot: { width: sizes.touchTarget, alignItems: "center" },
  scrollContent: { flexGrow: 1 },
  column: { width: "100%", alignSelf: "center" },
  content: { flexGrow: 1, gap: spacing.lg },
  bottomBar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.divider },
  actions: {
    maxWidth: sizes.contentMaxWidth,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  actionsRow: { flexDirection: "row-reverse", alignItems: "center", gap: spacing.md },
}));
