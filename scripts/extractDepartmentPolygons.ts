// Writes the department boundaries that the functions bundle. docs/reports.md gives the commands.
import { readFileSync, writeFileSync } from "node:fs";

import { sortBy, xor } from "es-toolkit";
import type { FeatureCollection, MultiPolygon, Polygon, Position } from "geojson";

import { runScript, SetupError } from "@/dev/backend/script";
import { DEPARTMENT_NAMES } from "@/domain/geo/departments";

const OUTPUT_PATH = "functions/src/reports/departmentPolygons.generated.json";

const OVERSEAS_CODES: Record<string, string> = {
  "FR-GP": "971",
  "FR-MQ": "972",
  "FR-GF": "973",
  "FR-RE": "974",
  "FR-YT": "976",
};

type Provinces = FeatureCollection<Polygon | MultiPolygon, { adm0_a3: string; iso_3166_2: string }>;

function getBounds(points: Position[]): Record<string, number> {
  const longitudes = points.map(([lon = NaN]) => lon);
  const latitudes = points.map(([, lat = NaN]) => lat);
  return {
    west: Math.min(...longitudes),
    south: Math.min(...latitudes),
    east: Math.max(...longitudes),
    north: Math.max(...latitudes),
  };
}

runScript(async () => {
  const [inputPath] = process.argv.slice(2);
  if (!inputPath) {
    throw new SetupError("Usage: npm run departments:build -- <Natural Earth admin1.json>");
  }

  const provinces: Provinces = JSON.parse(readFileSync(inputPath, "utf8"));
  const polygons = provinces.features
    .filter(({ properties }) => properties.adm0_a3 === "FRA")
    .flatMap(({ properties: { iso_3166_2: isoCode }, geometry }) => {
      const code = OVERSEAS_CODES[isoCode] ?? isoCode.replace("FR-", "");
      const parts = geometry.type === "Polygon" ? [geometry.coordinates] : geometry.coordinates;
      return parts.map((coordinates) => ({
        code,
        bounds: getBounds(coordinates.flat()),
        coordinates,
      }));
    });

  const mismatchedCodes = xor(
    polygons.map(({ code }) => code),
    Object.keys(DEPARTMENT_NAMES),
  );
  if (mismatchedCodes.length > 0) {
    throw new Error(
      `${inputPath} has missing or unknown departments: ${mismatchedCodes.join(", ")}`,
    );
  }

  writeFileSync(OUTPUT_PATH, `${JSON.stringify(sortBy(polygons, ["code"]))}\n`);
  console.log(`Wrote ${polygons.length} polygons to ${OUTPUT_PATH}`);
});
