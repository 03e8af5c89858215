import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({ stars: { flexDirection: "row", gap: 2 } });
