import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/tokens";

export const styles = StyleSheet.create({
  rowFooter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
