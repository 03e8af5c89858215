import { StyleSheet } from "react-native";
import { radii } from "../../../theme/tokens";

export const styles = StyleSheet.create({
  tile: { width: 36, height: 36, borderRadius: 10, alignItems: "center", justifyContent: "center" },
  large: { width: 56, height: 56, borderRadius: radii.pill, borderWidth: 1, alignSelf: "center" },
});
