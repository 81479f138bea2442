import fc from "fast-check";

import { exitPointSchema, findNearestExitPoint } from "@/domain/exitPoints/exitPoint";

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

describe("findNearestExitPoint", () => {
  const origin = { lat: 46, lon: 5 };

  it("compares ground distances, not degrees", () => {
    const northPoint = { lat: 46.01, lon: 5 };
    const eastPoint = { lat: 46, lon: 5.012 };

    expect(findNearestExitPoint([northPoint, eastPoint], origin)).toBe(eastPoint);
  });

  it("returns null without exit points", () => {
    expect(findNearestExitPoint([], origin)).toBeNull();
  });
});
