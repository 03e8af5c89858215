import { createStyles } from "../../../theme/createStyles";
import { radii, spacing } from "../../../theme/tokens";

export const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  card: { padding: 0 },
  tabletCard: { maxWidth: 600 },
  wideCard: { maxWidth: 960 },
  content: { flexShrink: 1, gap: spacing.sm },
  body: { flexShrink: 1, gap: spacing.sm },
  columns: { flexDirection: "row" },
  code: { justifyContent: "center" },
  handles: { flexGrow: 1, justifyContent: "center", gap: spacing.sm },
  compactHandles: { gap: spacing.xs },
  handleGrid: { flexDirection: "row", flexWrap: "wrap", alignContent: "center" },
  gridHandle: { flexGrow: 1, flexBasis: "45%" },
  handleHeader: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  handle: {
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  compactHandle: { paddingVertical: 3, paddingHorizontal: 10 },
  selectedHandle: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
