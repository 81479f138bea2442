import { formatChange } from "@/domain/alerts/formatChange";

it.each([
  { from: 5, to: 5.25, quantity: "flow", expected: "5.00 → 5.25\u00a0m³/s" },
  { from: 312.1, to: 312.3, quantity: "flow", expected: "312.1 → 312.3\u00a0m³/s" },
  { from: 312.1, to: 312.2, quantity: "flow", expected: "312.1 → 312.2\u00a0m³/s" },
  { from: 1.199, to: 1.201, quantity: "height", expected: "1.199 → 1.201\u00a0m" },
] as const)("formats $from to $to as $expected", ({ from, to, quantity, expected }) => {
  expect(formatChange(from, to, quantity, "en")).toBe(expected);
});
