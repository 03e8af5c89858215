/** A file store in memory. `files` maps a path to `{ text, modifiedAtMs }`. */
export function createMemoryFileStore({ onShare = () => {} } = {}) {
  const files = new Map();
  const getFileName = (path) => path.split("/").at(-1);

  async function writeText(path, text) {
    files.set(path, { text, modifiedAtMs: Date.now() });
  }

  return {
    files,
    writeText,
    getUri: (path) => `file:///${path}`,
    copyFrom: (sourceUri, path) => writeText(path, `copy of ${sourceUri}`),
    deleteFile: async (path) => files.delete(path),
    shareCsv: async (path) => onShare({ name: getFileName(path), text: files.get(path).text }),
    listFiles: async (directoryPath) =>
      [...files]
        .filter(([path]) => path.startsWith(`${directoryPath}/`))
        .map(([path, { modifiedAtMs }]) => ({ path, name: getFileName(path), modifiedAtMs })),
  };
}
