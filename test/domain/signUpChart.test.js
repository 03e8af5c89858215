import { buildLead } from "../../dev/records";
import { buildSignUpChart } from "../../src/domain/signUpChart";

/** Each of `times` is `[day of April, local hour]`. */
function buildChart(times) {
  const leads = times.map(([day, hour], index) =>
    buildLead({ ticket: index + 1, createdAt: new Date(2027, 3, day, hour, 30).toISOString() }),
  );
  const { unit, buckets } = buildSignUpChart([leads]);
  return { unit, counts: buckets.map(({ count }) => count) };
}

test("counts one day by hour, including empty hours", () => {
  const chart = buildChart([
    [17, 9],
    [17, 9],
    [17, 15],
  ]);

  expect(chart).toEqual({ unit: "hour", counts: [2, 0, 0, 0, 0, 0, 1] });
});

test("counts an evening that passes midnight by hour", () => {
  expect(
    buildChart([
      [17, 22],
      [18, 0],
    ]).unit,
  ).toBe("hour");
});

test("counts several days by local day", () => {
  const chart = buildChart([
    [17, 9],
    [17, 20],
    [24, 9],
  ]);

  expect(chart).toEqual({ unit: "day", counts: [2, 1] });
});
