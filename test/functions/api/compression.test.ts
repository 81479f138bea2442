import { range } from "es-toolkit";

import { type FunctionServer, startFunctionServer } from "@/dev/backend/functionServer";
import { STATION_CODES } from "@/dev/hubeau/stationCodes";
import { buildPoint } from "@/test/support/feed";
import { storeSeries, storeStations } from "@/test/support/stations";
import { startTestServer } from "@/test/support/testServer";

const stationCode = STATION_CODES.ain;

let functionServer: FunctionServer;

beforeEach(async () => {
  functionServer = await startFunctionServer((await startTestServer()).services);
});

afterEach(() => functionServer.stop());

it("compresses a large response of a callable", async () => {
  const flow = range(-100, 0).map((minute) => buildPoint(minute, 5));
  await storeStations([{ code: stationCode }]);
  await storeSeries(stationCode, "flow", flow);

  const response = await fetch(`${functionServer.baseUrl}/getStationHistory`, {
    method: "POST",
    headers: { "Accept-Encoding": "gzip", "Content-Type": "application/json" },
    body: JSON.stringify({ data: { stationCode, range: "24h" } }),
  });

  expect(response.headers.get("Content-Encoding")).toBe("gzip");
  expect(await response.json()).toEqual({ result: { flow, height: [] } });
});
