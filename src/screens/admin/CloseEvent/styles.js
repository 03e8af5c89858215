import { createStyles } from "../../../theme/createStyles";
import { radii, sizes, spacing } from "../../../theme/tokens";

export const useStyles = createStyles((colors) => ({
  steps: { flexDirection: "row", gap: spacing.sm },
  step: { flex: 1, gap: 6 },
  stepBar: { height: 4, borderRadius: radii.pill, backgroundColor: colors.outline },
  reachedStepBar: { backgroundColor: colors.primary },

  rating: { gap: spacing.xs },
  // The negative margin aligns the first star, not its touch target, with the heading.
  stars: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", marginLeft: -spacing.xs },
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  ratingLabel: { marginLeft: spacing.xs },

  moneyGrid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  halfRow: { flexBasis: "40%", flexGrow: 1 },
  fullRow: { flexBasis: "100%" },
}));
