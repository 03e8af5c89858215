import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  ticket: { alignItems: "center", justifyContent: "center" },
  tilted: { transform: [{ rotate: "-4deg" }] },
});
