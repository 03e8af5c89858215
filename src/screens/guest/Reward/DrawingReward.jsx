import { View } from "react-native";
import DisplayText from "../../../components/atoms/DisplayText/DisplayText";
import Ticket from "../../../components/atoms/Ticket/Ticket";
import GrandPrize from "../../../components/molecules/GrandPrize/GrandPrize";
import { spacing } from "../../../theme/tokens";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { useSuccessFeedback } from "../../shared/useSuccessFeedback";
import { useKioskContent } from "../useKioskContent";
import RewardLayout from "./RewardLayout";

export default function DrawingReward({ ticket, onDone }) {
  const { guestScale, isLandscape, width } = useWindowLayout();
  const { grandPrize } = useKioskContent();
  useSuccessFeedback(`You're in the drawing. Your raffle number is ${ticket}.`);

  const titleSize = 42 * guestScale;
  const graphic = (
    <View style={{ marginVertical: spacing.xl * guestScale }}>
      <Ticket
        label="Your raffle number"
        ticket={ticket}
        width={width * (isLandscape ? 0.42 : 0.84)}
        isTilted
      />
    </View>
  );

  return (
    <RewardLayout graphic={graphic} isRevealed onDone={onDone}>
      <DisplayText
        role="heading"
        size={titleSize}
        align="center"
        style={{ maxWidth: titleSize * 7 }}
      >
        {"You're in the\u00a0drawing"}
      </DisplayText>
      <GrandPrize prize={grandPrize} size={15 * guestScale} />
      <DisplayText size={16 * guestScale} weight="medium" color="onKioskVariant">
        Snap a photo of your number.
      </DisplayText>
    </RewardLayout>
  );
}
