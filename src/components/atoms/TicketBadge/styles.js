import { createStyles } from "../../../theme/createStyles";
import { radii, spacing } from "../../../theme/tokens";

export const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: 56,
    minHeight: 44,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
  // Tickets with the same digit count get the same width, so that rows align.
  number: { fontVariant: ["tabular-nums"] },
}));
