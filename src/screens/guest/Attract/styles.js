import { createStyles } from "../../../theme/createStyles";
import { radii } from "../../../theme/tokens";

export const useStyles = createStyles((colors) => ({
  root: { flex: 1, overflow: "hidden" },
  row: { flex: 1, flexDirection: "row", alignItems: "center" },
  column: { flex: 1, justifyContent: "center" },
  sideTexts: { width: "37%", marginLeft: "4%", alignItems: "flex-start" },
  centeredTexts: { alignItems: "center" },
  aboveWheel: { gap: 0, paddingBottom: "2%" },
  belowWheel: { paddingTop: 0 },
  tapHint: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.kioskAccent,
  },
  dim: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: colors.black },
}));
