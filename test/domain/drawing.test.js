import { buildLead, buildLeads, buildWin } from "../../dev/records";
import {
  listEligibleLeads,
  listWinners,
  pickWinner,
  sampleTickets,
} from "../../src/domain/drawing";

const leads = buildLeads(3);

describe("listEligibleLeads", () => {
  test("excludes a lead whose reward was a spin", () => {
    const spinLead = buildLead({ ticket: 4, reward: "spin" });

    expect(listEligibleLeads([...leads, spinLead], [])).toEqual(leads);
  });

  test("excludes an earlier winner", () => {
    expect(listEligibleLeads(leads, [buildWin(leads[1])])).toEqual([leads[0], leads[2]]);
  });
});

describe("pickWinner", () => {
  test("maps consecutive random values evenly to the eligible leads", () => {
    const tickets = [0, 1, 2, 3, 4, 5].map((value) => pickWinner(leads, [], () => value).ticket);

    expect(tickets).toEqual([1, 2, 3, 1, 2, 3]);
  });

  test("rejects the random value that would bias the pick toward the first lead", () => {
    const getRandomUint32 = jest.fn().mockReturnValueOnce(0xffffffff).mockReturnValueOnce(2);

    expect(pickWinner(leads, [], getRandomUint32)).toBe(leads[2]);
  });

  test("returns null when every lead has won", () => {
    const drawingWins = leads.map((lead) => buildWin(lead));

    expect(pickWinner(leads, drawingWins, () => 0)).toBeNull();
  });
});

describe("listWinners", () => {
  test("pairs each win with its lead, newest first", () => {
    const drawingWins = [buildWin(leads[0]), buildWin(leads[2])];

    expect(listWinners(leads, drawingWins)).toEqual([
      { win: drawingWins[1], lead: leads[2] },
      { win: drawingWins[0], lead: leads[0] },
    ]);
  });

  test("keeps the win of a deleted lead, with a null lead", () => {
    const win = buildWin(buildLead({ ticket: 4 }));

    expect(listWinners(leads, [win])).toEqual([{ win, lead: null }]);
  });
});

describe("sampleTickets", () => {
  test.each([
    [100, [1, 26, 51, 76]],
    [3, [1, 2, 3, 1]],
    [1, [1, 1, 1, 1]],
  ])("samples %i leads as %j", (leadCount, expectedTickets) => {
    expect(sampleTickets(buildLeads(leadCount), 4)).toEqual(expectedTickets);
  });
});
