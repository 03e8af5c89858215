import { buildEvent, buildLead, buildSurvey, buildWin } from "../../dev/records";
import { buildEventCsv } from "../../src/domain/csv";
import { parseEventCsv } from "../helpers/parseCsv";

const NO_COSTS = { boothFeeCents: 0, otherCostsCents: 0, cogsCents: 0 };

function buildCsv(data) {
  return buildEventCsv({ event: buildEvent(), leads: [], drawingWins: [], survey: null, ...data });
}

test("writes the documented format", () => {
  const lead = buildLead({ name: "Maya", isBuyer: true, consent: "updates", notes: "Likes cedar" });

  const text = buildCsv({ leads: [lead], drawingWins: [buildWin(lead)], survey: buildSurvey() });

  expect(text.split("\r\n")).toEqual([
    "\uFEFFticket,email,name,buyer,marketing_consent,raffle_only,reward,prize,drawing_winner,notes,created_at",
    "1,guest1@example.com,Maya,yes,yes,no,drawing,,yes,Likes cedar,2027-04-17 09:00:00",
    "",
    "event,Riverside Spring Market",
    "venue,Farmers market",
    "venue_rating,4",
    'conditions,"Sunny, packed until 1 PM"',
    "booth_fee,100.00",
    "other_costs,50.00",
    "cogs,50.00",
    "total_sales,500.00",
    "net_profit,300.00",
    "roi_percent,150.00",
    "",
  ]);
});

test.each([
  ["name", "Zoë Muñoz"],
  ["notes", 'Wants 2, maybe "3"\nCall back'],
])("a parser reads the %s %j back as one cell", (field, text) => {
  const { leads } = parseEventCsv(buildCsv({ leads: [buildLead({ [field]: text })] }));

  expect(leads[0][field]).toBe(text);
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "\n=1", "\r=1"])(
  "prefixes the name %j with an apostrophe",
  (name) => {
    const { leads } = parseEventCsv(buildCsv({ leads: [buildLead({ name })] }));

    expect(leads[0].name).toBe(`'${name}`);
  },
);

test("writes a loss as a number", () => {
  const survey = buildSurvey({ ...NO_COSTS, totalSalesCents: 5000, boothFeeCents: 12_563 });

  expect(buildCsv({ survey })).toContain("\r\nnet_profit,-75.63\r\n");
});

test("writes n/a as the return when there are no costs", () => {
  expect(buildCsv({ survey: buildSurvey(NO_COSTS) })).toContain("\r\nroi_percent,n/a\r\n");
});

test("leaves the survey values empty before the survey exists", () => {
  const { summary } = parseEventCsv(buildCsv({ survey: null }));

  expect(summary).toMatchObject({
    venue_rating: "",
    total_sales: "",
    net_profit: "",
    roi_percent: "",
  });
});
