import { useRoute } from "@react-navigation/native";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { playErrorHaptic } from "../../services/haptics";
import { useActions, useStoreState } from "./AppProvider";
import { useExclusiveTask } from "./useExclusiveTask";

/**
 * Holds a form's values, and the errors that the store action `onSubmit(values)` reports. If the
 * kiosk resumes over unsaved values, they return when the same screen is opened again.
 */
export function useForm({ initialValues, onSubmit }) {
  const { suspendForm } = useActions();
  const route = useRoute();
  const formKey = JSON.stringify([route.name, route.params]);
  const suspendedValues = useStoreState((state) => state.suspendedForms[formKey]);
  const [originalValues] = useState(initialValues);
  const [values, setValues] = useState(suspendedValues ?? initialValues);
  const [fieldErrors, setFieldErrors] = useState({});
  const [error, setError] = useState(null);
  const { runTask } = useExclusiveTask();
  const isDirty = Object.keys(values).some((field) => values[field] !== originalValues[field]);

  const handleUnmount = useEffectEvent(() => suspendForm(formKey, isDirty ? values : null));
  useEffect(() => () => handleUnmount(), []);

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
    isDirty,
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
