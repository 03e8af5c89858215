import { createStyles } from "../../../theme/createStyles";
import { radii, spacing } from "../../../theme/tokens";

export const useStyles = createStyles((colors) => ({
  panel: { flexDirection: "row", gap: spacing.lg, padding: spacing.xl, marginBottom: spacing.sm },
  payButton: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.glass,
  },
  qrCode: {
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.white,
    transform: [{ rotate: "6deg" }],
  },
}));
