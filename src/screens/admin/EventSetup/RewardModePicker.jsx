import Icon from "../../../components/atoms/Icon/Icon";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import RowGroup from "../../../components/molecules/RowGroup/RowGroup";

const REWARD_MODES = [
  {
    mode: "spin",
    icon: "aperture-outline",
    title: "Instant spin",
    subtitle: "Everyone spins the wheel",
  },
  {
    mode: "drawing",
    icon: "ticket-outline",
    title: "Drawing entry",
    subtitle: "You draw a winner later",
  },
  {
    mode: "choice",
    icon: "shuffle-outline",
    title: "Guest's choice",
    subtitle: "Each guest picks one",
  },
];

export default function RewardModePicker({ value, onChange }) {
  return (
    <RowGroup title="Reward" role="radiogroup" aria-label="Reward">
      {REWARD_MODES.map(({ mode, ...rowProps }) => (
        <ListRow
          key={mode}
          {...rowProps}
          role="radio"
          aria-checked={mode === value}
          onPress={() => onChange(mode)}
          trailing={
            mode === value ? (
              <Icon name="checkmark-circle" size={24} />
            ) : (
              <Icon name="ellipse-outline" size={24} color="controlOutline" />
            )
          }
        />
      ))}
    </RowGroup>
  );
}
