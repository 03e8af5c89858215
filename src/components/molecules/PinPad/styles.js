import { createStyles } from "../../../theme/createStyles";
import { radii, sizes, spacing } from "../../../theme/tokens";

export const useStyles = createStyles((colors) => ({
  stack: { gap: spacing.sm },
  columns: { flexDirection: "row", alignItems: "center", gap: spacing.xl },
  column: { flex: 1 },
  status: { minHeight: 36, alignItems: "center", justifyContent: "center" },
  dots: { flexDirection: "row", gap: spacing.md },
  dot: { width: 14, height: 14, borderRadius: radii.pill, backgroundColor: colors.outline },
  filledDot: { backgroundColor: colors.primary },
  keyRow: { flexDirection: "row", gap: spacing.sm },
  key: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.card,
  },
  tallKey: { height: 60 },
  digitKey: { backgroundColor: colors.primaryContainer },
  submitKey: { backgroundColor: colors.primary },
}));
