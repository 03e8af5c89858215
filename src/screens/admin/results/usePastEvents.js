import { useMemo } from "react";
import { listPastEvents } from "../../../domain/pastEvents";
import { useStoreState } from "../../shared/AppProvider";

export function usePastEvents() {
  const events = useStoreState((state) => state.events);
  const surveys = useStoreState((state) => state.surveys);
  return useMemo(() => listPastEvents(events, surveys), [events, surveys]);
}
