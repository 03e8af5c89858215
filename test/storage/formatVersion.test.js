import { DEFAULT_COLLECTIONS, FORMAT_VERSION, FORMAT_VERSION_KEY } from "../../src/storage/format";
import { readStoredData } from "../../src/storage/readStoredData";
import fixture from "../fixtures/formatVersion1.json";
import { parseCsv } from "../helpers/parseCsv";
import { attemptWrites, createServices, launchStore, signUpGuest } from "../helpers/storeHarness";

// The fixture stands for data on vendors' devices. If a change breaks these tests, add a migration
// and leave the fixture as it is.
const FIXTURE_ENTRIES = Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]);
const FIXTURE_PAGE_KEYS = Object.keys(fixture).filter((key) => key.includes(":leads:"));
const FIXTURE_PIN = "2468";

describe("data of format version 1", () => {
  const launchFixture = () => launchStore(createServices(FIXTURE_ENTRIES));

  test.each(Object.keys(DEFAULT_COLLECTIONS))("opens with its own %s", async (name) => {
    const data = await readStoredData(createServices(FIXTURE_ENTRIES).asyncStorage);

    expect(data[name]).toEqual(fixture[`boothlight:${name}`]);
    expect(data[name]).not.toEqual(DEFAULT_COLLECTIONS[name]);
  });

  test("opens with every lead", async () => {
    const store = await launchFixture();

    expect(store.getState().leadPages).toEqual(FIXTURE_PAGE_KEYS.map((key) => fixture[key]));
  });

  test("accepts its PIN", async () => {
    const store = await launchFixture();

    expect(await store.actions.verifyPin(FIXTURE_PIN)).toBe(true);
  });

  test("continues after its deleted last ticket", async () => {
    const store = await launchFixture();

    expect((await signUpGuest(store)).ticket).toBe(103);
  });

  test("exports every column of its leads", async () => {
    const store = await launchFixture();

    const { path } = await store.actions.exportEventCsv();

    const rows = parseCsv(store.services.cacheFiles.files.get(path).text);
    expect(rows.slice(1, 4).map((cells) => cells.join("|"))).toEqual([
      '1|zoe@example.com|Zoë Ng|yes|yes|no|spin|Free candle|no|Asked for "Cedar", 20 units\nCall Monday|2027-04-17 09:00:47',
      "100|sam@example.com||no|no|yes|drawing||yes||2027-04-17 11:35:06",
      "101|mei@example.com|美|no|no|no|drawing||no||2027-04-17 11:36:40",
    ]);
  });
});

describe("data of a newer format version", () => {
  const entries = new Map(FIXTURE_ENTRIES).set(FORMAT_VERSION_KEY, String(FORMAT_VERSION + 1));

  test("is refused", async () => {
    const store = await launchStore(createServices(entries));

    expect(store.getState().loadStatus).toBe("newerFormat");
  });

  test("is left untouched", async () => {
    const store = await launchStore(createServices(entries));

    await attemptWrites(store);

    expect(store.services.asyncStorage.disk).toEqual(entries);
  });
});
