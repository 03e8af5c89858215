import Input from "../../atoms/Input/Input";
import Field from "../Field/Field";

export default function TextField({ label, isOptional, hint, error, ...inputProps }) {
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <Input label={label} hasError={Boolean(error)} {...inputProps} />
    </Field>
  );
}
