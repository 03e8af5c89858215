import { createStyles } from "../../../theme/createStyles";
import { radii, spacing } from "../../../theme/tokens";

export const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  summaryHeader: { flexDirection: "row", gap: spacing.md },

  emptyChart: { gap: spacing.xs },
  chartHeader: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  chart: { flexDirection: "row", gap: 6 },
  chartColumn: { flex: 1, alignItems: "center", gap: spacing.xs },
  barTrack: { height: 60, alignSelf: "stretch", justifyContent: "flex-end" },
  tallBarTrack: { height: 180 },
  bar: { minHeight: 3, borderRadius: radii.small, backgroundColor: colors.outline },
  busiestBar: { backgroundColor: colors.primary },
  // Wider than a narrow bar, so that the label overflows its column instead of wrapping.
  barLabel: { width: 64, alignItems: "center" },

  cornerDiagram: { height: 112, alignItems: "flex-start", justifyContent: "flex-start" },
  cornerHint: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  cornerMarker: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.kioskAccent,
    boxShadow: `0 0 0 7px ${colors.glass}`,
  },
}));
