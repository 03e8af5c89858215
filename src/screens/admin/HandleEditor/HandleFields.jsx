import ChipGroup from "../../../components/molecules/ChipGroup/ChipGroup";
import Field from "../../../components/molecules/Field/Field";
import TextField from "../../../components/molecules/TextField/TextField";
import { HANDLE_FIELD_PROPS, LABEL_OPTIONS, OTHER_OPTION } from "./labelOptions";

export default function HandleFields({ form, handleInputRef }) {
  const { labelOption } = form.values;
  const hasCustomLabel = labelOption === OTHER_OPTION;

  return (
    <>
      <Field label="Way to pay">
        <ChipGroup
          label="Way to pay"
          options={LABEL_OPTIONS}
          value={labelOption}
          onChange={(value) => form.setValue("labelOption", value)}
        />
      </Field>
      {hasCustomLabel && (
        <TextField
          label="Name"
          placeholder="Square, bank transfer, tip jar"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => handleInputRef.current.focus()}
          {...form.getFieldProps("label")}
        />
      )}
      <TextField
        ref={handleInputRef}
        label="Handle or link"
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        keyboardType={hasCustomLabel ? "default" : "email-address"}
        returnKeyType="done"
        {...HANDLE_FIELD_PROPS[labelOption]}
        {...form.getFieldProps("handle")}
      />
    </>
  );
}
