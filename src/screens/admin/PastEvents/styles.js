import { createStyles } from "../../../theme/createStyles";
import { radii, spacing } from "../../../theme/tokens";

const BAR_HEIGHT = 8;

export const useStyles = createStyles((colors) => ({
  list: { gap: spacing.md },
  card: { gap: spacing.sm },
  cardHeader: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md },
  description: { flexBasis: "50%", flexGrow: 1 },
  result: { alignItems: "flex-end", marginLeft: "auto" },
  barTrack: {
    height: BAR_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  bar: { flex: 1, minWidth: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.primary },
  lossBar: { backgroundColor: colors.error },
}));
