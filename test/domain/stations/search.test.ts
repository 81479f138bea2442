import fc from "fast-check";

import { buildSearchIndex, searchStations } from "@/domain/stations/search";

function buildStation([code, river, name]) {
  return { code, river, name, departmentCode: "01", lat: 0, lon: 0, active: true };
}

const STATIONS = [
  ["A000000001", "Le Rhin", "Strasbourg"],
  ["A000000002", "La Meurthe", "Saint-Dié-des-Vosges"],
  ["F000000001", "L'Œuf", "Bondaroy"],
  ["K000000001", "La Sologne", "Ainay-le-Château"],
  ["U000000001", "La Saône", "Trévoux"],
  ["V000000001", "Le Suran", "Pont-d'Ain"],
  ["V000000002", "L'Ainan", "Saint-Bueil"],
  ["V271201001", "L'Ain", "Pont-d'Ain"],
  ["Y000000001", "Le Lez", "Montpellier"],
  ["H000000001", "Le Grand Morin", "Pommeuse"],
  ["Q000000001", "Le Gave d'Oloron", "Oloron-Sainte-Marie · Pont SNCF"],
  ["Q000000002", "Le Gave de Pau", "Orthez"],
  ["Y000000002", "L'Arc", "Aix-en-Provence"],
  ["A000000003", "La Mortagne", "Gerbéviller"],
].map(buildStation);

const index = buildSearchIndex(STATIONS);

function searchRivers(query) {
  return searchStations(index, query).map(({ river }) => river);
}

it.each([
  ["accents", "saone", "La Saône"],
  ["decomposed accents", "Sao\u0302ne", "La Saône"],
  ["case and spaces", "  SAÔNE ", "La Saône"],
  ["hyphens", "saint die des vosges", "La Meurthe"],
  ["a typographic apostrophe", "l’œuf", "L'Œuf"],
  ["a missing apostrophe", "gave doloron", "Le Gave d'Oloron"],
  ["the word rivière", "rivière Saône", "La Saône"],
  ["a half-typed article", "aix e", "L'Arc"],
  ["the gender of st", "st marie", "Le Gave d'Oloron"],
  ["a ligature", "oeuf", "L'Œuf"],
  ["a wrong article", "le saone", "La Saône"],
  ["word order", "morin grand", "Le Grand Morin"],
  ["an abbreviation", "st die", "La Meurthe"],
  ["the case of a code", "v2712", "L'Ain"],
])("ignores %s", (_difference, query, expectedRiver) => {
  expect(searchRivers(query)).toEqual([expectedRiver]);
});

it("ranks the exact river, then longer rivers, then towns", () => {
  expect(searchRivers("ain")).toEqual(["L'Ain", "L'Ainan", "Le Suran", "La Sologne"]);
});

it("ranks first the river that matches every word", () => {
  expect(searchRivers("gave de p")).toEqual(["Le Gave de Pau", "Le Gave d'Oloron"]);
});

it("ranks first the river that starts with a half-typed word", () => {
  expect(searchRivers("mor")).toEqual(["La Mortagne", "Le Grand Morin"]);
});

it("reads st both as saint and as the start of a word", () => {
  expect(searchRivers("st")).toEqual(["L'Ainan", "La Meurthe", "Le Gave d'Oloron", "Le Rhin"]);
});

it("reads a lone article as the start of a word", () => {
  expect(searchRivers("le")).toEqual(["Le Lez"]);
});

it("finds nothing for a query without letters or digits", () => {
  expect(searchRivers("(*")).toEqual([]);
});

it("lists every station for a blank query", () => {
  expect(searchRivers(" ")).toHaveLength(STATIONS.length);
});

it("keeps the stations of one river together", () => {
  const stations = [
    ["La Sèvre", "Vertou"],
    ["La Sèvre Niortaise", "Niort"],
    ["La Sèvre", "Clisson"],
  ].map(([river, name]) => ({ ...STATIONS[0], river, name }));

  const result = searchStations(buildSearchIndex(stations), "");

  expect(result.map(({ name }) => name)).toEqual(["Clisson", "Vertou", "Niort"]);
});

it("finds a station from the words of its label in any order", () => {
  const stationWithWords = fc.constantFrom(...STATIONS).chain((station) => {
    const words = `${station.river} ${station.name}`.split(/[ '-]/);
    return fc.tuple(fc.constant(station), fc.shuffledSubarray(words, { minLength: words.length }));
  });

  fc.assert(
    fc.property(stationWithWords, ([station, words]) => {
      expect(searchStations(index, words.join(" "))).toContain(station);
    }),
  );
});
