import { formatSettingValue } from "@/domain/alerts/conditionValue";

it.each([
  [5, "flow", "5,0"],
  [0.25, "flow", "0,25"],
  [100, "flow", "100"],
  [312.5, "flow", "312,5"],
  [-0.4, "height", "−0,40"],
] as const)("formats %p as the %s %p", (value, quantity, expected) => {
  expect(formatSettingValue(value, quantity, "fr")).toBe(expected);
});
