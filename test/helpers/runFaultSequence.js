import { buildLead } from "../../dev/records";
import { readStoredData } from "../../src/storage/readStoredData";
import { selectCurrentEvent } from "../../src/store/selectors";
import { ANDROID_READ_LIMIT_BYTES, createFaultyStorage } from "./createFaultyStorage";
import {
  EVENT_FORM,
  launchEventStore,
  launchStore,
  resetEvent,
  saveSurvey,
  signUpGuest,
} from "./storeHarness";

const STEP_HANDLERS = {
  signUp: (store, { email, consent, reward }) => signUpGuest(store, { email, consent, reward }),
  keystroke: ({ actions }, { email }) => actions.updateDraft("email", email),
  editNotes: ({ actions }, { ticket, notes }) => actions.setLeadNotes(ticket, notes),
  editEmail: ({ actions }, { ticket, email }) =>
    actions.updateLeadContact(ticket, { email, name: "" }),
  delete: ({ actions }, { ticket }) => actions.deleteLead(ticket),
  draw: ({ actions }) => actions.drawWinner(),
  close: saveSurvey,
  reopen: ({ actions }) => actions.reopenEvent(),
  confirmExport: ({ actions }) => actions.confirmExport(),
  reset: resetEvent,
  createEvent: ({ actions }) => actions.createEvent(EVENT_FORM),
  backUp: ({ actions }) => actions.backUpLeads(),
  setDiskFull: ({ services }, { isDiskFull }) => services.asyncStorage.setDiskFull(isDiskFull),
  relaunch: ({ services }, { readFault }) => readFault && launchWithReadFault(services, readFault),
};

/** Launches while one key cannot be read, and tries a write in that process. */
async function launchWithReadFault(services, { type, keyIndex }) {
  const { disk, failNextRead } = services.asyncStorage;
  const [key, value] = [...disk][keyIndex % disk.size];
  if (type === "oversized") {
    disk.set(key, value.padEnd(ANDROID_READ_LIMIT_BYTES + 1));
  } else {
    failNextRead(key);
  }
  const store = await launchStore(services);

  failNextRead(null);
  if (disk.get(key)?.length > ANDROID_READ_LIMIT_BYTES) {
    disk.set(key, value);
  }
  await store.actions.updateDraft("name", "A");
  return { loadFailureCause: store.getState().loadStatus === "failed" ? type : null };
}

export async function runStep(store, step) {
  const { asyncStorage } = store.services;
  if (step.writeFault) {
    const { appliedFlags, ...fault } = step.writeFault;
    asyncStorage.interruptWrite({ ...fault, isApplied: (key, index) => appliedFlags[index] });
  }
  const result = await STEP_HANDLERS[step.type](store, step);
  return result ?? {};
}

/**
 * Runs a sequence from `sequenceArbitrary` on the real store, and relaunches after each crash.
 * Each entry of `history` is a step, plus the `eventId` and the `ticket` that it acted on, its
 * `result`, the `state` that it left, and the `storedData` that a launch at that moment would read.
 */
export async function runFaultSequence({ initialTickets, steps }) {
  const initialLeads = initialTickets.map((ticket, index) =>
    buildLead({ ticket, email: `visitor${index}@example.com` }),
  );
  let store = await launchEventStore({ leads: initialLeads });
  const { services } = store;
  const history = [];

  for (const step of steps) {
    const eventId = selectCurrentEvent(store.getState())?.id;
    const leads = store.getState().leadPages.flat().reverse();
    const ticket = leads[step.leadIndex % leads.length]?.ticket;
    const result = await runStep(store, { ...step, ticket });
    const storedData = await readStoredData(createFaultyStorage(services.asyncStorage.disk));
    const hasCrashed = services.asyncStorage.hasCrashed();
    const state = store.getState();
    history.push({ ...step, eventId, ticket, result, hasCrashed, state, storedData });

    if (step.type === "relaunch" || hasCrashed) {
      store = await launchStore(services);
    }
  }
  return { initialLeads, history, services };
}
