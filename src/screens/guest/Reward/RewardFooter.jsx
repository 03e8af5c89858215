import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Button from "../../../components/atoms/Button/Button";
import { useLoopProgress } from "../../../components/hooks/useLoopProgress";
import { REWARD_DURATION_MS } from "../timing";
import { useStyles } from "./styles";

export default function RewardFooter({ isRevealed, onDone }) {
  const styles = useStyles();
  const progress = useLoopProgress(REWARD_DURATION_MS);
  const barStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: 1 - progress.get() }] }));

  return (
    <View style={styles.footer}>
      <View style={styles.doneSlot}>
        {isRevealed && <Button variant="glass" label="Done" onPress={onDone} />}
      </View>
      <View style={styles.timerTrack}>
        <Animated.View style={[styles.timerBar, barStyle]} />
      </View>
    </View>
  );
}
