import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  layer: { overflow: "hidden", pointerEvents: "none" },
  piece: { position: "absolute", top: 0, width: 7, borderRadius: 2 },
});
