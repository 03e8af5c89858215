import { selectCurrentEvent, selectRecoveryBackups } from "../../../store/selectors";
import { useStoreState } from "../../shared/AppProvider";

/** True if a backup file may hold the only copy of the current event's unreadable leads. */
export function useHasRecoveryBackup() {
  return useStoreState((state) =>
    selectRecoveryBackups(state).some(({ eventId }) => eventId === selectCurrentEvent(state)?.id),
  );
}
