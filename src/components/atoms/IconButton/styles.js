import { createStyles } from "../../../theme/createStyles";
import { radii, sizes } from "../../../theme/tokens";

const TILE_SIZE = 40;
export const TILE_HIT_SLOP = (sizes.touchTarget - TILE_SIZE) / 2;

export const useStyles = createStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.control },
  tonal: { backgroundColor: colors.primaryContainer },
  glass: { backgroundColor: colors.glass },
}));
