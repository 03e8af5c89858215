import { StyleSheet } from "react-native";
import { radii, spacing } from "../../../theme/tokens";

export const TICKET_GAP = spacing.xs;

const MIN_FONT_SIZE = 13;
const AVERAGE_CHARACTER_WIDTH_EM = 0.6;

/** Sizes the result card's content to its width, within a share of the window's height. */
export function getCardMetrics({ cardWidth, windowHeight, headlineLength }) {
  const ticketWidth = Math.min(cardWidth * 0.76, windowHeight * 0.44);
  const textWidth = cardWidth - 2 * spacing.lg;
  const singleLineSize = textWidth / (headlineLength * AVERAGE_CHARACTER_WIDTH_EM);
  const captionSize = Math.max(ticketWidth * 0.054, MIN_FONT_SIZE);
  return {
    ticketWidth,
    minHeight: Math.min(cardWidth, windowHeight * 0.55),
    gap: ticketWidth * 0.08,
    headlineSize: Math.max(Math.min(ticketWidth * 0.1, singleLineSize), captionSize),
    captionSize,
    prizeSize: Math.max(ticketWidth * 0.045, MIN_FONT_SIZE),
  };
}

export const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.lg,
    borderRadius: radii.card,
    overflow: "hidden",
  },
  texts: { alignSelf: "stretch", gap: spacing.xs },
  roll: { transform: [{ rotate: "-4deg" }] },
  ticketRow: { flexDirection: "row", gap: TICKET_GAP },
});
