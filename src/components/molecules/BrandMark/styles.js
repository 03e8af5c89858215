import { createStyles } from "../../../theme/createStyles";

export const useStyles = createStyles((colors) => ({
  row: { maxWidth: "100%", flexDirection: "row", alignItems: "center" },
  // A logo with a transparent background is usually drawn for white.
  logo: { backgroundColor: colors.white },
  name: { flexShrink: 1 },
}));
