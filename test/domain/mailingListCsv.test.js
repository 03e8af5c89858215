import { buildEvent, buildLead } from "../../dev/records";
import { buildMailingListCsv } from "../../src/domain/mailingListCsv";
import { parseCsv } from "../helpers/parseCsv";

function buildFirstRow({ event, lead }) {
  const leads = [buildLead({ consent: "updates", ...lead })];
  return parseCsv(buildMailingListCsv({ event: buildEvent(event), leads }))[1];
}

test("holds a header and the consenting leads, and nothing else", () => {
  const leads = [
    buildLead({ ticket: 1, consent: "raffleOnly" }),
    buildLead({ ticket: 2, consent: "updates", name: "Zoë Muñoz" }),
    buildLead({ ticket: 3, consent: "none" }),
  ];

  expect(buildMailingListCsv({ event: buildEvent(), leads })).toBe(
    "Email,First Name,Last Name,Accepts Email Marketing,Tags,Note\r\n" +
      "guest2@example.com,Zoë,Muñoz,yes,Riverside Spring Market," +
      "Opted in 2027-04-17 09:00:00: Send me updates. Emails from this booth. Stop any time.\r\n",
  );
});

test.each([
  [null, ["", ""]],
  ["Maya", ["Maya", ""]],
  ["Ana de la Cruz", ["Ana", "de la Cruz"]],
  ["=1 =2", ["'=1", "'=2"]],
])("splits the name %j into %j", (name, expectedCells) => {
  expect(buildFirstRow({ lead: { name } }).slice(1, 3)).toEqual(expectedCells);
});

test("keeps an event name with commas as one tag", () => {
  expect(buildFirstRow({ event: { name: "Art, Craft,Food" } })[4]).toBe("Art Craft Food");
});
