import { useState } from "react";
import { View } from "react-native";
import FieldError from "../../../components/atoms/FieldError/FieldError";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Stepper from "../../../components/molecules/Stepper/Stepper";
import { MAX_DIM_DELAY_SEC, MIN_DIM_DELAY_SEC } from "../../../domain/settings";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { useActions, useStoreState } from "../../shared/AppProvider";
import { styles } from "./styles";

const SECONDS_PER_MINUTE = 60;

export default function DimDelayRow() {
  const { setDimDelay } = useActions();
  const { hasLargeText } = useWindowLayout();
  const dimDelaySec = useStoreState((state) => state.settings.dimDelaySec);
  const [error, setError] = useState(null);

  async function handleChange(delaySec) {
    const result = await setDimDelay(delaySec);
    setError(result.error ?? null);
  }

  const stepper = (
    <Stepper
      label="dim delay"
      value={dimDelaySec}
      valueText={`${dimDelaySec / SECONDS_PER_MINUTE} min`}
      min={MIN_DIM_DELAY_SEC}
      max={MAX_DIM_DELAY_SEC}
      step={SECONDS_PER_MINUTE}
      onChange={handleChange}
    />
  );

  return (
    <>
      <ListRow
        icon="moon-outline"
        title="Dim after"
        subtitle="Saves battery"
        trailing={!hasLargeText && stepper}
      />
      {hasLargeText && <View style={styles.rowFooter}>{stepper}</View>}
      {error && (
        <View style={styles.rowFooter}>
          <FieldError message={error} />
        </View>
      )}
    </>
  );
}
