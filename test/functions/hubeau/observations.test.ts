import { parseObservations } from "@/functions/hubeau/observations";

const TIME = Date.parse("2024-05-01T10:00:00Z");
const QUERY = { stationCodes: ["K437281001"], quantity: null, startTime: 0, endTime: TIME };
const ROW = {
  code_station: "K437281001",
  date_obs: "2024-05-01T10:00:00Z",
  resultat_obs: 5250,
  grandeur_hydro: "Q",
};

it.each([
  ["l/s to m³/s", "Q", "flow"],
  ["mm to m", "H", "height"],
])("converts %s", (_description, quantityCode, quantity) => {
  const { seriesList } = parseObservations([{ ...ROW, grandeur_hydro: quantityCode }], QUERY);

  expect(seriesList).toEqual([
    { stationCode: "K437281001", quantity, points: [{ time: TIME, value: 5.25 }] },
  ]);
});

it("keeps the last of two values with the same time", () => {
  const { seriesList } = parseObservations([ROW, { ...ROW, resultat_obs: 5300 }], QUERY);

  expect(seriesList).toMatchObject([{ points: [{ time: TIME, value: 5.3 }] }]);
});

it.each([
  { code_station: null },
  { code_station: "V271201001" },
  { resultat_obs: null },
  { resultat_obs: "9000" },
  { grandeur_hydro: "T" },
  { date_obs: "hier" },
  { date_obs: "2034-05-01T10:00:00Z" },
])("rejects only the row with %j", (fields) => {
  expect(parseObservations([ROW, { ...ROW, ...fields }], QUERY)).toMatchObject({
    seriesList: [{ points: [{ time: TIME, value: 5.25 }] }],
    rejectedRowCount: 1,
  });
});
