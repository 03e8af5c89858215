import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Creates file operations on paths relative to `Paths[rootName]`. */
function createFileStore(rootName) {
  const getFile = (path) => new File(Paths[rootName], path);

  function createParentDirectory(file) {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
  }

  function listFilesRecursively(directoryPath) {
    const directory = new Directory(Paths[rootName], directoryPath);
    if (!directory.exists) {
      return [];
    }
    return directory.list().flatMap((entry) => {
      const path = `${directoryPath}/${entry.name}`;
      return entry instanceof Directory
        ? listFilesRecursively(path)
        : { path, name: entry.name, modifiedAtMs: entry.lastModified };
    });
  }

  return {
    getUri: (path) => getFile(path).uri,

    /** Resolves with `{ path, name, modifiedAtMs }` for every file below `directoryPath`. */
    listFiles: async (directoryPath) => listFilesRecursively(directoryPath),

    /** `File.write` is not atomic, so a failed write must not touch the file at `path`. */
    async writeText(path, text) {
      const temporaryFile = getFile(`${path}.tmp`);
      createParentDirectory(temporaryFile);
      temporaryFile.write(text);
      await temporaryFile.move(getFile(path), { overwrite: true });
    },

    async copyFrom(sourceUri, path) {
      createParentDirectory(getFile(path));
      await new File(sourceUri).copy(getFile(path));
    },

    deleteFile: async (path) => getFile(path).delete(),

    /** Resolves when the share sheet closes, whether the user shared or cancelled. */
    shareCsv: (path) =>
      shareAsync(getFile(path).uri, {
        mimeType: "text/csv",
        UTI: "public.comma-separated-values-text",
      }),
  };
}

export const cacheFiles = createFileStore("cache");
export const documentFiles = createFileStore("document");
