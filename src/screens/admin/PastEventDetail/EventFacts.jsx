import { View } from "react-native";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import RowGroup from "../../../components/molecules/RowGroup/RowGroup";
import { MAX_VENUE_RATING, VENUE_RATING_LABELS, VENUE_RATINGS } from "../../../domain/survey";
import { useDeviceFormat } from "../../shared/useDeviceFormat";
import RatingStar from "../results/RatingStar";
import { styles } from "./styles";

function RatingStars({ value }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${value} of ${MAX_VENUE_RATING} stars`}
      style={styles.stars}
    >
      {VENUE_RATINGS.map((rating) => (
        <RatingStar key={rating} size={18} isFilled={rating <= value} />
      ))}
    </View>
  );
}

export default function EventFacts({ event }) {
  const { formatCount, formatNumber } = useDeviceFormat();
  const { survey, leadCount, buyerCount, consentCount } = event;

  return (
    <RowGroup>
      {survey && (
        <ListRow
          icon="storefront-outline"
          title="Venue"
          subtitle={VENUE_RATING_LABELS[survey.venueRating]}
          trailing={<RatingStars value={survey.venueRating} />}
        />
      )}
      {Boolean(survey?.conditions) && (
        <ListRow
          icon="partly-sunny-outline"
          title="Weather and traffic"
          subtitle={survey.conditions}
        />
      )}
      <ListRow
        icon="people-outline"
        title={formatCount(leadCount, "lead")}
        subtitle={`${formatCount(buyerCount, "buyer")}, ${formatNumber(consentCount)} opted in`}
      />
    </RowGroup>
  );
}
