import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import { useAnnouncement } from "../../../components/hooks/useAnnouncement";
import { useStyles } from "./styles";

const STEP_LABELS = { survey: "Survey", results: "Results", reset: "Reset" };
const STEPS = Object.keys(STEP_LABELS);

export default function StepIndicator({ step }) {
  const styles = useStyles();
  const stepIndex = STEPS.indexOf(step);
  const description = `Step ${stepIndex + 1} of ${STEPS.length}: ${STEP_LABELS[step]}`;
  useAnnouncement(description);

  return (
    <View accessible aria-label={description} style={styles.steps}>
      {STEPS.map((name, index) => (
        <View key={name} style={styles.step}>
          <View style={[styles.stepBar, index <= stepIndex && styles.reachedStepBar]} />
          <AppText
            variant={name === step ? "label" : "caption"}
            color={name === step ? "primary" : "onSurfaceVariant"}
          >
            {STEP_LABELS[name]}
          </AppText>
        </View>
      ))}
    </View>
  );
}
