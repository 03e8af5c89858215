import Icon from "../../../components/atoms/Icon/Icon";

export default function RatingStar({ size, isFilled }) {
  return isFilled ? (
    <Icon name="star" size={size} color="rating" />
  ) : (
    <Icon name="star-outline" size={size} color="controlOutline" />
  );
}
