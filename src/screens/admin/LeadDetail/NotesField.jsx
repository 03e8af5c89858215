import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import FieldError from "../../../components/atoms/FieldError/FieldError";
import Icon from "../../../components/atoms/Icon/Icon";
import Input from "../../../components/atoms/Input/Input";
import Banner from "../../../components/molecules/Banner/Banner";
import Field from "../../../components/molecules/Field/Field";
import { MAX_NOTES_LENGTH } from "../../../domain/lead";
import { countCharacters } from "../../../domain/text";
import { styles } from "./styles";

const MAX_VISIBLE_LINE_COUNT = 5;

const SAVED_STATUS = { label: "Saved", icon: "checkmark-circle", color: "success" };
const FAILED_STATUS = { label: "Not saved", icon: "alert-circle", color: "error" };

function SaveStatus({ label, icon, color }) {
  return (
    <>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" color="onSurfaceVariant">
        {label}
      </AppText>
    </>
  );
}

/** `notes` comes from `useLeadNotes`. Errors go above the input, clear of the keyboard. */
export default function NotesField({ notes }) {
  const { text, lengthError, saveError, isSaved, changeText, retrySave } = notes;

  return (
    <Field label="Notes">
      {saveError && (
        <Banner
          tone="error"
          title="Your notes aren't saved"
          message={saveError}
          actions={[{ label: "Try again", onPress: retrySave }]}
        />
      )}
      <FieldError message={lengthError && `That's too long to add. ${lengthError}`} />
      <Input
        label="Notes"
        placeholder="What they liked, what to follow up on"
        multiline
        numberOfLines={MAX_VISIBLE_LINE_COUNT}
        value={text}
        onChangeText={changeText}
        hasError={Boolean(lengthError ?? saveError)}
      />
      <View style={styles.notesFooter}>
        {isSaved && <SaveStatus {...SAVED_STATUS} />}
        {saveError && <SaveStatus {...FAILED_STATUS} />}
        <AppText
          aria-label={`${countCharacters(text)} of ${MAX_NOTES_LENGTH} characters`}
          variant="caption"
          color="onSurfaceVariant"
          style={styles.notesCounter}
        >
          {countCharacters(text)} / {MAX_NOTES_LENGTH}
        </AppText>
      </View>
    </Field>
  );
}
