import { useEffect, useRef, useState } from "react";
import { KeyboardController } from "react-native-keyboard-controller";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Columns from "../../../components/molecules/Columns/Columns";
import TextField from "../../../components/molecules/TextField/TextField";
import { buildSurveyForm } from "../../../domain/survey";
import { selectCurrentSurvey } from "../../../store/selectors";
import { useActions, useStoreState } from "../../shared/AppProvider";
import { useDeviceFormat } from "../../shared/useDeviceFormat";
import { useForm } from "../../shared/useForm";
import { useLeaveGuard } from "../../shared/useLeaveGuard";
import MoneyFields from "./MoneyFields";
import RatingPicker from "./RatingPicker";
import { NEXT_FIELD_PROPS } from "./returnKeyProps";
import StepScreen from "./StepScreen";

export default function SurveyStep({ onSaved }) {
  const { saveSurvey } = useActions();
  const { decimalSeparator, groupingSeparator } = useDeviceFormat();
  const survey = useStoreState(selectCurrentSurvey);
  const form = useForm({
    initialValues: buildSurveyForm(survey, { decimalSeparator }),
    onSubmit: (values) => saveSurvey(values, { groupingSeparator }),
  });
  const { discardDialog } = useLeaveGuard(form.isDirty);
  const scrollRef = useRef(null);
  const [submittedErrors, setSubmittedErrors] = useState(null);

  // An effect, because the money messages extend the content only once they have rendered.
  useEffect(() => {
    if (submittedErrors?.venueRating || submittedErrors?.conditions) {
      scrollRef.current.scrollTo({ y: 0 });
    } else if (submittedErrors) {
      scrollRef.current.scrollToEnd();
    }
  }, [submittedErrors]);

  async function handleSave() {
    // The scroll view moves while the keyboard hides, which would undo a scroll to an error.
    await KeyboardController.dismiss();
    form.submit({
      onSuccess: onSaved,
      onFailure: ({ fieldErrors }) => setSubmittedErrors(fieldErrors),
    });
  }

  return (
    <StepScreen
      step="survey"
      error={form.error}
      primaryAction={<Button label="See results" onPress={handleSave} />}
      dialog={discardDialog}
      scrollRef={scrollRef}
    >
      <Columns
        left={
          <Card>
            <RatingPicker
              value={form.values.venueRating}
              error={form.fieldErrors.venueRating}
              onChange={(rating) => form.setValue("venueRating", rating)}
            />
            <TextField
              label="Weather and traffic"
              isOptional
              placeholder="Sunny? Busy all morning?"
              {...NEXT_FIELD_PROPS}
              {...form.getFieldProps("conditions")}
            />
          </Card>
        }
        right={<MoneyFields form={form} />}
      />
    </StepScreen>
  );
}
