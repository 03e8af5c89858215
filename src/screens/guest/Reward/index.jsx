import { useEffect } from "react";
import { REWARD_DURATION_MS } from "../timing";
import DrawingReward from "./DrawingReward";
import SpinReward from "./SpinReward";

/** Route parameters: `ticket`, and for a spin the stored `prizeSlotId` and the wheel's `slots`. */
export default function Reward({ navigation, route }) {
  const { ticket, prizeSlotId, slots } = route.params;

  useEffect(() => {
    const timer = setTimeout(navigation.goBack, REWARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [navigation]);

  return prizeSlotId === null ? (
    <DrawingReward ticket={ticket} onDone={navigation.goBack} />
  ) : (
    <SpinReward
      ticket={ticket}
      prizeSlotId={prizeSlotId}
      slots={slots}
      onDone={navigation.goBack}
    />
  );
}
