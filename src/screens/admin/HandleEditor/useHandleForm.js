import { useActions } from "../../shared/AppProvider";
import { useForm } from "../../shared/useForm";
import { LABEL_OPTIONS, OTHER_OPTION } from "./labelOptions";

const BLANK_HANDLE = { label: LABEL_OPTIONS[0].value, handle: "" };

function buildFormValues({ label, handle }) {
  const labelOption = LABEL_OPTIONS.some(({ value }) => value === label) ? label : OTHER_OPTION;
  return { labelOption, label: labelOption === OTHER_OPTION ? label : "", handle };
}

function buildHandleFields({ labelOption, label, handle }) {
  return { label: labelOption === OTHER_OPTION ? label : labelOption, handle };
}

/**
 * A form whose `label` value applies only while `labelOption` is OTHER_OPTION. `handleFields` is
 * the `{ label, handle }` that it would save.
 */
export function useHandleForm(storedHandle) {
  const { savePaymentHandle } = useActions();
  const form = useForm({
    initialValues: buildFormValues(storedHandle ?? BLANK_HANDLE),
    onSubmit: (values) => savePaymentHandle({ id: storedHandle?.id, ...buildHandleFields(values) }),
  });
  return { ...form, handleFields: buildHandleFields(form.values) };
}
