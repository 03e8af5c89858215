import { parseBrandingForm } from "../domain/branding.js";
import { getLogoPath, getLogoUri } from "./filePaths.js";

export function createBrandingActions({ services, getState, createQueuedAction, commit }) {
  const { crypto, documentFiles } = services;

  // A rejected write may still be applied, so its logo file stays until a later save succeeds.
  const importedFileNames = new Set();

  /** Copies a picked image out of the cache, and returns the file name of the copy. */
  async function importLogo(sourceUri) {
    const extension = /\.\w+$/.exec(sourceUri)?.[0] ?? "";
    const fileName = crypto.createId() + extension;
    importedFileNames.add(fileName);
    await documentFiles.copyFrom(sourceUri, getLogoPath(fileName));
    return fileName;
  }

  async function deleteUnusedLogos(previousFileName) {
    const unusedFileNames = [previousFileName, ...importedFileNames].filter(
      (fileName) => fileName !== null && fileName !== getState().branding.logoFileName,
    );
    importedFileNames.clear();
    for (const fileName of unusedFileNames) {
      // The branding is saved by now, and an unused logo that stays only takes up space.
      await documentFiles.deleteFile(getLogoPath(fileName)).catch(() => {});
    }
  }

  return {
    /** `form.logoUri` is the current logo's URI, a newly picked image's URI, or null for none. */
    saveBranding: createQueuedAction(async (form) => {
      const { values, fieldErrors } = parseBrandingForm(form);
      if (fieldErrors) {
        return { fieldErrors };
      }

      const previousFileName = getState().branding.logoFileName;
      let logoFileName = previousFileName;
      if (form.logoUri !== getLogoUri(documentFiles, previousFileName)) {
        try {
          logoFileName = form.logoUri === null ? null : await importLogo(form.logoUri);
        } catch {
          return { error: "We couldn't save that logo. Free up space or pick another picture." };
        }
      }

      await commit({ branding: { ...values, logoFileName } });
      await deleteUnusedLogos(previousFileName);
    }),
  };
}
