import { createStyles } from "../../../theme/createStyles";
import { sliceColors, spacing } from "../../../theme/tokens";

export const useStyles = createStyles((colors) => ({
  breakdown: { gap: spacing.sm },
  bar: { height: 14, flexDirection: "row", gap: 3, marginBottom: spacing.xs },
  // The basis keeps the smallest share visible.
  segment: { flexBasis: spacing.xs, borderRadius: 4 },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  amount: { flexGrow: 1 },
  divider: { height: 1, marginVertical: spacing.xs, backgroundColor: colors.divider },

  boothFee: { backgroundColor: sliceColors[2].fill },
  cogs: { backgroundColor: sliceColors[5].fill },
  otherCosts: { backgroundColor: sliceColors[1].fill },
  profit: { backgroundColor: colors.primary },
}));
