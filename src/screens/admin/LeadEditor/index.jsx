import { useRef } from "react";
import Button from "../../../components/atoms/Button/Button";
import AdminScreen from "../../../components/molecules/AdminScreen/AdminScreen";
import Banner from "../../../components/molecules/Banner/Banner";
import TextField from "../../../components/molecules/TextField/TextField";
import { useActions } from "../../shared/AppProvider";
import { useForm } from "../../shared/useForm";
import { useLeaveGuard } from "../../shared/useLeaveGuard";
import { useLead } from "../useLead";

// Guests share this keyboard, so it must not learn a lead's email or name.
const NO_SUGGESTION_PROPS = { autoComplete: "off", autoCorrect: false, spellCheck: false };

/** Corrects the email and name of the lead that the route parameter `ticket` names. */
export default function LeadEditor({ navigation, route }) {
  const { ticket } = route.params;
  const { updateLeadContact } = useActions();
  const lead = useLead(ticket);
  const nameInputRef = useRef(null);
  const form = useForm({
    initialValues: { email: lead?.email ?? "", name: lead?.name ?? "" },
    onSubmit: (values) => updateLeadContact(ticket, values),
  });
  const { discardDialog, leaveScreen } = useLeaveGuard(form.isDirty);

  function handleSave() {
    form.submit({ onSuccess: leaveScreen });
  }

  return (
    <AdminScreen
      title="Edit Lead"
      onBack={navigation.goBack}
      primaryAction={<Button label="Save changes" onPress={handleSave} />}
      dialog={discardDialog}
    >
      {form.error && <Banner tone="error" title={form.error} />}
      <TextField
        {...NO_SUGGESTION_PROPS}
        label="Email"
        icon="mail-outline"
        hint={`This guest keeps ticket #${ticket}.`}
        autoCapitalize="none"
        keyboardType="email-address"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => nameInputRef.current.focus()}
        {...form.getFieldProps("email")}
      />
      <TextField
        ref={nameInputRef}
        {...NO_SUGGESTION_PROPS}
        label="Name"
        icon="person-outline"
        isOptional
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={handleSave}
        {...form.getFieldProps("name")}
      />
    </AdminScreen>
  );
}
