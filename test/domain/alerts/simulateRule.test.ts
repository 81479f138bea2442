import { simulateRule } from "@/domain/alerts/simulateRule";
import { buildSettings, getTimeAt } from "@/test/support/alerts";

function buildSeries(values: number[], stepMinutes: number) {
  return values.map((value, index) => ({ time: getTimeAt(index * stepMinutes), value }));
}

const END_TIME = getTimeAt(7 * 24 * 60);

it("fires on readings that are stale at the end time", () => {
  expect(simulateRule(buildSettings(), buildSeries([5, 6, 7], 60), END_TIME)).toHaveLength(2);
});

it("applies the cooldown and its follow-up", () => {
  const notifications = simulateRule(buildSettings(), buildSeries([5, 6, 7, 8, 9], 5), END_TIME);

  expect(notifications.map(({ toValue }) => toValue)).toEqual([7, 9]);
});

it("previews a disabled rule as if it were enabled", () => {
  const settings = buildSettings({ enabled: false });

  expect(simulateRule(settings, buildSeries([5, 6], 60), END_TIME)).toHaveLength(1);
});

it("gives no push for an empty series", () => {
  expect(simulateRule(buildSettings(), [], END_TIME)).toEqual([]);
});
