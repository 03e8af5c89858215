import { StyleSheet } from "react-native";
import { sizes } from "../../../theme/tokens";

export const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "box-none" },
  touchBlocker: {
    position: "absolute",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
  },
});
