import { millisecondsInMinute } from "date-fns/constants";
import { uniq } from "es-toolkit";

import { readRecordedCsv } from "@/dev/hubeau/recordedFiles";
import { readSnapshot } from "@/functions/snapshots/snapshotStore";
import { recordedDataDirectory } from "@/test/support/recordedData";
import { startTestServer } from "@/test/support/testServer";

jest.setTimeout(5 * millisecondsInMinute);

it("lists exactly the stations that reported in the recorded month", async () => {
  const server = await startTestServer({ recordedDataDirectory });
  const activityRows = readRecordedCsv(recordedDataDirectory, "station_activity.csv");

  await server.runSchedule("syncStations");

  const listedCodes = (await readSnapshot("reportingStations"))?.map(({ code }) => code);
  expect(listedCodes).toEqual(uniq(activityRows.map((row) => row.code_station)).sort());
});
