import { startTransition, useOptimistic, useState } from "react";
import { View } from "react-native";
import FieldError from "../../../components/atoms/FieldError/FieldError";
import SwitchRow from "../../../components/molecules/SwitchRow/SwitchRow";
import { styles } from "./styles";

/** A switch whose `value` the store action `onSave(value)` writes. A failed write reverts it. */
export default function StoredSwitchRow({ value, onSave, ...rowProps }) {
  // With the stored value alone, the native switch would move back until the write completes.
  const [optimisticValue, setOptimisticValue] = useOptimistic(value);
  const [error, setError] = useState(null);

  function saveValue(nextValue) {
    startTransition(async () => {
      setOptimisticValue(nextValue);
      const result = await onSave(nextValue);
      setError(result.error ?? null);
    });
  }

  return (
    <>
      <SwitchRow {...rowProps} value={optimisticValue} onChange={saveValue} />
      {error && (
        <View style={styles.rowError}>
          <FieldError message={error} />
        </View>
      )}
    </>
  );
}
