import { StyleSheet } from "react-native";
import { opacity } from "../../../theme/tokens";

export const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
