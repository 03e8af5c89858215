import { buildLead } from "../../dev/records";
import { searchLeads } from "../../src/domain/leadSearch";

const leadPages = [
  [
    buildLead({ ticket: 1, email: "maya.r@example.com", name: "Maya Reed", isBuyer: true }),
    buildLead({ ticket: 12, email: "studio@example.org", name: "Zoë Muñoz", consent: "updates" }),
  ],
  [
    buildLead({ ticket: 112, email: "sam+fair@example.com", consent: "raffleOnly" }),
    buildLead({ ticket: 130, email: "dlee12@example.org", isBuyer: true, consent: "updates" }),
  ],
];

function searchTickets({ query = "", filter = "all" }) {
  return searchLeads(leadPages, { query, filter }).map(({ ticket }) => ticket);
}

test.each(["", "  ", "#"])("the query %j returns every lead, newest first", (query) => {
  expect(searchTickets({ query })).toEqual([130, 112, 12, 1]);
});

test.each([
  ["part of an email", ".org", [130, 12]],
  ["an email in another letter case", "MAYA.R@", [1]],
  ["part of a name", "reed", [1]],
  ["a name with extra whitespace", " maya   reed ", [1]],
  ["a name without its diacritics", "zoe munoz", [12]],
  ["a regular expression character literally", "+", [112]],
  ["a whole ticket number after #", "#12", [12]],
  ["a ticket number without #", "112", [112]],
])("matches %s", (_description, query, expectedTickets) => {
  expect(searchTickets({ query })).toEqual(expectedTickets);
});

test.each([
  ["unknown text", "quinn"],
  ["an unused ticket number", "#13"],
  ["a missing name", "null"],
  ["text that spans the email and the name", ".com maya"],
])("does not match %s", (_description, query) => {
  expect(searchTickets({ query })).toEqual([]);
});

test("sorts a ticket match before a newer email that contains the same digits", () => {
  expect(searchTickets({ query: "12" })).toEqual([12, 130]);
});

test.each([
  ["buyers", [130, 1]],
  ["optedIn", [130, 12]],
])("the filter %s returns the tickets %j", (filter, expectedTickets) => {
  expect(searchTickets({ filter })).toEqual(expectedTickets);
});

test("applies the filter to a ticket match", () => {
  expect(searchTickets({ query: "12", filter: "buyers" })).toEqual([130]);
});
