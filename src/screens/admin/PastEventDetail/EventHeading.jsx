import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import { getVenueLabel } from "../../../domain/event";
import { useDeviceFormat } from "../../shared/useDeviceFormat";

export default function EventHeading({ event }) {
  const { formatDate } = useDeviceFormat();
  const date = formatDate(event.startDate, { weekday: "short", year: "numeric" });
  return (
    <View>
      <AppText role="heading" variant="title">
        {event.name}
      </AppText>
      <AppText color="onSurfaceVariant">
        {getVenueLabel(event.venueType)} · {date}
      </AppText>
    </View>
  );
}
