import { deburr, sortBy } from "es-toolkit";

import { type Language, LANGUAGES } from "@/domain/language";

type Species = Record<Language, string>;

/** Fish of French rivers. Suggestions follow this order, so the usual targets come first. */
const SPECIES: Species[] = [
  { fr: "Truite fario", en: "Brown trout" },
  { fr: "Brochet", en: "Pike" },
  { fr: "Perche", en: "Perch" },
  { fr: "Sandre", en: "Zander" },
  { fr: "Carpe commune", en: "Common carp" },
  { fr: "Ombre commun", en: "Grayling" },
  { fr: "Truite arc-en-ciel", en: "Rainbow trout" },
  { fr: "Silure", en: "Wels catfish" },
  { fr: "Black-bass", en: "Largemouth bass" },
  { fr: "Chevesne", en: "Chub" },
  { fr: "Barbeau", en: "Barbel" },
  { fr: "Gardon", en: "Roach" },
  { fr: "Brème", en: "Bream" },
  { fr: "Tanche", en: "Tench" },
  { fr: "Carpe miroir", en: "Mirror carp" },
  { fr: "Ablette", en: "Bleak" },
  { fr: "Alose", en: "Shad" },
  { fr: "Amour blanc", en: "Grass carp" },
  { fr: "Anguille", en: "Eel" },
  { fr: "Aspe", en: "Asp" },
  { fr: "Bar", en: "Sea bass" },
  { fr: "Carassin", en: "Crucian carp" },
  { fr: "Corégone", en: "Whitefish" },
  { fr: "Flet", en: "Flounder" },
  { fr: "Goujon", en: "Gudgeon" },
  { fr: "Grémille", en: "Ruffe" },
  { fr: "Hotu", en: "Nase" },
  { fr: "Ide mélanote", en: "Ide" },
  { fr: "Mulet", en: "Grey mullet" },
  { fr: "Omble chevalier", en: "Arctic char" },
  { fr: "Omble de fontaine", en: "Brook trout" },
  { fr: "Perche soleil", en: "Pumpkinseed" },
  { fr: "Poisson-chat", en: "Black bullhead" },
  { fr: "Rotengle", en: "Rudd" },
  { fr: "Saumon atlantique", en: "Atlantic salmon" },
  { fr: "Truite de mer", en: "Sea trout" },
  { fr: "Vairon", en: "Minnow" },
  { fr: "Vandoise", en: "Dace" },
];

const MAX_SUGGESTION_COUNT = 6;

function normalizeName(name: string): string {
  return deburr(name)
    .toLowerCase()
    .replace(/[\s-]+/g, " ")
    .trim();
}

const SPECIES_BY_NAME = new Map(
  SPECIES.flatMap((species) =>
    LANGUAGES.map((language) => [normalizeName(species[language]), species] as const),
  ),
);

/** Returns the name in `language` of a known species, or else `text` as the user typed it. */
export function getSpeciesName(text: string, language: Language): string {
  return SPECIES_BY_NAME.get(normalizeName(text))?.[language] ?? text;
}

/** Returns one key for all spellings of a species: "Pike", "brochet" and " BROCHET". */
export function getSpeciesKey(text: string): string {
  return normalizeName(getSpeciesName(text, "fr"));
}

/** Returns the names in `language` of species with a word, in any language, that `query` starts. */
export function suggestSpecies(query: string, language: Language): string[] {
  const wordPrefix = ` ${normalizeName(query)}`;

  function isMatch(name: string): boolean {
    return ` ${normalizeName(name)}`.includes(wordPrefix);
  }

  const matches = SPECIES.filter((species) => Object.values(species).some(isMatch));
  return sortBy(matches, [(species) => (isMatch(species[language]) ? 0 : 1)])
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((species) => species[language]);
}
