import { buildLeads } from "../../dev/records";
import { getBackupPath } from "../../src/store/filePaths";
import { selectRecoveryBackups } from "../../src/store/selectors";
import { parseEventCsv } from "../helpers/parseCsv";
import {
  EVENT_FORM,
  EVENT_ID,
  launchEventStore,
  launchStore,
  loadNextState,
  resetEvent,
  signUpGuest,
} from "../helpers/storeHarness";

const BACKUP_PATH = getBackupPath(EVENT_ID);
const TEMPORARY_PATH = `${BACKUP_PATH}.tmp`;

function readBackupText({ services }) {
  return services.documentFiles.files.get(BACKUP_PATH)?.text;
}

async function launchWithBackup(leadCount = 2) {
  const store = await launchEventStore({ leads: buildLeads(leadCount) });
  await store.actions.backUpLeads();
  return store;
}

async function listRecoveryPathsAfterRelaunch(store) {
  return selectRecoveryBackups(await loadNextState(store)).map(({ path }) => path);
}

describe("writing a backup", () => {
  test.each([
    { ticket: 24, hasBackup: false },
    { ticket: 25, hasBackup: true },
    { ticket: 26, hasBackup: false },
    { ticket: 50, hasBackup: true },
  ])("follows ticket $ticket: $hasBackup", async ({ ticket, hasBackup }) => {
    const store = await launchEventStore({ leads: buildLeads(ticket - 1) });

    await signUpGuest(store);
    await jest.runAllTimersAsync();

    expect(store.services.documentFiles.files.has(BACKUP_PATH)).toBe(hasBackup);
  });

  test("follows an exit from the kiosk", async () => {
    const store = await launchEventStore({ leads: buildLeads(3) });

    await store.actions.exitKiosk();

    expect(parseEventCsv(readBackupText(store)).leads).toHaveLength(3);
  });

  test("has not started when the 25th guest receives the ticket", async () => {
    const store = await launchEventStore({ leads: buildLeads(24) });

    await signUpGuest(store);
    await jest.advanceTimersByTimeAsync(0);

    expect(readBackupText(store)).toBeUndefined();
  });

  test("does not delay a sign-up", async () => {
    const store = await launchEventStore({ leads: buildLeads(1) });
    jest.spyOn(store.services.documentFiles, "writeText").mockReturnValue(new Promise(() => {}));
    store.actions.backUpLeads();

    expect((await signUpGuest(store)).ticket).toBe(2);
  });

  test("is skipped while the leads are unchanged", async () => {
    const store = await launchWithBackup();
    const writeText = jest.spyOn(store.services.documentFiles, "writeText");

    await store.actions.updateDraft("email", "a");
    await store.actions.backUpLeads();

    expect(writeText).not.toHaveBeenCalled();
  });

  test("reports a failure", async () => {
    const store = await launchEventStore({ leads: buildLeads(1) });
    jest.spyOn(store.services.documentFiles, "writeText").mockRejectedValue(new Error("ENOSPC"));

    await store.actions.backUpLeads();

    expect(store.getState().hasWriteFailed).toBe(true);
  });

  test("is retried after a failure", async () => {
    const store = await launchEventStore({ leads: buildLeads(1) });
    const writeText = jest.spyOn(store.services.documentFiles, "writeText");
    writeText.mockRejectedValueOnce(new Error("ENOSPC"));
    await store.actions.backUpLeads();

    await store.actions.backUpLeads();

    expect(parseEventCsv(readBackupText(store)).leads).toHaveLength(1);
  });
});

test.each([
  ["a sign-up", signUpGuest],
  ["a note", ({ actions }) => actions.setLeadNotes(1, 'Asked for "20", blue')],
  ["a delete", ({ actions }) => actions.deleteLead(1)],
  ["a draw", ({ actions }) => actions.drawWinner()],
])("after %s, the next backup equals the exported CSV", async (description, changeData) => {
  const store = await launchWithBackup(150);

  await changeData(store);
  await store.actions.backUpLeads();

  const { path } = await store.actions.exportEventCsv();
  expect(readBackupText(store)).toBe(store.services.cacheFiles.files.get(path).text);
});

test("a reset deletes the backup and its temporary file", async () => {
  const store = await launchWithBackup();
  await store.services.documentFiles.writeText(TEMPORARY_PATH, "ticket,ema");

  await resetEvent(store);

  expect([...store.services.documentFiles.files.keys()]).toEqual([]);
});

describe("recovery", () => {
  test("offers no backup while its event is intact", async () => {
    const store = await launchWithBackup();

    expect(await listRecoveryPathsAfterRelaunch(store)).toEqual([]);
  });

  test.each([
    { paths: [BACKUP_PATH], expectedPath: BACKUP_PATH },
    { paths: [TEMPORARY_PATH, BACKUP_PATH], expectedPath: BACKUP_PATH },
    { paths: [TEMPORARY_PATH], expectedPath: TEMPORARY_PATH },
  ])("offers $expectedPath of $paths once storage is erased", async ({ paths, expectedPath }) => {
    const store = await launchEventStore();
    await Promise.all(paths.map((path) => store.services.documentFiles.writeText(path, "ticket")));

    store.services.asyncStorage.disk.clear();

    expect(await listRecoveryPathsAfterRelaunch(store)).toEqual([expectedPath]);
  });

  test("keeps an orphaned backup through the reset of a later event", async () => {
    const { services } = await launchWithBackup();
    services.asyncStorage.disk.clear();
    const store = await launchStore(services);
    await store.actions.setPin("2468");
    await store.actions.createEvent(EVENT_FORM);
    await signUpGuest(store);
    await store.actions.backUpLeads();

    await resetEvent(store);

    expect(await listRecoveryPathsAfterRelaunch(store)).toEqual([BACKUP_PATH]);
  });
});
