// fast-check arbitraries for the sequences that `runFaultSequence` runs.
import * as fc from "fast-check";

const MAX_KEYS_PER_WRITE = 6;

/** Interrupts one of the next writes after it has applied the keys that `appliedFlags` marks. */
export const writeFaultArbitrary = fc.record({
  skipCount: fc.constantFrom(0, 0, 1, 2),
  appliedFlags: fc.array(fc.boolean(), {
    minLength: MAX_KEYS_PER_WRITE,
    maxLength: MAX_KEYS_PER_WRITE,
  }),
  isCrash: fc.boolean(),
});

const readFaultArbitrary = fc.record({
  type: fc.constantFrom("rejected", "oversized"),
  keyIndex: fc.nat(20),
});

// Few values, so that emails repeat and several steps act on one lead.
const email = fc.constantFrom(
  ...Array.from({ length: 12 }, (_, index) => `visitor${index}@example.com`),
);
const leadIndex = fc.nat(5);

function defineStep(type, weight, fields) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

function defineWriteStep(type, weight, fields) {
  const writeFault = fc.option(writeFaultArbitrary, { freq: 2 });
  return defineStep(type, weight, { ...fields, writeFault });
}

const stepArbitrary = fc.oneof(
  defineWriteStep("signUp", 12, {
    email,
    consent: fc.constantFrom("none", "none", "updates", "raffleOnly"),
    reward: fc.constantFrom("drawing", "spin"),
  }),
  defineWriteStep("keystroke", 2, { email }),
  defineWriteStep("editNotes", 3, {
    leadIndex,
    notes: fc.constantFrom("", "Call back", "Wholesale"),
  }),
  defineWriteStep("editEmail", 2, { leadIndex, email }),
  defineWriteStep("delete", 4, { leadIndex }),
  defineWriteStep("draw", 4),
  defineWriteStep("close", 1),
  defineWriteStep("reopen", 3),
  defineWriteStep("confirmExport", 3),
  defineWriteStep("reset", 2),
  defineWriteStep("createEvent", 6),
  defineStep("backUp", 1),
  defineStep("setDiskFull", 1, { isDiskFull: fc.constant(true) }),
  defineStep("setDiskFull", 4, { isDiskFull: fc.constant(false) }),
  defineStep("relaunch", 4, { readFault: fc.option(readFaultArbitrary, { freq: 2 }) }),
);

export const sequenceArbitrary = fc.record({
  // Each list ends at or just before a page boundary. The gaps stand for deleted leads.
  initialTickets: fc.constantFrom([], [1, 98], [1, 2, 99], [1, 100], [1, 100, 101, 199]),
  steps: fc.array(stepArbitrary, { maxLength: 40, size: "max" }),
});
