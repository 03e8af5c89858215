import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import Card from "../../../components/atoms/Card/Card";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import FigureRow from "../../../components/molecules/FigureRow/FigureRow";
import { getVenueLabel } from "../../../domain/event";
import { selectLeadCounts } from "../../../store/selectors";
import { useStoreState } from "../../shared/AppProvider";
import { useDeviceFormat } from "../../shared/useDeviceFormat";
import { useStyles } from "./styles";

const MAX_LARGE_FIGURE = 999;

export default function EventSummary({ event, onEdit }) {
  const styles = useStyles();
  const { formatDate, formatNumber } = useDeviceFormat();
  const { leadCount, buyerCount, consentCount } = useStoreState(selectLeadCounts);
  const ticketCount = event.nextTicket - 1;
  const details = [
    getVenueLabel(event.venueType),
    formatDate(event.startDate, { weekday: "short" }),
    ...(event.status === "closing" ? ["Closing"] : []),
  ];

  return (
    <Card isFilled>
      <View style={styles.summaryHeader}>
        <View style={styles.fill}>
          <AppText role="heading" variant="title" color="onSummaryBackground">
            {event.name}
          </AppText>
          <AppText variant="caption" color="onSummaryBackground">
            {details.join(" · ")}
          </AppText>
        </View>
        <IconButton variant="glass" icon="create-outline" label="Edit event" onPress={onEdit} />
      </View>
      <FigureRow
        isLarge={ticketCount <= MAX_LARGE_FIGURE}
        figures={[
          { label: "Leads", value: formatNumber(leadCount) },
          { label: "Tickets", value: formatNumber(ticketCount) },
          { label: "Buyers", value: formatNumber(buyerCount) },
          { label: "Opted in", value: formatNumber(consentCount) },
        ]}
      />
    </Card>
  );
}
