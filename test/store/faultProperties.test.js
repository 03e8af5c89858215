import * as fc from "fast-check";
import { memoizeByIdentity } from "../../src/domain/memoize";
import { parseLeadPageKeys } from "../../src/storage/format";
import { selectCurrentEvent, selectIsExportConfirmed } from "../../src/store/selectors";
import { sequenceArbitrary, writeFaultArbitrary } from "../helpers/faultSequences";
import { runFaultSequence, runStep } from "../helpers/runFaultSequence";
import { EVENT_ID, launchStore } from "../helpers/storeHarness";

const SEED = 20270417;
const SEQUENCES = fc.sample(sequenceArbitrary, { seed: SEED, numRuns: 1000, unbiased: true });

// Each sequence runs once, and every property checks the history that it recorded.
const runSequenceOnce = memoizeByIdentity(runFaultSequence);

/** Calls `checkOutcome` for each of SEQUENCES. fast-check shrinks the first one that fails. */
function checkSequences(checkOutcome) {
  const property = fc.asyncProperty(sequenceArbitrary, async (sequence) =>
    checkOutcome(await runSequenceOnce(sequence)),
  );
  const examples = SEQUENCES.map((sequence) => [sequence]);
  return fc.assert(property, { examples, numRuns: examples.length });
}

function listAcknowledgedSteps(history, types) {
  return history.filter(({ type, result }) => types.includes(type) && result.ok);
}

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function selectExportedRecords({ leadPages, drawingWins, surveys }) {
  return { leads: leadPages.flat(), drawingWins, surveys };
}

function launchWithoutFaults(services) {
  services.asyncStorage.clearFaults();
  return launchStore(services);
}

function describeEventData({ getState, services }) {
  return {
    event: selectCurrentEvent(getState()),
    leads: getState().leadPages.flat(),
    drawingWins: getState().drawingWins,
    pageKeys: parseLeadPageKeys([...services.asyncStorage.disk.keys()]),
    backupPaths: [...services.documentFiles.files.keys()],
  };
}

test("every acknowledged lead stays stored until the vendor removes it", () =>
  checkSequences(({ initialLeads, history }) => {
    const expectedEmails = new Map(initialLeads.map(({ ticket, email }) => [ticket, email]));

    for (const { type, ticket, email, result, storedData } of history) {
      // A change that reports a failure may still be stored, so either outcome is accepted.
      if (type === "reset") expectedEmails.clear();
      if (type === "delete" || type === "editEmail") expectedEmails.delete(ticket);
      if (type === "editEmail" && result.ok) expectedEmails.set(ticket, email);
      if (type === "signUp" && result.ok) expectedEmails.set(result.ticket, email);

      const storedLeads = storedData.leadPages.flat();
      const storedEntries = storedLeads.map((lead) => [lead.ticket, lead.email]);
      expect(storedEntries).toEqual(expect.arrayContaining([...expectedEmails]));
    }
  }));

test("no ticket of an event is issued twice", () =>
  checkSequences(({ initialLeads, history }) => {
    const leads = [...initialLeads, ...history.flatMap(({ state }) => state.leadPages.flat())];
    const ticketsByLeadId = new Map(
      leads.map(({ id, eventId, ticket }) => [id, `${eventId} #${ticket}`]),
    );

    expect(listDuplicates([...ticketsByLeadId.values()])).toEqual([]);
  }));

test("no lead wins the drawing twice", () =>
  checkSequences(({ history }) => {
    const winnerIds = listAcknowledgedSteps(history, ["draw"]).map(({ result }) => result.lead.id);

    expect(listDuplicates(winnerIds)).toEqual([]);
  }));

test("an interrupted reset leaves either the whole event or a closed one", () => {
  const closedData = { event: null, leads: [], drawingWins: [], pageKeys: [], backupPaths: [] };

  async function checkReset(sequence, writeFault) {
    const { services } = await runFaultSequence(sequence);
    const store = await launchWithoutFaults(services);
    const wholeData = describeEventData(store);

    await runStep(store, { type: "reset", writeFault });

    const data = describeEventData(await launchWithoutFaults(services));
    expect(data).toEqual(data.event === null ? closedData : wholeData);
  }

  const property = fc.asyncProperty(sequenceArbitrary, writeFaultArbitrary, checkReset);
  return fc.assert(property, { seed: SEED, numRuns: 100 });
});

test("after an acknowledged change, storage holds what the app shows", () =>
  checkSequences(({ history }) => {
    const types = ["editNotes", "editEmail", "delete", "draw", "close", "confirmExport"];

    for (const { state, storedData } of listAcknowledgedSteps(history, types)) {
      expect(selectExportedRecords(storedData)).toEqual(selectExportedRecords(state));
    }
  }));

test("a stored export confirmation never outlasts a change to the exported records", () =>
  checkSequences(({ history }) => {
    let exportedRecords = null;

    for (const { type, state, storedData } of history) {
      if (type === "confirmExport") {
        exportedRecords = selectExportedRecords(state);
      }
      if (selectIsExportConfirmed(storedData)) {
        expect(selectExportedRecords(storedData)).toEqual(exportedRecords);
      }
    }
  }));

test("an interrupted write never makes a page unreadable", () =>
  checkSequences(({ history }) => {
    expect(history.flatMap(({ storedData }) => storedData.unreadablePageIndexes)).toEqual([]);
  }));

test.each([
  ["a sign-up that starts a page", ({ result }) => result.ticket === 101 && !result.isDuplicate],
  ["a duplicate sign-up", ({ result }) => result.isDuplicate],
  ["a sign-up after a reset", ({ result, eventId }) => result.ticket && eventId !== EVENT_ID],
  ["a rejected write", ({ result, hasCrashed }) => result.isWriteFailure && !hasCrashed],
  ["a crash", ({ hasCrashed }) => hasCrashed],
  ["a full disk", ({ isDiskFull }) => isDiskFull],
  ["a rejected read", ({ result }) => result.loadFailureCause === "rejected"],
  ["a value over the read limit", ({ result }) => result.loadFailureCause === "oversized"],
])("the sequences include %s", async (description, isMatch) => {
  const outcomes = await Promise.all(SEQUENCES.map(runSequenceOnce));

  const matchCount = outcomes.filter(({ history }) => history.some(isMatch)).length;

  expect(matchCount).toBeGreaterThan(50);
});
