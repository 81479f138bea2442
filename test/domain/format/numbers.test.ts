import fc from "fast-check";

import { formatDecimal, formatValue } from "@/domain/format/numbers";
import { parseDecimal } from "@/domain/validation";

it.each([
  [0, "0"],
  [0.5074, "0.507"],
  [7.481, "7.48"],
  [9.999, "10.0"],
  [41.84, "41.8"],
  [312.4, "312"],
  [1002.4, "1002"],
  [-0.0001, "0.000"],
  [-1.5, "−1.50"],
])("formats a flow of %d as %s", (flow, expected) => {
  expect(formatValue(flow, "flow", "en")).toBe(expected);
});

it("uses a decimal comma in French", () => {
  expect(formatValue(0.92, "height", "fr")).toBe("0,92");
});

it.each(["", "1,2,3", "1e3", "0x10", "12 cm"])("does not parse %j as a number", (text) => {
  expect(parseDecimal(text)).toBeNaN();
});

it("parses every number that it formats", () => {
  fc.assert(
    fc.property(fc.integer(), fc.constantFrom("fr", "en"), (thousandths, language) => {
      expect(parseDecimal(formatDecimal(thousandths / 1000, 3, language))).toBe(thousandths / 1000);
    }),
  );
});
