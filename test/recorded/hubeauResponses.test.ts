import { readFileSync } from "node:fs";
import path from "node:path";

import { countBy } from "es-toolkit";

import { readRecordedReferentiel } from "@/dev/hubeau/recordedFiles";
import { formatStationLabel } from "@/domain/stations/station";
import { parseObservations } from "@/functions/hubeau/observations";
import { parseStations } from "@/functions/hubeau/stations";
import { resolveDepartmentCodes } from "@/functions/reports/departments";
import { recordedDataDirectory } from "@/test/support/recordedData";

function parseRecordedResponse(name: string, stationCode: string) {
  const filePath = path.join(recordedDataDirectory, "hubeau/responses", `${name}.json`);
  const query = { stationCodes: [stationCode], quantity: null, startTime: 0, endTime: Infinity };
  return parseObservations(JSON.parse(readFileSync(filePath, "utf8")).data, query).seriesList;
}

it.each([
  ["206_flow", "Y251002001", "flow", [0.964, 0.966]],
  ["206_negative_height", "Y251002001", "height", [-0.329, -0.345]],
  ["206_null_station_code", "K447001001", "flow", [47.8]],
])("reads the response %s in SI units, oldest first", (name, stationCode, quantity, values) => {
  expect(parseRecordedResponse(name, stationCode)).toMatchObject([
    { stationCode, quantity, points: values.map((value) => ({ value })) },
  ]);
});

describe("the national referentiel", () => {
  const rows = readRecordedReferentiel(recordedDataDirectory);
  const stations = parseStations(rows);

  it("gives one station per row", () => {
    expect(stations).toHaveLength(rows.length);
  });

  it("gives every station in service a river and a name without brackets", () => {
    const malformedLabels = stations
      .filter(({ active }) => active)
      .map(formatStationLabel)
      .filter((label) => !/^[^[\]]+ · [^[\]]+$/.test(label));

    expect(malformedLabels).toEqual([]);
  });

  it("gives over 99% of the stations in service a distinct label", () => {
    const activeStations = stations.filter(({ active }) => active);

    const labelCount = Object.keys(countBy(activeStations, formatStationLabel)).length;

    expect(labelCount / activeStations.length).toBeGreaterThan(0.99);
  });

  it("puts the 54 stations with swapped coordinates back in their departments", () => {
    const correctedStations = parseStations(
      rows.filter((row) => row.code_projection === 31),
    ).filter((station) => resolveDepartmentCodes(station).includes(station.departmentCode ?? ""));

    expect(correctedStations).toHaveLength(54);
  });
});
