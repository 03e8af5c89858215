import { createStyles } from "../../../theme/createStyles";
import { radii, sizes, spacing } from "../../../theme/tokens";

export const useStyles = createStyles((colors) => ({
  root: { flex: 1, flexDirection: "row", gap: spacing.lg, overflow: "hidden" },
  column: { flex: 1, gap: spacing.sm },
  centered: { flex: 1, alignItems: "center", justifyContent: "center" },
  fullWidth: { alignSelf: "stretch" },
  result: { alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
  footer: { width: "100%", maxWidth: 460, alignSelf: "center", gap: spacing.md },
  doneSlot: { minHeight: sizes.control },
  timerTrack: {
    height: 4,
    borderRadius: radii.pill,
    overflow: "hidden",
    backgroundColor: colors.glass,
  },
  timerBar: { flex: 1, transformOrigin: "left", backgroundColor: colors.kioskCaption },
}));
