import { ScrollView, View } from "react-native";
import { spacing } from "../../../theme/tokens";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { useSafeAreaPadding } from "../../hooks/useSafeAreaPadding";
import DialogHost from "../DialogHost/DialogHost";
import { useStyles } from "./styles";

/** A screen with no header: one centered column, which is wider in a short window. */
export default function PlainScreen({ dialog, children }) {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  const safeAreaPadding = useSafeAreaPadding(spacing.xl);
  return (
    <DialogHost dialog={dialog} style={styles.root}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, safeAreaPadding]}
      >
        <View style={[styles.column, isShort && styles.wideColumn]}>{children}</View>
      </ScrollView>
    </DialogHost>
  );
}
