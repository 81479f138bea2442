import { getTrend } from "@/domain/readings/trend";

const NOW = Date.parse("2026-06-15T10:00:00Z");

it.each([
  ["flow", 100, 2, "rising"],
  ["flow", 100, -2, "falling"],
  ["flow", 100, 1.9, "steady"],
  ["flow", 0.02, 0.004, "steady"],
  ["flow", 0, 0, "steady"],
  ["flow", 100, null, null],
  ["height", -0.3, 0.01, "rising"],
  ["height", 5, -0.009, "steady"],
])("reads a %s of %d that changed by %s as %s", (quantity, value, hourChange, expected) => {
  expect(getTrend({ time: NOW, value, hourChange }, quantity, NOW)).toBe(expected);
});

it("gives no trend for a stale reading", () => {
  expect(getTrend({ time: NOW - 7_200_001, value: 10, hourChange: 5 }, "flow", NOW)).toBeNull();
});
