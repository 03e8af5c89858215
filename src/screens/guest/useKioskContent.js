import { getHeadline } from "../../domain/branding";
import { selectAvailableSlots, selectCurrentEvent } from "../../store/selectors";
import { useStoreState } from "../shared/AppProvider";
import { useBranding } from "../shared/useBranding";

/** Returns what guest screens may show of the vendor and the event. It includes no lead. */
export function useKioskContent() {
  const branding = useBranding();
  const { rewardMode, grandPrize } = useStoreState(selectCurrentEvent);
  const availableSlots = useStoreState(selectAvailableSlots);
  return {
    ...branding,
    rewardMode,
    grandPrize,
    headline: getHeadline(branding, rewardMode),
    // Nobody spins at a drawing-only event, so its wheel advertises no prizes.
    wheelSlots: rewardMode === "drawing" ? undefined : availableSlots,
  };
}
