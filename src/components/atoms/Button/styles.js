import { createStyles } from "../../../theme/createStyles";
import { radii, sizes, spacing } from "../../../theme/tokens";

export const useStyles = createStyles((colors) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1, fontSize: 16, lineHeight: 22 },
  primary: { backgroundColor: colors.primary },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  text: { minHeight: sizes.touchTarget },
  danger: { backgroundColor: colors.error },
  dangerTonal: { backgroundColor: colors.errorContainer },
  accent: { backgroundColor: colors.kioskAccent },
  glass: { backgroundColor: colors.glass, borderWidth: 1, borderColor: colors.glassOutline },
}));
