import { createStyles } from "../../../theme/createStyles";

export const useStyles = createStyles((colors) => ({
  group: { gap: 6 },
  card: { gap: 0, padding: 0 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
