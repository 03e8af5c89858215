import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  centered: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  card: { width: "100%" },
  narrowCard: { maxWidth: 420 },
});
