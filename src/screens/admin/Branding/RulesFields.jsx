import AppText from "../../../components/atoms/AppText/AppText";
import Card from "../../../components/atoms/Card/Card";
import Field from "../../../components/molecules/Field/Field";
import TextField from "../../../components/molecules/TextField/TextField";
import { BRANDING_MAX_LENGTHS } from "../../../domain/branding";
import { countCharacters } from "../../../domain/text";
import { useDeviceFormat } from "../../shared/useDeviceFormat";

export default function RulesFields({ form, contactDetailsRef, customRulesRef }) {
  const { formatNumber } = useDeviceFormat();
  const rulesLength = formatNumber(countCharacters(form.values.customRules));
  const maxRulesLength = formatNumber(BRANDING_MAX_LENGTHS.customRules);

  return (
    <Field label="Rules and privacy">
      <Card>
        <AppText variant="caption" color="onSurfaceVariant">
          The kiosk already tells guests who collects their email, why, and that no purchase is
          needed. Anything you add here shows below that.
        </AppText>
        <TextField
          ref={contactDetailsRef}
          label="Contact details"
          isOptional
          placeholder="Email, phone or website"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => customRulesRef.current.focus()}
          {...form.getFieldProps("contactDetails")}
        />
        <TextField
          ref={customRulesRef}
          label="Your own rules"
          isOptional
          multiline
          placeholder="18 or older. The winner is drawn at 4 PM."
          hint={`${rulesLength} of ${maxRulesLength} characters`}
          {...form.getFieldProps("customRules")}
        />
      </Card>
    </Field>
  );
}
