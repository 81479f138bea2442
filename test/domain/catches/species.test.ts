import { getSpeciesName, suggestSpecies } from "@/domain/catches/species";

it.each([
  ["BREME", "fr", "Brème"],
  ["arc en", "fr", "Truite arc-en-ciel"],
  [" fario ", "fr", "Truite fario"],
  ["pike", "fr", "Brochet"],
  ["bro", "fr", "Brochet"],
  ["bro", "en", "Brown trout"],
] as const)("suggests for %j in %s first %s", (query, language, expected) => {
  expect(suggestSpecies(query, language)[0]).toBe(expected);
});

it("suggests six species before anything is typed", () => {
  expect(suggestSpecies("", "en")).toHaveLength(6);
});

it("translates a known species", () => {
  expect(getSpeciesName("truite  FARIO", "en")).toBe("Brown trout");
});

it("keeps free text as typed", () => {
  expect(getSpeciesName("Aïmara", "en")).toBe("Aïmara");
});
