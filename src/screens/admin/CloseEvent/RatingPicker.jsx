import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import FieldError from "../../../components/atoms/FieldError/FieldError";
import PressableView from "../../../components/atoms/PressableView/PressableView";
import { VENUE_RATING_LABELS, VENUE_RATINGS } from "../../../domain/survey";
import { useDeviceFormat } from "../../shared/useDeviceFormat";
import RatingStar from "../results/RatingStar";
import { useStyles } from "./styles";

const QUESTION = "How was the venue?";

export default function RatingPicker({ value, error, onChange }) {
  const styles = useStyles();
  const { formatCount } = useDeviceFormat();

  return (
    <View style={styles.rating}>
      <AppText role="heading" variant="bodyStrong">
        {QUESTION}
      </AppText>
      <View role="radiogroup" aria-label={QUESTION} style={styles.stars}>
        {VENUE_RATINGS.map((rating) => (
          <PressableView
            key={rating}
            role="radio"
            label={`${formatCount(rating, "star")}, ${VENUE_RATING_LABELS[rating]}`}
            aria-checked={rating === value}
            onPress={() => onChange(rating)}
            style={styles.star}
          >
            <RatingStar size={38} isFilled={value !== null && rating <= value} />
          </PressableView>
        ))}
        <AppText aria-hidden color="onSurfaceVariant" style={styles.ratingLabel}>
          {VENUE_RATING_LABELS[value]}
        </AppText>
      </View>
      <FieldError message={error} />
    </View>
  );
}
