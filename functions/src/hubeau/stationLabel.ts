import { uniq, upperFirst } from "es-toolkit";

export type StationLabel = {
  /** Empty if the label names no river. */
  river: string;
  /** The town, its localities, then the branch, spring or local name of the river. */
  nameParts: string[];
  /** The operator or the instrument, which distinguishes two gauges of a town. May be empty. */
  suffix: string;
};

const OUTSIDE_BRACKETS = String.raw`(?![^[]*\])`;
const SUFFIX_SEPARATOR = new RegExp(` - ${OUTSIDE_BRACKETS}`);

/** Greedy, because a river's name can contain a preposition: "Le canal de Nantes à Brest". */
const RIVER_AND_LOCATION = new RegExp(`^(?:(.*) )?(à|au|aux|en) ${OUTSIDE_BRACKETS}(.+)$`);
const ADDITIONAL_TOWNS = / et (?:à|au|aux) [^[\]]+/g;

/** A nested pair always ends its parent: "[Le canal de Corbère [sortie du barrage]]". */
const BRACKETED_TEXT = /\[([^[\]]*)[^\]]*\]+/g;

/** "L'Ance [du Sud]" is the name of one river. */
const RIVER_NAME_COMPLEMENT = /\[((?:de |du |d')[^[\]]*)\]/;

/** "au Mans" stands for "à Le Mans". */
const CONTRACTED_ARTICLES: Record<string, string> = { au: "Le ", aux: "Les " };

function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

/** Removes the bracketed parts of `text`, or only the brackets if nothing else would remain. */
function removeAnnotations(text: string): string {
  const mainText = collapseSpaces(text.replace(BRACKETED_TEXT, ""));
  return upperFirst(mainText || collapseSpaces(text.replace(BRACKETED_TEXT, "$1")));
}

/** Returns the bracketed parts of `text`, except those that repeat its main part. */
function listAnnotations(text: string): string[] {
  const mainText = removeAnnotations(text);
  return (text.match(BRACKETED_TEXT) ?? [])
    .map(removeAnnotations)
    .filter((annotation) => !mainText.includes(annotation));
}

/** Parses "<river> [branch] à <town> [locality] - <suffix>". Returns null for any other form. */
export function parseStationLabel(label: string): StationLabel | null {
  const [head = "", ...suffixes] = collapseSpaces(label).split(SUFFIX_SEPARATOR);
  const match = RIVER_AND_LOCATION.exec(head.replace(ADDITIONAL_TOWNS, " "));
  if (!match) return null;

  const [, riverText = "", preposition = "", location = ""] = match;
  const town = (CONTRACTED_ARTICLES[preposition] ?? "") + removeAnnotations(location);
  const annotatedRiver = riverText.replace(RIVER_NAME_COMPLEMENT, "$1");
  return {
    river: removeAnnotations(annotatedRiver),
    nameParts: uniq([town, ...listAnnotations(location), ...listAnnotations(annotatedRiver)]),
    suffix: upperFirst(suffixes.join(", ").replace(BRACKETED_TEXT, "($1)")),
  };
}
