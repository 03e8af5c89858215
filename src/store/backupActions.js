import { assembleEventCsv, encodeLeadRows } from "../domain/csv.js";
import { memoizeByIdentity } from "../domain/memoize.js";
import { createTaskQueue } from "../storage/taskQueue.js";
import { BACKUPS_DIRECTORY, getBackupPath } from "./filePaths.js";
import { selectCurrentEvent, selectCurrentSurvey, selectHasMissingLeads } from "./selectors.js";

// A backup runs while guests use the kiosk, so it encodes only the pages that have changed.
const getPageEncoder = memoizeByIdentity((drawingWins) =>
  memoizeByIdentity((page) => encodeLeadRows(page, drawingWins)),
);

/** AsyncStorage can erase itself, so the current event's CSV is also kept as a document. */
export function createBackupActions({ services, getState, setState }) {
  const { documentFiles } = services;
  // Separate from the write queue, so that no sign-up waits for a backup.
  const enqueue = createTaskQueue();
  let backedUp = { leadPages: null, drawingWins: null };

  async function writeBackup() {
    const state = getState();
    const { leadPages, drawingWins } = state;
    const isUnchanged = leadPages === backedUp.leadPages && drawingWins === backedUp.drawingWins;
    // With leads missing, the existing backup may hold their only copy.
    if (isUnchanged || leadPages.length === 0 || selectHasMissingLeads(state)) {
      return;
    }
    const event = selectCurrentEvent(state);
    const encodedLeadRows = leadPages.map(getPageEncoder(drawingWins)).join("");
    const text = assembleEventCsv({ event, encodedLeadRows, survey: selectCurrentSurvey(state) });
    await documentFiles.writeText(getBackupPath(event.id), text);
    backedUp = { leadPages, drawingWins };
  }

  /** The result includes the temporary file of an interrupted write. */
  async function listBackupDirectory() {
    const files = await documentFiles.listFiles(BACKUPS_DIRECTORY);
    return files.map((file) => ({ ...file, eventId: file.name.split(".")[0] }));
  }

  async function refreshBackupFiles() {
    const files = await listBackupDirectory().catch(() => []);
    const paths = files.map(({ path }) => path);
    // Replacing a file deletes it before the move, so a crash can leave only the temporary file.
    const backupFiles = files.filter(
      ({ path, eventId }) =>
        path === getBackupPath(eventId) || !paths.includes(getBackupPath(eventId)),
    );
    setState({ backupFiles });
  }

  async function deleteBackupFiles(eventIds) {
    for (const { path, eventId } of await listBackupDirectory()) {
      if (eventIds.includes(eventId)) {
        await documentFiles.deleteFile(path);
      }
    }
  }

  return {
    refreshBackupFiles,

    backUpLeads() {
      return enqueue(writeBackup).catch(() => setState({ hasWriteFailed: true }));
    },

    async deleteBackups(eventIds) {
      try {
        await enqueue(() => deleteBackupFiles(eventIds));
        return { ok: true };
      } catch {
        return { ok: false, error: "We couldn't delete the backup. Try again." };
      } finally {
        await refreshBackupFiles();
      }
    },
  };
}
