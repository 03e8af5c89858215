import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Ticket from "../../../components/atoms/Ticket/Ticket";
import { sampleTickets } from "../../../domain/drawing";
import { styles, TICKET_GAP } from "./styles";
import { ROLL_DURATION_MS } from "./useDrawing";

const WINNER_INDEX = 12;
const ROLL_TIMING = { duration: ROLL_DURATION_MS, easing: Easing.out(Easing.quad) };

/** On mount, slides tickets of `leads` past, each `width` wide, and stops on `winningTicket`. */
export default function TicketRoll({ leads, winningTicket, width }) {
  const centeredIndex = useSharedValue(0);
  const tickets = [...sampleTickets(leads, WINNER_INDEX), winningTicket];
  const ticketStride = width + TICKET_GAP;

  useEffect(() => {
    centeredIndex.set(withTiming(WINNER_INDEX, ROLL_TIMING));
  }, [centeredIndex]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -centeredIndex.get() * ticketStride }],
  }));

  return (
    <View aria-hidden style={[styles.roll, { width }]}>
      <Animated.View
        testID="ticket-roll"
        style={[styles.ticketRow, { width: tickets.length * ticketStride }, animatedStyle]}
      >
        {tickets.map((ticket, index) => (
          <Ticket key={index} label="Ticket" ticket={ticket} width={width} />
        ))}
      </Animated.View>
    </View>
  );
}
