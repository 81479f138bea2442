import { readFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";

import { bbox } from "@turf/bbox";
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import type { FeatureCollection, MultiPolygon, Polygon } from "geojson";

import { requireSetting } from "@/domain/settings";
import { resolveDepartmentCodes } from "@/functions/reports/departments";

type IgnDepartments = FeatureCollection<Polygon | MultiPolygon, { code: string }>;
type Referentiel = { data: { latitude_station: number; longitude_station: number }[] };

function readRecordedJson<Content>(relativePath: string): Content {
  const directory = requireSetting("RECORDED_DATA_DIR", process.env.RECORDED_DATA_DIR);
  return JSON.parse(gunzipSync(readFileSync(path.join(directory, relativePath))).toString());
}

/** Resolves each gauge that lies inside one of IGN's departments. */
function resolveGauges() {
  const { features } = readRecordedJson<IgnDepartments>("reference/departments_ign.geojson.gz");
  const departments = features.map((feature) => ({ ...feature, bbox: bbox(feature) }));
  const { data: stations } = readRecordedJson<Referentiel>("hubeau/stations.json.gz");

  return stations.flatMap(({ latitude_station: lat, longitude_station: lon }) => {
    const department = departments.find((feature) => booleanPointInPolygon([lon, lat], feature));
    if (!department) return [];
    return [
      {
        lat,
        lon,
        expectedCode: department.properties.code,
        codes: resolveDepartmentCodes({ lat, lon }),
      },
    ];
  });
}

const gauges = resolveGauges();

it("checks every gauge inside IGN's boundaries", () => {
  expect(gauges.length).toBe(6369);
});

it("includes IGN's department for every gauge", () => {
  expect(gauges.filter(({ codes, expectedCode }) => !codes.includes(expectedCode))).toEqual([]);
});

it("lists IGN's department first for more than 96% of the gauges", () => {
  const matches = gauges.filter(({ codes, expectedCode }) => codes[0] === expectedCode);

  expect(matches.length / gauges.length).toBeGreaterThan(0.96);
});
