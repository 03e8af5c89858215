import { View } from "react-native";
import Backdrop from "../../../components/atoms/Backdrop/Backdrop";
import Confetti from "../../../components/atoms/Confetti/Confetti";
import { useSafeAreaPadding } from "../../../components/hooks/useSafeAreaPadding";
import { spacing } from "../../../theme/tokens";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import RewardFooter from "./RewardFooter";
import { useStyles } from "./styles";

/** Stacks `header`, `graphic` and `children`. In landscape, `graphic` takes a column of its own. */
export default function RewardLayout({ header, graphic, isRevealed, onDone, children }) {
  const styles = useStyles();
  const { height, isLandscape, guestScale } = useWindowLayout();
  const safeAreaPadding = useSafeAreaPadding(spacing.lg * guestScale);

  return (
    <View style={[styles.root, safeAreaPadding]}>
      <Backdrop centerX={isLandscape ? 28 : 50} centerY={isLandscape ? 50 : 44} />
      {isRevealed && <Confetti fallDistance={height} />}
      {isLandscape && <View style={styles.centered}>{graphic}</View>}
      <View style={styles.column}>
        <View style={[styles.centered, { gap: spacing.md * guestScale }]}>
          {header}
          {!isLandscape && graphic}
          {children}
        </View>
        <RewardFooter isRevealed={isRevealed} onDone={onDone} />
      </View>
    </View>
  );
}
