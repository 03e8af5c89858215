import { selectCurrentEvent } from "../../store/selectors";
import { useStoreState } from "../shared/AppProvider";
import { useDeviceFormat } from "../shared/useDeviceFormat";

/** Returns formatters that take a slot from `summarizeSlots`. */
export function useSlotFormat() {
  const { formatNumber, formatPercent } = useDeviceFormat();
  const hasEvent = useStoreState((state) => selectCurrentEvent(state) !== null);

  return {
    /** Rounds to two significant digits: "17%", "8.3%", "5%". */
    formatChance({ chancePercent }) {
      const roundedPercent = Number(chancePercent.toPrecision(2));
      return formatPercent(roundedPercent, Number.isInteger(roundedPercent) ? 0 : 1);
    },

    /** "3 won · 7 left". Between events it is "10 per event", or null for an unlimited slot. */
    formatStock({ quantity, winCount, remainingCount }) {
      if (!hasEvent) {
        return quantity === null ? null : `${formatNumber(quantity)} per event`;
      }
      const winText = `${formatNumber(winCount)} won`;
      if (quantity === null) {
        return winText;
      }
      return remainingCount === 0
        ? `${winText} · Out of stock`
        : `${winText} · ${formatNumber(remainingCount)} left`;
    },
  };
}
