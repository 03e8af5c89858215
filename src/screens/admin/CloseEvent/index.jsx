import { useEffect, useState } from "react";
import AdminScreen from "../../../components/molecules/AdminScreen/AdminScreen";
import {
  selectCurrentEvent,
  selectCurrentSurvey,
  selectIsExportConfirmed,
} from "../../../store/selectors";
import { useStoreState } from "../../shared/AppProvider";
import { useSuccessFeedback } from "../../shared/useSuccessFeedback";
import ResetStep from "./ResetStep";
import ResultsStep from "./ResultsStep";
import SurveyStep from "./SurveyStep";

function selectFirstUnfinishedStep(state) {
  if (selectCurrentSurvey(state) === null || selectCurrentEvent(state).status === "open") {
    return "survey";
  }
  return selectIsExportConfirmed(state) ? "reset" : "results";
}

export default function CloseEvent({ navigation }) {
  const isClosed = useStoreState((state) => selectCurrentEvent(state) === null);
  const initialStep = useStoreState(selectFirstUnfinishedStep);
  const [step, setStep] = useState(initialStep);
  useSuccessFeedback(isClosed ? "Event closed" : null);

  useEffect(() => {
    if (isClosed) {
      navigation.popToTop();
    }
  }, [isClosed, navigation]);

  // The screen stays mounted during the transition to Home.
  if (isClosed) {
    return <AdminScreen title="Close Event" onBack={navigation.goBack} />;
  }
  if (step === "survey") {
    return <SurveyStep onSaved={() => setStep("results")} />;
  }
  if (step === "results") {
    return (
      <ResultsStep onEditSurvey={() => setStep("survey")} onContinue={() => setStep("reset")} />
    );
  }
  return <ResetStep onShowResults={() => setStep("results")} />;
}
