import { buildEventCsv } from "../domain/csv.js";
import { buildExportFileName } from "../domain/fileNames.js";
import { buildMailingListCsv } from "../domain/mailingListCsv.js";
import { listPastEvents } from "../domain/pastEvents.js";
import { buildPastEventsCsv } from "../domain/pastEventsCsv.js";
import {
  EXPORTS_DIRECTORY,
  getEventExportDirectory,
  PAST_EVENTS_EXPORT_PATH,
} from "./filePaths.js";
import { selectCurrentEvent, selectCurrentSurvey, selectLeadCounts } from "./selectors.js";

// Share targets read the file after the share sheet has closed, so it cannot be deleted at once.
export const EXPORT_RETENTION_DAYS = 7;
const EXPORT_RETENTION_MS = EXPORT_RETENTION_DAYS * 24 * 3_600_000;

const FULL_CSV_SUFFIX = "leads";

const EXPORT_FAILED_MESSAGE =
  "We couldn't create the file. Free up space on this device and try again.";

function getExportPath(event, suffix) {
  return `${getEventExportDirectory(event.id)}/${buildExportFileName(event, suffix)}`;
}

/** Each export action resolves with `{ ok, path }`, a path in `cacheFiles`, or `{ ok, error }`. */
export function createExportActions({ services, getState, createQueuedAction }) {
  const { cacheFiles } = services;

  function writeExport(path, text) {
    return cacheFiles.writeText(path, text).then(
      () => ({ path }),
      () => ({ error: EXPORT_FAILED_MESSAGE }),
    );
  }

  async function deleteFiles(directory, shouldDelete) {
    try {
      for (const file of (await cacheFiles.listFiles(directory)).filter(shouldDelete)) {
        await cacheFiles.deleteFile(file.path);
      }
      return { ok: true };
    } catch {
      return { ok: false, error: "We couldn't delete the exported files. Try again." };
    }
  }

  return {
    exportEventCsv: createQueuedAction(() => {
      const state = getState();
      const event = selectCurrentEvent(state);
      const text = buildEventCsv({
        event,
        leads: state.leadPages.flat(),
        drawingWins: state.drawingWins,
        survey: selectCurrentSurvey(state),
      });
      return writeExport(getExportPath(event, FULL_CSV_SUFFIX), text);
    }),

    exportMailingList: createQueuedAction(() => {
      const state = getState();
      if (selectLeadCounts(state).consentCount === 0) {
        return { error: "No one has opted in to updates yet." };
      }
      const event = selectCurrentEvent(state);
      const text = buildMailingListCsv({ event, leads: state.leadPages.flat() });
      return writeExport(getExportPath(event, "mailing-list"), text);
    }),

    exportPastEvents: createQueuedAction(() => {
      const { events, surveys } = getState();
      const text = buildPastEventsCsv(listPastEvents(events, surveys));
      return writeExport(PAST_EVENTS_EXPORT_PATH, text);
    }),

    /**
     * Resolves with `{ path, modifiedAtMs }` of the event's newest full CSV, or null if none is
     * cached. It matches the suffix only, because the event may have been renamed since.
     */
    async findEventExport(event) {
      const files = await cacheFiles.listFiles(getEventExportDirectory(event.id)).catch(() => []);
      const [newestFile = null] = files
        .filter(({ name }) => name.endsWith(`-${FULL_CSV_SUFFIX}.csv`))
        .sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);
      return newestFile;
    },

    deleteExports(eventId) {
      return deleteFiles(getEventExportDirectory(eventId), () => true);
    },

    deleteExpiredExports() {
      const isExpired = ({ modifiedAtMs }) => Date.now() - modifiedAtMs > EXPORT_RETENTION_MS;
      return deleteFiles(EXPORTS_DIRECTORY, isExpired);
    },
  };
}
