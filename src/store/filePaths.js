// In the cache directory.
export const EXPORTS_DIRECTORY = "exports";
export const PAST_EVENTS_EXPORT_PATH = `${EXPORTS_DIRECTORY}/boothlight-past-events.csv`;

export function getEventExportDirectory(eventId) {
  return `${EXPORTS_DIRECTORY}/${eventId}`;
}

// In the document directory.
export const BACKUPS_DIRECTORY = "backups";

export function getBackupPath(eventId) {
  return `${BACKUPS_DIRECTORY}/${eventId}.csv`;
}

export function getLogoPath(logoFileName) {
  return `logos/${logoFileName}`;
}

/** The URI is derived on each use, because iOS moves the document directory between updates. */
export function getLogoUri(documentFiles, logoFileName) {
  return logoFileName === null ? null : documentFiles.getUri(getLogoPath(logoFileName));
}
