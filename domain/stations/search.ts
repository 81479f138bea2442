import { splitSearchWords } from "@/domain/format/searchText";
import type { Station } from "@/domain/stations/station";

/** In both keys every word has a space on each side, so that `includes` can match word edges. */
type IndexEntry = { station: Station; riverKey: string; searchKey: string };

/** Sorted by river without its article, then by station name. */
export type SearchIndex = IndexEntry[];

const ARTICLES = new Set(["a", "au", "aux", "d", "de", "des", "du", "en", "l", "la", "le", "les"]);
const ABBREVIATIONS = new Map([
  ["st", "saint"],
  ["ste", "sainte"],
]);

/** A label need not contain these: "rivière d'Ain" is the Ain, and "e" can be the start of "en". */
const OPTIONAL_WORDS = new Set(["e", "fleuve", "riviere"]);

/** Keeps the last word if none would remain: on its own, "le" is the start of "Lez". */
function removeWords(words: string[], ignoredWords: Set<string>): string[] {
  const remainingWords = words.filter((word) => !ignoredWords.has(word));
  return remainingWords.length > 0 ? remainingWords : words.slice(-1);
}

/** Returns each elision in `words` as it is typed without its apostrophe: "dain", "leure". */
function listElisions(words: string[]): string[] {
  const elisions = words.join(" ").match(/\b[dl] \w+/g) ?? [];
  return elisions.map((elision) => elision.replace(" ", ""));
}

function expandAbbreviation(term: string): string {
  return ABBREVIATIONS.get(term) ?? term;
}

function buildKey(terms: string[]): string {
  return ` ${terms.map(expandAbbreviation).join(" ")} `;
}

export function buildSearchIndex(stations: Station[]): SearchIndex {
  return stations
    .map((station) => {
      const riverWords = splitSearchWords(station.river);
      const nameWords = splitSearchWords(station.name);
      const riverTerms = removeWords(riverWords, ARTICLES);
      const nameTerms = removeWords(nameWords, ARTICLES);
      const aliases = [station.code.toLowerCase(), ...listElisions([...riverWords, ...nameWords])];
      return {
        station,
        riverKey: buildKey([...riverTerms].sort()),
        // The two spaces between the keys sort "Sèvre" before "Sèvre Niortaise".
        searchKey: buildKey(riverTerms) + buildKey(nameTerms) + buildKey(aliases),
      };
    })
    .sort((first, second) => (first.searchKey < second.searchKey ? -1 : 1));
}

/**
 * Returns the stations in which every word of `query` starts a word of the river, name or code.
 * Order: the exact river, rivers with a whole word of the query, rivers with the start of one,
 * names with a whole word, then the rest. A blank query returns every station.
 */
export function searchStations(index: SearchIndex, query: string): Station[] {
  if (query.trim() === "") return index.map(({ station }) => station);
  const terms = removeWords(splitSearchWords(query), ARTICLES).sort();
  if (terms.length === 0) return [];
  const queryKey = buildKey(terms);
  const words = terms.map((term) => buildKey([term]));
  const prefixes = terms.map((term) => ` ${term}`);

  function getRank({ riverKey, searchKey }: IndexEntry): number {
    const isInRiver = (text: string): boolean => riverKey.includes(text);
    if (riverKey === queryKey) return 0;
    if (words.some(isInRiver)) return prefixes.every(isInRiver) ? 1 : 2;
    if (prefixes.some((prefix) => searchKey.startsWith(prefix))) return 3;
    if (prefixes.some(isInRiver)) return 4;
    return words.every((word) => searchKey.includes(word)) ? 5 : 6;
  }

  // The second alternative is the expanded abbreviation: "st" finds Strasbourg and Saint-Dié.
  const patterns = removeWords(terms, OPTIONAL_WORDS).map(
    (term) => new RegExp(` ${term}| ${expandAbbreviation(term)}`),
  );
  return index
    .filter(({ searchKey }) => patterns.every((pattern) => pattern.test(searchKey)))
    .map((entry) => ({ station: entry.station, rank: getRank(entry) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ station }) => station);
}
