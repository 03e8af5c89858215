import { createStyles } from "../../../theme/createStyles";
import { radii, spacing } from "../../../theme/tokens";

const centered = { alignItems: "center", justifyContent: "center" };

export const usePreviewStyles = createStyles((colors) => ({
  panel: { alignItems: "stretch" },
  wheel: { position: "absolute", top: spacing.md },
  texts: { justifyContent: "center", gap: spacing.sm },
  sheet: {
    flexDirection: "row",
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  emailField: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  submitButton: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.kioskAccent,
  },
}));

export const useFieldStyles = createStyles((colors) => ({
  swatches: {
    maxWidth: 420,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  swatch: { alignItems: "center", gap: spacing.xs },
  swatchRing: {
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
  },
  selectedRing: { borderColor: colors.primary },
  swatchFill: { ...centered, width: 44, height: 44, borderRadius: radii.pill },

  fill: { flex: 1 },
  logoCard: { flexDirection: "row", gap: 0, padding: 0 },
  thumbnail: { width: 36, height: 36, borderRadius: radii.small, backgroundColor: colors.white },
  removeAction: {
    ...centered,
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 1,
    borderColor: colors.divider,
  },
}));
