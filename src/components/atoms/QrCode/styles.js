import { StyleSheet } from "react-native";
import { radii } from "../../../theme/tokens";

export const styles = StyleSheet.create({
  frame: { alignSelf: "center", borderRadius: radii.control },
});
