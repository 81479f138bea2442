import { upperFirst, without } from "es-toolkit";

export type StationLabel = {
  /** Empty if the label names no river. */
  river: string;
  /** The town, then the locality if there is one. */
  nameParts: string[];
  /** The river's branch, the operator or the instrument: what tells apart two gauges of a town. */
  qualifiers: string[];
};

const OUTSIDE_BRACKETS = String.raw`(?![^[]*\])`;
const SUFFIX_SEPARATOR = new RegExp(` - ${OUTSIDE_BRACKETS}`);

/** Greedy, because a river's name can contain a preposition: "Le canal de Nantes à Brest". */
const RIVER_AND_LOCATION = new RegExp(`^(?:(.*) )?(à|au|aux|en) ${OUTSIDE_BRACKETS}(.+)$`);
const ADDITIONAL_TOWNS = / et (?:à|au|aux) [^[\]]+/g;

/** A nested pair always ends its parent: "[Le canal de Corbère [sortie du barrage]]". */
const BRACKETED_TEXT = /\[([^[\]]*)[^\]]*\]+/g;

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

function listAnnotations(text: string): string[] {
  return (text.match(BRACKETED_TEXT) ?? []).map(removeAnnotations);
}

/** Parses "<river> à <town> [locality] - <suffix>". Returns null for a label of another form. */
export function parseStationLabel(label: string): StationLabel | null {
  const [head = "", ...suffixes] = collapseSpaces(label).split(SUFFIX_SEPARATOR);
  const match = RIVER_AND_LOCATION.exec(head.replace(ADDITIONAL_TOWNS, " "));
  if (!match) return null;

  const [, riverText = "", preposition = "", location = ""] = match;
  const town = (CONTRACTED_ARTICLES[preposition] ?? "") + removeAnnotations(location);
  const localities = listAnnotations(location).filter((locality) => !town.includes(locality));
  const river = removeAnnotations(riverText);
  const suffix = upperFirst(suffixes.join(", ").replace(BRACKETED_TEXT, "($1)"));
  return {
    river,
    nameParts: [town, ...localities],
    qualifiers: without([...listAnnotations(riverText), suffix], river, ""),
  };
}
