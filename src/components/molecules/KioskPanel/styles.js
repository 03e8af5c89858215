import { StyleSheet } from "react-native";
import { radii, spacing } from "../../../theme/tokens";

export const styles = StyleSheet.create({
  panel: {
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.lg,
    borderRadius: radii.card,
    overflow: "hidden",
  },
});
