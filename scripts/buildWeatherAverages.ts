import { writeFile } from "node:fs/promises";

import { mean } from "es-toolkit";

import { runScript, SetupError } from "@/dev/backend/script";
import type { WeatherStationAverages } from "@/functions/weather/averages";
import { computeAbsoluteErrors, computeBucketMeans } from "@/scripts/weather/bucketMeans";
import { readSynop } from "@/scripts/weather/readSynop";

const OUTPUT_PATH = "functions/src/weather/averages.generated.json";

runScript(async () => {
  const [synopDirectory] = process.argv.slice(2);
  if (!synopDirectory) throw new SetupError("Usage: npm run weather:build -- <synop directory>");

  const stations = readSynop(synopDirectory);
  const averages: WeatherStationAverages[] = stations.map((station) => ({
    ...station,
    tempC: computeBucketMeans(station.tempC),
    pressureHpa: computeBucketMeans(station.pressureHpa),
  }));
  await writeFile(OUTPUT_PATH, `${JSON.stringify(averages)}\n`);

  console.log(`Wrote ${averages.length} weather stations to ${OUTPUT_PATH}`);
  for (const field of ["tempC", "pressureHpa"] as const) {
    const errors = stations.flatMap((station) => computeAbsoluteErrors(station[field]));
    console.log(`Mean absolute error of ${field}: ${mean(errors).toFixed(1)}`);
  }
});
