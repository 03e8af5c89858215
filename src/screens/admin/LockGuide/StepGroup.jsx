import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import RowGroup from "../../../components/molecules/RowGroup/RowGroup";
import { useStyles } from "./styles";

function StepNumber({ number }) {
  const styles = useStyles();
  return (
    <View accessible aria-label={`Step ${number}`} style={styles.stepNumber}>
      <AppText variant="bodyStrong" color="onPrimary" maxFontSizeMultiplier={1.4}>
        {number}
      </AppText>
    </View>
  );
}

/** Numbers `steps`, each `{ title, subtitle }`, upwards from `firstNumber`. */
export default function StepGroup({ title, steps, firstNumber }) {
  return (
    <RowGroup title={title}>
      {steps.map((step, index) => (
        <ListRow key={step.title} leading={<StepNumber number={firstNumber + index} />} {...step} />
      ))}
    </RowGroup>
  );
}
