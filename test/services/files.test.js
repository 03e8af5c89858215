import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { cacheFiles, documentFiles } from "../../src/services/files";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const PATH = "backups/event-1.csv";

function readDocument(path) {
  return new File(Paths.document, path).text();
}

async function listDocumentPaths(directoryPath) {
  return (await documentFiles.listFiles(directoryPath)).map(({ path }) => path);
}

afterEach(() => {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});

describe("writeText", () => {
  test("creates the missing directories", async () => {
    await documentFiles.writeText("exports/event-1/leads.csv", "Zoë");

    expect(await readDocument("exports/event-1/leads.csv")).toBe("Zoë");
  });

  test("replaces an existing file", async () => {
    await documentFiles.writeText(PATH, "first");

    await documentFiles.writeText(PATH, "second");

    expect(await readDocument(PATH)).toBe("second");
  });

  test("leaves no temporary file", async () => {
    await documentFiles.writeText(PATH, "text");

    expect(await listDocumentPaths("backups")).toEqual([PATH]);
  });

  test("keeps the existing file when the write fails halfway", async () => {
    await documentFiles.writeText(PATH, "first");
    const write = jest.spyOn(File.prototype, "write").mockImplementation(function (text) {
      write.mockRestore();
      this.write(text.slice(0, 3));
      throw new Error("No space left on device");
    });

    await expect(documentFiles.writeText(PATH, "second")).rejects.toThrow("No space left");

    expect(await readDocument(PATH)).toBe("first");
  });

  test("overwrites the temporary file of an interrupted write", async () => {
    await documentFiles.writeText(`${PATH}.tmp`, "a longer, partial text");

    await documentFiles.writeText(PATH, "text");

    expect(await readDocument(PATH)).toBe("text");
  });
});

describe("listFiles", () => {
  test("returns no files for a directory that does not exist", async () => {
    expect(await documentFiles.listFiles("backups")).toEqual([]);
  });

  test("describes the files of subdirectories", async () => {
    const path = "exports/event-1/leads.csv";
    await documentFiles.writeText(path, "text");

    expect(await documentFiles.listFiles("exports")).toEqual([
      { path, name: "leads.csv", modifiedAtMs: expect.any(Number) },
    ]);
  });
});

test("deleteFile removes only the named file", async () => {
  await documentFiles.writeText(PATH, "text");
  await documentFiles.writeText("backups/event-2.csv", "text");

  await documentFiles.deleteFile(PATH);

  expect(await listDocumentPaths("backups")).toEqual(["backups/event-2.csv"]);
});

test("deleteFile rejects instead of throwing for a missing file", async () => {
  await expect(documentFiles.deleteFile(PATH)).rejects.toThrow("does not exist");
});

test("copyFrom copies a cached file into a new document directory", async () => {
  await cacheFiles.writeText("picker/logo.png", "image");

  await documentFiles.copyFrom(cacheFiles.getUri("picker/logo.png"), "logos/logo.png");

  expect(await readDocument("logos/logo.png")).toBe("image");
});

test("shareCsv passes the file with the CSV type of each platform", async () => {
  await cacheFiles.shareCsv("exports/leads.csv");

  expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}exports/leads.csv`, {
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
  });
});
