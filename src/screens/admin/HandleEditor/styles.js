import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/tokens";

export const QR_CODE_SIZES = { compact: 160, regular: 220 };

export const styles = StyleSheet.create({
  sample: { gap: spacing.md, paddingVertical: spacing.xl },
});
