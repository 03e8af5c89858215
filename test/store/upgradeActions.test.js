import { readStoredData } from "../../src/storage/readStoredData";
import { createAppStore } from "../../src/store/createAppStore";
import { createEventServices, launchEventStore, launchStore } from "../helpers/storeHarness";

const FAILED_RESULTS = ["cancelled", "offline", "nothingToRestore", "unavailable", "error"];

test.each(["buyUpgrade", "restoreUpgrade"])(
  "%s stores the unlock with its time",
  async (actionName) => {
    const store = await launchEventStore();

    await store.actions[actionName]();

    expect((await readStoredData(store.services.asyncStorage)).settings).toMatchObject({
      proUnlocked: true,
      lastReceiptCheck: new Date().toISOString(),
    });
  },
);

describe.each([true, false])("with proUnlocked cached as %s", (proUnlocked) => {
  test.each(FAILED_RESULTS)("a restore with the result %s keeps it", async (billingResult) => {
    const store = await launchEventStore({ settings: { proUnlocked } });
    store.services.billing.setResult(billingResult);

    await store.actions.restoreUpgrade();

    expect(store.getState().settings.proUnlocked).toBe(proUnlocked);
  });

  test("a rejected isUnlocked() keeps it", async () => {
    const store = await launchEventStore({ settings: { proUnlocked } });
    jest.spyOn(store.services.billing, "isUnlocked").mockRejectedValue(new Error("No connection"));

    await store.actions.refreshUpgrade();

    expect(store.getState().settings.proUnlocked).toBe(proUnlocked);
  });
});

test.each([true, false])(
  "a request that settles after the timeout takes %s from isUnlocked()",
  async (isUnlocked) => {
    const store = await launchEventStore();
    store.services.billing.setResult("slow");
    jest.spyOn(store.services.billing, "isUnlocked").mockResolvedValue(isUnlocked);

    const outcome = store.actions.buyUpgrade();
    await jest.runAllTimersAsync();

    expect(await outcome).toBe("timeout");
    expect(store.getState().settings.proUnlocked).toBe(isUnlocked);
  },
);

test("the next launch stores a purchase whose write failed", async () => {
  const { actions, services } = await launchEventStore();
  services.asyncStorage.setDiskFull(true);
  await actions.buyUpgrade();
  services.asyncStorage.setDiskFull(false);

  const nextStore = await launchStore(services);
  await jest.runAllTimersAsync();

  expect(nextStore.getState().settings.proUnlocked).toBe(true);
});

test("refreshUpgrade reports no failed write before the stored data has loaded", async () => {
  const services = createEventServices();
  await services.billing.buy();
  const store = createAppStore(services);

  await store.actions.refreshUpgrade();

  expect(store.getState().hasWriteFailed).toBe(false);
});
