import { createStyles } from "../../../theme/createStyles";
import { radii, shadows, spacing } from "../../../theme/tokens";

export const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  filled: { borderColor: colors.summaryBackground, backgroundColor: colors.summaryBackground },
}));
