import { createStyles } from "../../../theme/createStyles";
import { radii, shadows, sizes, spacing } from "../../../theme/tokens";

const MOVE_BUTTONS_WIDTH = 2 * sizes.touchTarget;

export const useStyles = createStyles((colors) => ({
  preview: { padding: spacing.sm },
  result: {
    position: "absolute",
    bottom: spacing.md,
    maxWidth: "92%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.white,
    boxShadow: shadows.dialog,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  editableRow: { paddingRight: spacing.sm },
  swatch: {
    width: 22,
    height: 22,
    marginRight: spacing.md,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  emptySwatch: { borderStyle: "dashed", borderColor: colors.controlOutline },
  texts: { flex: 1, marginRight: spacing.md },
  textsBesideMoveButtons: { marginRight: MOVE_BUTTONS_WIDTH + spacing.xs },
  moveButtons: {
    position: "absolute",
    top: 0,
    bottom: 0,
    right: spacing.xl + spacing.xs,
    width: MOVE_BUTTONS_WIDTH,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-around",
  },
}));
