import { useEffect } from "react";
import { View } from "react-native";
import DisplayText from "../../../components/atoms/DisplayText/DisplayText";
import Ticket from "../../../components/atoms/Ticket/Ticket";
import FittedWheel from "../../../components/molecules/PrizeWheel/FittedWheel";
import { useWheelSpin } from "../../../components/molecules/PrizeWheel/useWheelSpin";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { useSuccessFeedback } from "../../shared/useSuccessFeedback";
import RewardLayout from "./RewardLayout";
import { useStyles } from "./styles";

const MAX_SHORT_LABEL_LENGTH = 12;

export default function SpinReward({ ticket, prizeSlotId, slots, onDone }) {
  const styles = useStyles();
  const { guestScale, isTall } = useWindowLayout();
  const { rotation, spinStatus, spinToSlot } = useWheelSpin();
  const slotIndex = slots.findIndex(({ id }) => id === prizeSlotId);
  const prize = slots[slotIndex].label;
  const isRevealed = spinStatus === "stopped";
  useSuccessFeedback(isRevealed ? `You won ${prize}. Your raffle number is ${ticket}.` : null);

  useEffect(() => {
    spinToSlot(slotIndex, slots.length);
  }, [slotIndex, slots.length, spinToSlot]);

  const prizeSize = (prize.length > MAX_SHORT_LABEL_LENGTH ? 28 : 44) * guestScale;

  return (
    <RewardLayout
      header={
        <Ticket
          label="Your raffle number"
          ticket={ticket}
          width={(isTall ? 250 : 210) * guestScale}
        />
      }
      graphic={<FittedWheel slots={slots} rotation={rotation} isBlinking />}
      isRevealed={isRevealed}
      onDone={onDone}
    >
      {/* The reserved height keeps the wheel still when the result appears. */}
      <View style={[styles.result, { minHeight: 124 * guestScale }]}>
        <DisplayText size={19 * guestScale} weight="bold" color="kioskCaption">
          {isRevealed ? "You won" : "Good luck!"}
        </DisplayText>
        {isRevealed && (
          <>
            <DisplayText role="heading" size={prizeSize} align="center" style={styles.fullWidth}>
              {prize}
            </DisplayText>
            <DisplayText size={16 * guestScale} weight="medium" color="onKioskVariant">
              Tell us your number to claim it.
            </DisplayText>
          </>
        )}
      </View>
    </RewardLayout>
  );
}
