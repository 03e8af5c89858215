import { createStyles } from "../../../theme/createStyles";
import { sizes, spacing } from "../../../theme/tokens";

export const useStyles = createStyles((colors) => ({
  root: { backgroundColor: colors.surface },
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  column: { width: "100%", maxWidth: 380, gap: spacing.lg },
  wideColumn: { maxWidth: sizes.contentMaxWidth },
}));
