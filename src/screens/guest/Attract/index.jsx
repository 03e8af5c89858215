import PressableView from "../../../components/atoms/PressableView/PressableView";
import { useForegroundChange } from "../../shared/useForegroundChange";
import BrightLayout from "./BrightLayout";
import DimLayout from "./DimLayout";
import { useStyles } from "./styles";

/** The route parameter `isDimmed` selects the power-saving layout. */
export default function Attract({ navigation, route }) {
  const styles = useStyles();

  // The idle timer restarts on return to the foreground, so the idle screens end too.
  useForegroundChange((isForeground) => {
    if (isForeground) {
      navigation.goBack();
    }
  });

  return (
    <PressableView label="Tap to win" onPress={() => navigation.goBack()} style={styles.root}>
      {route.params.isDimmed ? <DimLayout /> : <BrightLayout />}
    </PressableView>
  );
}
