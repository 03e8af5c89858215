import { useCallback, useState } from "react";
import { playErrorHaptic } from "../../services/haptics";
import { useExclusiveTask } from "./useExclusiveTask";

/** Holds a form's values, and the errors that the store action `onSubmit(values)` reports. */
export function useForm({ initialValues, onSubmit }) {
  const [originalValues] = useState(initialValues);
  const [values, setValues] = useState(initialValues);
  const [fieldErrors, setFieldErrors] = useState({});
  const [error, setError] = useState(null);
  const { runTask } = useExclusiveTask();

  const setValue = useCallback((field, value) => {
    setValues((current) => ({ ...current, [field]: value }));
    setFieldErrors((current) => ({ ...current, [field]: undefined }));
    setError(null);
  }, []);

  async function submitValues({ onSuccess, onFailure }) {
    const result = await onSubmit(values);
    setFieldErrors(result.fieldErrors ?? {});
    setError(result.error ?? null);
    if (result.ok) {
      onSuccess(result);
    } else {
      playErrorHaptic();
      onFailure?.(result);
    }
  }

  return {
    values,
    fieldErrors,
    error,
    isDirty: Object.keys(values).some((field) => values[field] !== originalValues[field]),
    setValue,
    submit: (callbacks) => runTask(() => submitValues(callbacks)),
    /** The props that bind a `TextField` to `field`. */
    getFieldProps: (field) => ({
      value: values[field],
      error: fieldErrors[field],
      onChangeText: (text) => setValue(field, text),
    }),
  };
}
