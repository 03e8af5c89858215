import { DEMO_PIN } from "../../dev/records";
import { launchEventStore } from "../helpers/storeHarness";

test.each([
  [4, true],
  [5, false],
])(
  "after %i wrong PINs, verifyPin resolves with %s for the right one",
  async (failureCount, expected) => {
    const { actions } = await launchEventStore();
    for (let attempt = 0; attempt < failureCount; attempt += 1) {
      await actions.verifyPin("0000");
    }

    expect(await actions.verifyPin(DEMO_PIN)).toBe(expected);
  },
);
