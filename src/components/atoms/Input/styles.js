import { createStyles } from "../../../theme/createStyles";
import { fonts, radii, sizes, spacing } from "../../../theme/tokens";

export const useStyles = createStyles((colors) => ({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primaryContainer}` },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingLeft: 0,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.onSurface,
  },
  multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: "top" },
}));
