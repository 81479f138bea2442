import { readFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";

import { bbox } from "@turf/bbox";
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import type { FeatureCollection, MultiPolygon, Polygon } from "geojson";

import { readRecordedReferentiel } from "@/dev/hubeau/recordedFiles";
import { requireSetting } from "@/domain/settings";
import { resolveDepartmentCodes } from "@/functions/reports/departments";

type IgnDepartments = FeatureCollection<Polygon | MultiPolygon, { code: string }>;

/** Resolves each gauge that lies inside one of IGN's departments. */
function resolveGauges() {
  const dataDirectory = requireSetting("RECORDED_DATA_DIR", process.env.RECORDED_DATA_DIR);
  const gzippedJson = readFileSync(
    path.join(dataDirectory, "reference/departments_ign.geojson.gz"),
  );
  const { features }: IgnDepartments = JSON.parse(gunzipSync(gzippedJson).toString());
  const departments = features.map((feature) => ({ ...feature, bbox: bbox(feature) }));
  const stations = readRecordedReferentiel(dataDirectory);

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
