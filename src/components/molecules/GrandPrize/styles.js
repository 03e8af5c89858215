import { createStyles } from "../../../theme/createStyles";

export const useStyles = createStyles((colors) => ({
  pill: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: colors.glass,
  },
  text: { flexShrink: 1 },
}));
