import { buildSurvey } from "../../dev/records";
import {
  calculateBreakdown,
  calculateBuyerPercent,
  calculateCostCoveragePercent,
  calculateCostPerLeadCents,
  calculateProfit,
} from "../../src/domain/profit";

const NO_COSTS = { boothFeeCents: 0, cogsCents: 0, otherCostsCents: 0 };

describe("calculateProfit", () => {
  test("subtracts every cost from the sales", () => {
    const amounts = {
      totalSalesCents: 1400,
      boothFeeCents: 100,
      cogsCents: 200,
      otherCostsCents: 400,
    };

    expect(calculateProfit(amounts)).toEqual({ netProfitCents: 700, roiPercent: 100 });
  });

  test.each([
    ["null without costs", 500, 0, null],
    ["-100 without sales", 0, 500, -100],
    ["rounded to two decimals", 400, 300, 33.33],
    ["rounded away from zero for a profit", 20_001, 20_000, 0.01],
    ["rounded away from zero for a loss", 19_999, 20_000, -0.01],
    ["0, not -0, for a negligible loss", 999_999, 1_000_000, 0],
  ])("roiPercent is %s", (_, totalSalesCents, boothFeeCents, expectedPercent) => {
    const { roiPercent } = calculateProfit({ ...NO_COSTS, totalSalesCents, boothFeeCents });

    expect(roiPercent).toBe(expectedPercent);
  });
});

describe("calculateCostPerLeadCents", () => {
  const costs = { boothFeeCents: 10_000, otherCostsCents: 5000, cogsCents: 99_900 };

  test("excludes the cost of goods", () => {
    expect(calculateCostPerLeadCents(costs, 128)).toBe(117);
  });

  test("returns null without leads", () => {
    expect(calculateCostPerLeadCents(costs, 0)).toBeNull();
  });
});

test.each([
  [2, 8, 25],
  [0, 0, null],
])("calculateBuyerPercent of %i in %i is %s", (buyerCount, leadCount, expectedPercent) => {
  expect(calculateBuyerPercent({ leadCount, buyerCount })).toBe(expectedPercent);
});

describe("calculateBreakdown", () => {
  const costs = { boothFeeCents: 300, cogsCents: 100, otherCostsCents: 0 };

  test("splits the sales after a profit", () => {
    expect(calculateBreakdown(buildSurvey({ ...costs, totalSalesCents: 1000 }))).toEqual([
      { field: "boothFeeCents", percent: 30 },
      { field: "cogsCents", percent: 10 },
      { field: "netProfitCents", percent: 60 },
    ]);
  });

  test("splits the costs after a loss", () => {
    expect(calculateBreakdown(buildSurvey({ ...costs, totalSalesCents: 100 }))).toEqual([
      { field: "boothFeeCents", percent: 75 },
      { field: "cogsCents", percent: 25 },
    ]);
  });

  test("is empty when every amount is 0", () => {
    expect(calculateBreakdown(buildSurvey({ ...NO_COSTS, totalSalesCents: 0 }))).toEqual([]);
  });
});

test.each([
  [0, 0],
  [19_999, 99],
  [20_000, null],
])(
  "calculateCostCoveragePercent of %i in 20000 cents is %s",
  (totalSalesCents, expectedPercent) => {
    expect(calculateCostCoveragePercent(buildSurvey({ totalSalesCents }))).toBe(expectedPercent);
  },
);
