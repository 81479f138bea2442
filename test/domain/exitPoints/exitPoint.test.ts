import fc from "fast-check";

import { exitPointSchema, sortExitPoints } from "@/domain/exitPoints/exitPoint";

const labelSchema = exitPointSchema.pick(["label"]);

describe("exitPointSchema", () => {
  it.each([
    ["surrounding spaces", "  Vieux pont ", "Vieux pont"],
    ["a pasted line break", "Vieux\n pont", "Vieux pont"],
    ["a decomposed accent", "Gue\u0301", "Gué"],
  ])("normalises a label with %s", (_case, label, expected) => {
    expect(labelSchema.validateSync({ label })).toEqual({ label: expected });
  });

  it.each([
    [0, false],
    [1, true],
    [40, true],
    [41, false],
  ])("validates a label of %i characters as %s", (length, expected) => {
    expect(labelSchema.isValidSync({ label: "é".repeat(length) })).toBe(expected);
  });

  it("rejects a label of only spaces", () => {
    expect(labelSchema.isValidSync({ label: "   " })).toBe(false);
  });

  it("leaves a normalised label unchanged, so that the form and the server agree", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary" }), (label) => {
        const normalized = labelSchema.cast({ label });

        expect(labelSchema.cast(normalized)).toEqual(normalized);
      }),
    );
  });
});

describe("sortExitPoints", () => {
  const northPoint = { id: "north", label: "écluse", lat: 46.01, lon: 5 };
  const eastPoint = { id: "east", label: "Gué", lat: 46, lon: 5.012 };

  it("compares ground distances, not degrees", () => {
    const sorted = sortExitPoints([northPoint, eastPoint], { lat: 46, lon: 5 });

    expect(sorted).toEqual([eastPoint, northPoint]);
  });

  it("compares labels, ignoring case and accents, without an origin", () => {
    expect(sortExitPoints([eastPoint, northPoint], null)).toEqual([northPoint, eastPoint]);
  });
});
