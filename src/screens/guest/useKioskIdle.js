import { useNavigation } from "@react-navigation/native";
import { ATTRACT_DELAY_SEC } from "../../domain/settings";
import { useActions, useStoreState } from "../shared/AppProvider";
import { useIdleTimeout } from "../shared/useIdleTimeout";

/**
 * Shows Attract, and later its dim layout, both counted from the last input. Kiosk Form calls it
 * for all guest screens, because it stays mounted beneath the others.
 */
export function useKioskIdle({ isEnabled, onAttract }) {
  const navigation = useNavigation();
  const { backUpLeads, setNextGuestBuyer } = useActions();
  const dimDelaySec = useStoreState((state) => state.settings.dimDelaySec);
  const hasBrightPeriod = dimDelaySec > ATTRACT_DELAY_SEC;

  useIdleTimeout({
    timeoutMs: ATTRACT_DELAY_SEC * 1000,
    isEnabled,
    onIdle() {
      onAttract();
      setNextGuestBuyer(false);
      navigation.navigate("Attract", { isDimmed: !hasBrightPeriod });
      backUpLeads();
    },
  });

  useIdleTimeout({
    timeoutMs: dimDelaySec * 1000,
    isEnabled: isEnabled && hasBrightPeriod,
    onIdle: () => navigation.navigate("Attract", { isDimmed: true }),
  });
}
