import { StyleSheet } from "react-native";
import { Svg } from "react-native-svg";
import { VIEW_BOX } from "./geometry";

/** An SVG in the wheel's coordinates that fills its parent. */
export default function WheelLayer({ children }) {
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}
