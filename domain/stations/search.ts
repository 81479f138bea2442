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

function extractTerms(text: string): string[] {
  const words = splitSearchWords(text);
  const significantWords = words.filter((word) => !ARTICLES.has(word));
  // On its own, "le" is the start of "Lez" rather than an article.
  return significantWords.length > 0 ? significantWords : words.slice(-1);
}

function buildKey(terms: string[]): string {
  return ` ${terms.map((term) => ABBREVIATIONS.get(term) ?? term).join(" ")} `;
}

export function buildSearchIndex(stations: Station[]): SearchIndex {
  return stations
    .map((station) => {
      const riverTerms = extractTerms(station.river);
      const otherTerms = [...extractTerms(station.name), station.code.toLowerCase()];
      return {
        station,
        riverKey: buildKey([...riverTerms].sort()),
        // The two spaces after the river sort "Sèvre" before "Sèvre Niortaise".
        searchKey: buildKey(riverTerms) + buildKey(otherTerms),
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
  const terms = extractTerms(query).sort();
  if (terms.length === 0) return [];
  const queryKey = buildKey(terms);
  const words = terms.map((term) => buildKey([term]));
  const prefixes = terms.map((term) => ` ${term}`);

  function getRank({ riverKey, searchKey }: IndexEntry): number {
    if (riverKey === queryKey) return 0;
    if (words.some((word) => riverKey.includes(word))) return 1;
    if (prefixes.some((prefix) => riverKey.includes(prefix))) return 2;
    return words.every((word) => searchKey.includes(word)) ? 3 : 4;
  }

  // The second alternative is the expanded abbreviation: "st" finds Strasbourg and Saint-Dié.
  const patterns = terms.map((term) => new RegExp(` ${term}|${buildKey([term])}`));
  return index
    .filter(({ searchKey }) => patterns.every((pattern) => pattern.test(searchKey)))
    .map((entry) => ({ station: entry.station, rank: getRank(entry) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ station }) => station);
}
