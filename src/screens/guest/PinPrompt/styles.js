import { createStyles } from "../../../theme/createStyles";
import { radii, shadows, spacing } from "../../../theme/tokens";

export const useStyles = createStyles((colors) => ({
  segments: {
    flexDirection: "row",
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 40,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control - 3,
  },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: shadows.card },
}));
