import { useEffect, useMemo, useState } from "react";
import { listEligibleLeads, listWinners } from "../../../domain/drawing";
import { useActions, useStoreState } from "../../shared/AppProvider";
import { useExclusiveTask } from "../../shared/useExclusiveTask";

export const ROLL_DURATION_MS = 3000;

function getStatus({ isRolling, isNewWinner, latestWinner, eligibleCount }) {
  if (isRolling && latestWinner.lead) return "rolling";
  // The last entrant's win stays on screen until the next draw.
  if (isNewWinner && latestWinner?.lead) return "winner";
  if (eligibleCount === 0) return latestWinner ? "exhausted" : "empty";
  return latestWinner?.lead ? "winner" : "ready";
}

/**
 * Runs the drawing. `status` is "empty", "ready", "rolling", "winner" or "exhausted". A win is
 * stored first, and "rolling" lasts from then until it is revealed.
 */
export function useDrawing() {
  const { drawWinner } = useActions();
  const leadPages = useStoreState((state) => state.leadPages);
  const drawingWins = useStoreState((state) => state.drawingWins);
  const { runTask } = useExclusiveTask();
  const [revealedWinCount, setRevealedWinCount] = useState(drawingWins.length);
  const [isNewWinner, setIsNewWinner] = useState(false);
  const [error, setError] = useState(null);
  const isRolling = drawingWins.length > revealedWinCount;

  const { winners, eligibleLeads } = useMemo(() => {
    const leads = leadPages.flat();
    return {
      winners: listWinners(leads, drawingWins),
      eligibleLeads: listEligibleLeads(leads, drawingWins.slice(0, revealedWinCount)),
    };
  }, [drawingWins, leadPages, revealedWinCount]);

  useEffect(() => {
    if (!isRolling) {
      return undefined;
    }
    const timer = setTimeout(() => {
      setRevealedWinCount(drawingWins.length);
      setIsNewWinner(true);
    }, ROLL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [drawingWins.length, isRolling]);

  async function drawNextWinner() {
    setIsNewWinner(false);
    if (eligibleLeads.length > 0) {
      const result = await drawWinner();
      setError(result.error ?? null);
    }
  }

  const [latestWinner] = winners;
  const eligibleCount = eligibleLeads.length;
  const status = getStatus({ isRolling, isNewWinner, latestWinner, eligibleCount });
  const hasCurrentWinner = status === "rolling" || status === "winner";

  return {
    status,
    error,
    eligibleLeads,
    winningLead: hasCurrentWinner ? latestWinner.lead : null,
    earlierWinners: hasCurrentWinner ? winners.slice(1) : winners,
    /** False for a winner who was drawn before the screen opened. */
    isNewWinner: status === "winner" && isNewWinner,
    drawNextWinner: () => runTask(drawNextWinner),
  };
}
