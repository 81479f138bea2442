import { startFunctionServer } from "@/dev/backend/functionServer";
import { STATION_CODES } from "@/dev/hubeau/stationCodes";
import type { SeriesPoint } from "@/domain/readings/reading";
import { publishReadings } from "@/functions/readings/publishReadings";
import { buildPoint } from "@/test/support/feed";
import { storeStations } from "@/test/support/stations";
import { startTestServer } from "@/test/support/testServer";

const { ain, silent } = STATION_CODES;

let baseUrl: string;
let stopHttpServer: () => Promise<void>;

beforeEach(async () => {
  const { services } = await startTestServer();
  ({ baseUrl, stop: stopHttpServer } = await startFunctionServer(services));
});

afterEach(() => stopHttpServer());

async function publishFlow(point: SeriesPoint) {
  const stations = await storeStations([{ code: ain }, { code: silent }]);
  await publishReadings(stations, [{ stationCode: ain, quantity: "flow", points: [point] }]);
}

function revalidateResponse(response: Response) {
  const headers = { "If-None-Match": response.headers.get("ETag") ?? "" };
  return fetch(response.url, { headers, cache: "no-cache" });
}

it("answers 503 before the first poll", async () => {
  expect((await fetch(`${baseUrl}/getStations`)).status).toBe(503);
});

describe("after a poll", () => {
  beforeEach(() => publishFlow(buildPoint(0, 5)));

  it("lists the stations that have reported", async () => {
    const response = await fetch(`${baseUrl}/getStations`);

    expect(await response.json()).toEqual([expect.objectContaining({ code: ain })]);
  });

  it("keeps the newer reading when a slower poll publishes an older one", async () => {
    await publishFlow(buildPoint(-10, 4));

    const response = await fetch(`${baseUrl}/getLatestReadings`);

    expect(await response.json()).toEqual({
      [ain]: { flow: { ...buildPoint(0, 5), hourChange: null } },
    });
  });

  it("sends a compressed, cacheable response to any origin", async () => {
    const response = await fetch(`${baseUrl}/getLatestReadings`);

    expect(Object.fromEntries(response.headers)).toMatchObject({
      "access-control-allow-origin": "*",
      "cache-control": "public, max-age=0",
      "content-encoding": "gzip",
    });
  });

  it("does not compress for a client without gzip", async () => {
    const headers = { "Accept-Encoding": "identity" };

    const response = await fetch(`${baseUrl}/getStations`, { headers });

    expect(response.headers.has("Content-Encoding")).toBe(false);
    expect(await response.json()).toHaveLength(1);
  });

  it("answers 304 if a poll left the content unchanged", async () => {
    const response = await fetch(`${baseUrl}/getStations`);
    await publishFlow(buildPoint(10, 6));

    expect((await revalidateResponse(response)).status).toBe(304);
  });

  it("answers 200 if a poll changed the content", async () => {
    const response = await fetch(`${baseUrl}/getLatestReadings`);
    await publishFlow(buildPoint(10, 6));

    expect((await revalidateResponse(response)).status).toBe(200);
  });

  it("refuses a POST", async () => {
    expect((await fetch(`${baseUrl}/getStations`, { method: "POST" })).status).toBe(405);
  });
});
