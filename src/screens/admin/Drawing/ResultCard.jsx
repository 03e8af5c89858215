import { useState } from "react";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import Backdrop from "../../../components/atoms/Backdrop/Backdrop";
import Confetti from "../../../components/atoms/Confetti/Confetti";
import DisplayText from "../../../components/atoms/DisplayText/DisplayText";
import Icon from "../../../components/atoms/Icon/Icon";
import Ticket from "../../../components/atoms/Ticket/Ticket";
import { useAnnouncement } from "../../../components/hooks/useAnnouncement";
import GrandPrize from "../../../components/molecules/GrandPrize/GrandPrize";
import { selectCurrentEvent } from "../../../store/selectors";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { useStoreState } from "../../shared/AppProvider";
import { useDeviceFormat } from "../../shared/useDeviceFormat";
import { getCardMetrics, styles } from "./styles";
import TicketRoll from "./TicketRoll";

const HEADLINES_BY_STATUS = {
  ready: "Who will it be?",
  rolling: "And the winner is…",
  winner: "We have a winner!",
  exhausted: "Everyone has won",
};

// The width on a small phone, for the frame before the card is measured.
const INITIAL_CARD_WIDTH = 328;

function Graphic({ drawing, width }) {
  const { status, eligibleLeads, winningLead } = drawing;
  const isMotionReduced = useReducedMotion();

  if (status === "exhausted") {
    return <Icon name="trophy" size={width * 0.4} color="kioskAccent" />;
  }
  if (status === "rolling" && !isMotionReduced) {
    return <TicketRoll leads={eligibleLeads} winningTicket={winningLead.ticket} width={width} />;
  }
  const ticket = status === "winner" ? winningLead.ticket : "?";
  return <Ticket label="Winning ticket" ticket={ticket} width={width} isTilted />;
}

/** The part of the screen that a crowd watches. `drawing` comes from `useDrawing`. */
export default function ResultCard({ drawing, isEmailHidden }) {
  const { status, eligibleLeads, winningLead, isNewWinner } = drawing;
  const { height: windowHeight } = useWindowLayout();
  const { formatCount } = useDeviceFormat();
  const grandPrize = useStoreState((state) => selectCurrentEvent(state)?.grandPrize ?? "");
  const [cardWidth, setCardWidth] = useState(INITIAL_CARD_WIDTH);
  useAnnouncement(status === "exhausted" && HEADLINES_BY_STATUS.exhausted);

  const showsEmail = status === "winner" && !isEmailHidden;
  const headline = showsEmail ? winningLead.email : HEADLINES_BY_STATUS[status];
  const metrics = getCardMetrics({ cardWidth, windowHeight, headlineLength: headline.length });
  const entries =
    eligibleLeads.length === 0
      ? "No entries"
      : formatCount(eligibleLeads.length, "entry", "entries");

  return (
    <View
      onLayout={({ nativeEvent }) => setCardWidth(nativeEvent.layout.width)}
      style={[styles.card, { minHeight: metrics.minHeight, gap: metrics.gap }]}
    >
      <Backdrop centerY={40} />
      {isNewWinner && <Confetti fallDistance={metrics.minHeight} />}
      <Graphic drawing={drawing} width={metrics.ticketWidth} />
      <View style={styles.texts}>
        <DisplayText size={metrics.headlineSize} align="center" numberOfLines={2}>
          {headline}
        </DisplayText>
        <DisplayText size={metrics.captionSize} weight="bold" color="kioskCaption" align="center">
          {entries} left
        </DisplayText>
      </View>
      <GrandPrize prize={grandPrize} size={metrics.prizeSize} />
    </View>
  );
}
