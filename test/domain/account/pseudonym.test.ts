import { generatePseudonym, pseudonymSchema } from "@/domain/account/pseudonym";

it.each([
  ["Léo", "Léo"],
  ["Le\u0301o", "Léo"],
  ["  Jean \n d’Ain ", "Jean d’Ain"],
  ["a".repeat(20), "a".repeat(20)],
])("reads %j as %j", (pseudonym, expected) => {
  expect(pseudonymSchema.validateSync({ pseudonym })).toEqual({ pseudonym: expected });
});

it.each([
  ["2 characters between spaces", " Jo "],
  ["21 characters", "a".repeat(21)],
  ["zero-width spaces", "\u200b\u200b\u200b"],
  ["a right-to-left override", "Jean\u202e"],
])("rejects %s", (_description, pseudonym) => {
  expect(pseudonymSchema.isValidSync({ pseudonym })).toBe(false);
});

it("generates a valid pseudonym", () => {
  expect(pseudonymSchema.isValidSync({ pseudonym: generatePseudonym() })).toBe(true);
});
