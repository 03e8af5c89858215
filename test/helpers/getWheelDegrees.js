import { screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";

/** Returns the current rotation of the labelled wheel on the topmost screen. */
export function getWheelDegrees() {
  const face = screen.getAllByTestId("wheel-face", { includeHiddenElements: true }).at(-1);
  return parseFloat(getAnimatedStyle(face).transform[0].rotate);
}
