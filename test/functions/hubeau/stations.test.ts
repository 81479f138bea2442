import { parseStations } from "@/functions/hubeau/stations";

const ROW = {
  code_station: "V271201001",
  libelle_station: "L'Ain à Pont-d'Ain",
  code_departement: "01",
  latitude_station: 46.047412,
  longitude_station: 5.336189,
  en_service: true,
};

it.each([
  ["Le Suran à Germagnat [Lasserra]", "Le Suran", "Germagnat · Lasserra"],
  ["La Valserine à Chézery-Forens [Chézery]", "La Valserine", "Chézery-Forens"],
  ["La Seine à Alfortville - Barrage de Port à l'Anglais", "La Seine", "Alfortville"],
  ["[La Gironde] au Verdon-sur-Mer", "La Gironde", "Le Verdon-sur-Mer"],
  ["[Le vallon de Fraissinet [source]] à Ascros", "Le vallon de Fraissinet", "Ascros"],
  ["L'Argens aux Arcs - RN 7", "L'Argens", "Les Arcs"],
  ["la Vie à la Chapelle-Palluau", "La Vie", "La Chapelle-Palluau"],
  ["Le Rhin en Allemagne [Maxau]", "Le Rhin", "Allemagne · Maxau"],
  ["L'Arre [Source Isis - Affluent] à Avèze", "L'Arre", "Avèze · Source Isis - Affluent"],
  ["Le Gave d'Oloron [Le Gave d'Ossau] à Laruns", "Le Gave d'Oloron", "Laruns · Le Gave d'Ossau"],
  ["Le Dourdou [de Camarès] à Camarès", "Le Dourdou de Camarès", "Camarès"],
  ["Le canal de Nantes à Brest à Redon", "Le canal de Nantes à Brest", "Redon"],
  ["La Marne à Noisiel et à Gournay-sur-Marne", "La Marne", "Noisiel"],
  ["L'Odet à Quimper [Moulin au Duc]", "L'Odet", "Quimper · Moulin au Duc"],
  ["à Huisseau-sur-Cosson", "Cours d'eau sans nom", "Huisseau-sur-Cosson"],
])("reads the label %s", (label, river, name) => {
  expect(parseStations([{ ...ROW, libelle_station: label }])).toMatchObject([{ river, name }]);
});

it("takes the river from the watercourse when the label has none", () => {
  const row = { ...ROW, libelle_station: "Pont Royal", libelle_cours_eau: "la Loire" };

  expect(parseStations([row])).toMatchObject([{ river: "La Loire", name: "Pont Royal" }]);
});

it("keeps the suffixes of two stations that would look the same", () => {
  const stations = parseStations([
    { ...ROW, libelle_station: "La Loire à Orléans - Pont Royal" },
    { ...ROW, libelle_station: "La Loire à Orléans - Quai du Roi" },
  ]);

  expect(stations.map(({ name }) => name)).toEqual([
    "Orléans · Pont Royal",
    "Orléans · Quai du Roi",
  ]);
});

it("omits a suffix that repeats the name", () => {
  const stations = parseStations([
    { ...ROW, libelle_station: "La Loire à Orléans - Orléans" },
    { ...ROW, libelle_station: "La Loire à Orléans - Quai du Roi" },
  ]);

  expect(stations[0].name).toBe("Orléans");
});

it.each([
  ["corrects swapped coordinates", [5.3362, 46.0474], { lat: 46.0474, lon: 5.3362 }],
  ["keeps the coordinates of Mayotte", [-12.78, 45.13], { lat: -12.78, lon: 45.13 }],
  ["keeps the coordinates of Guyane", [4.98, -54.43], { lat: 4.98, lon: -54.43 }],
])("%s", (_description, [latitude, longitude], expectedPosition) => {
  const row = { ...ROW, latitude_station: latitude, longitude_station: longitude };

  expect(parseStations([row])).toMatchObject([expectedPosition]);
});

it.each([{ libelle_station: null }, { latitude_station: null }, { code_station: "V2712/1001" }])(
  "skips a row with %j",
  (fields) => {
    expect(parseStations([{ ...ROW, ...fields }, ROW])).toHaveLength(1);
  },
);
