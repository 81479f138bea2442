import { randomUUID } from "node:crypto";

import { catchInputSchema } from "@/domain/catches/catch";
import { buildCatchInput, CAUGHT_AT } from "@/test/support/catches";

const PHOTO_ID = randomUUID();

it.each([
  ["lengthCm", " 42,5 ", 42.5],
  ["lengthCm", "", null],
  ["weightG", "1 250", 1250],
  ["species", "  Ombre ", "Ombre"],
  ["note", " \n", null],
  ["stationCode", null, null],
])("reads %s %j as %j", (field, value, expected) => {
  const input = catchInputSchema.validateSync({ ...buildCatchInput(), [field]: value });

  expect(input).toHaveProperty(field, expected);
});

it.each([
  ["id", "a/b"],
  ["species", "   "],
  ["species", "x".repeat(61)],
  ["lengthCm", 0],
  ["lengthCm", 401],
  ["lengthCm", "4x"],
  ["weightG", "1,2"],
  ["weightG", 200_001],
  ["note", "x".repeat(501)],
  ["photoIds", Array.from({ length: 5 }, () => randomUUID())],
  ["photoIds", [PHOTO_ID, PHOTO_ID]],
  ["photoIds", undefined],
  ["stationCode", "../stations"],
  ["stationCode", ""],
  ["stationCode", undefined],
  ["lat", 91],
  ["caughtAt", CAUGHT_AT + 6 * 60_000],
])("rejects an invalid %s (case %#)", (field, value) => {
  const input = { ...buildCatchInput(), [field]: value };

  expect(() => catchInputSchema.validateSync(input)).toThrow(field);
});
