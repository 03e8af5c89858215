import { createStyles } from "../../../theme/createStyles";
import { radii, sizes, spacing } from "../../../theme/tokens";

const HEIGHT = 40;
export const HIT_SLOP = (sizes.touchTarget - HEIGHT) / 2;

export const useStyles = createStyles((colors) => ({
  chip: {
    minHeight: HEIGHT,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  label: { fontSize: 14 },
}));
