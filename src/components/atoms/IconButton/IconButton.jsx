import Icon from "../Icon/Icon";
import PressableView from "../PressableView/PressableView";
import { TILE_HIT_SLOP, useStyles } from "./styles";

/** `variant` is "plain", "tonal" (on a card) or "glass" (on a filled background). */
export default function IconButton({ icon, variant = "plain", color = "primary", ...props }) {
  const styles = useStyles();
  const isTile = variant !== "plain";
  return (
    <PressableView
      hitSlop={isTile ? TILE_HIT_SLOP : 0}
      style={[styles.button, isTile && styles.tile, styles[variant]]}
      {...props}
    >
      <Icon name={icon} size={isTile ? 20 : 24} color={variant === "glass" ? "white" : color} />
    </PressableView>
  );
}
