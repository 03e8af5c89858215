import { ScrollView } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import PressableView from "../../../components/atoms/PressableView/PressableView";
import { listDomainCompletions } from "../../../domain/emailCompletions";
import { useFieldStyles } from "./styles";

export default function DomainChips({ email, onPick }) {
  const styles = useFieldStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.chipScroller}
      contentContainerStyle={styles.chips}
    >
      {listDomainCompletions(email).map((domain) => (
        <PressableView
          key={domain}
          label={`@${domain}`}
          onPress={() => onPick(domain)}
          style={styles.chip}
        >
          <AppText variant="bodyStrong" color="primary">
            @{domain}
          </AppText>
        </PressableView>
      ))}
    </ScrollView>
  );
}
