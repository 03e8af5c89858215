function readAsDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

function getFileName(path) {
  return path.split("/").at(-1);
}

/** Keeps files in localStorage as data URLs. Sharing a file downloads it. */
export function createBrowserFileStore(rootName) {
  const keyPrefix = `file:${rootName}/`;
  const readFile = (path) => JSON.parse(localStorage.getItem(keyPrefix + path));

  async function writeFile(path, blob) {
    const file = { uri: await readAsDataUrl(blob), modifiedAtMs: Date.now() };
    localStorage.setItem(keyPrefix + path, JSON.stringify(file));
  }

  return {
    getUri: (path) => readFile(path).uri,

    listFiles: async (directoryPath) =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(`${keyPrefix}${directoryPath}/`))
        .map((key) => key.slice(keyPrefix.length))
        .map((path) => ({
          path,
          name: getFileName(path),
          modifiedAtMs: readFile(path).modifiedAtMs,
        })),

    writeText: (path, text) => writeFile(path, new Blob([text], { type: "text/csv" })),

    copyFrom: async (sourceUri, path) => writeFile(path, await (await fetch(sourceUri)).blob()),

    deleteFile: async (path) => localStorage.removeItem(keyPrefix + path),

    async shareCsv(path) {
      const link = document.createElement("a");
      link.href = readFile(path).uri;
      link.download = getFileName(path);
      link.click();
    },
  };
}
