import { createStyles } from "../../../theme/createStyles";
import { radii, spacing } from "../../../theme/tokens";

const circle = { alignItems: "center", justifyContent: "center", borderRadius: radii.pill };

export const useStyles = createStyles((colors) => ({
  panel: { gap: spacing.xs, paddingVertical: spacing.xl },
  lockRing: {
    ...circle,
    marginBottom: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.glass,
  },
  lockBadge: { ...circle, width: 56, height: 56, backgroundColor: colors.kioskAccent },
  stepNumber: { ...circle, width: 36, height: 36, backgroundColor: colors.primary },
}));
