import { createStyles } from "../../../theme/createStyles";
import { radii, shadows, sizes, spacing } from "../../../theme/tokens";

export const useStyles = createStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  scrollContent: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  card: {
    width: "100%",
    maxWidth: 420,
    gap: spacing.md,
    padding: 20,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.dialog,
  },
  wideCard: { maxWidth: sizes.contentMaxWidth },
}));
