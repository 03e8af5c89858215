import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/tokens";

export const styles = StyleSheet.create({
  headline: { alignItems: "flex-start", gap: spacing.sm, paddingBottom: spacing.md },
  fullWidth: { alignSelf: "stretch" },
});
