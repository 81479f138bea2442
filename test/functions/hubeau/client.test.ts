import type { RequestListener } from "node:http";

import getPort from "get-port";

import { getFakeHubeauUrl, LOOPBACK_HOST } from "@/dev/backend/config";
import { startHttpServer } from "@/dev/backend/httpServer";
import { createHubeauClient } from "@/functions/hubeau/client";

const QUERY = { stationCodes: ["V271201001"], quantity: null, startTime: 0, endTime: 2e12 };
const ROW = { code_station: "V271201001", date_obs: "2026-06-15T10:00:00Z", resultat_obs: 1 };

let stopServer: () => Promise<void>;

afterEach(() => stopServer());

async function fetchObservationsFrom(listener: RequestListener, timeoutMs = 10_000) {
  const port = await getPort({ host: LOOPBACK_HOST });
  stopServer = await startHttpServer(listener, port, LOOPBACK_HOST);
  const client = createHubeauClient(getFakeHubeauUrl(port));
  return client.fetchAllObservations(QUERY, AbortSignal.timeout(timeoutMs));
}

it("follows `next` to an empty last page", async () => {
  const pages = [[{ ...ROW, grandeur_hydro: "Q" }], [{ ...ROW, grandeur_hydro: "H" }], []];

  const seriesList = await fetchObservationsFrom((request, response) => {
    const url = new URL(request.url ?? "", `http://${request.headers.host}`);
    const index = Number(url.searchParams.get("cursor"));
    const next = index < 2 ? new URL(`?cursor=${index + 1}`, url) : null;
    response.writeHead(next ? 206 : 200).end(JSON.stringify({ data: pages[index], next }));
  });

  expect(seriesList.map(({ quantity }) => quantity)).toEqual(["flow", "height"]);
});

it("succeeds when a retry does", async () => {
  const statuses = [503, 200];

  const seriesList = await fetchObservationsFrom((_request, response) => {
    const body = { data: [{ ...ROW, grandeur_hydro: "Q" }, null], next: null };
    response.writeHead(statuses.shift() ?? 500).end(JSON.stringify(body));
  });

  expect(seriesList).toHaveLength(1);
});

it("stops following `next` after 10 pages", async () => {
  const result = fetchObservationsFrom((request, response) => {
    response.end(JSON.stringify({ data: [], next: `http://${request.headers.host}/?cursor=1` }));
  });

  await expect(result).rejects.toThrow("exceeds 10 pages");
});

it("rejects a JSON body without `data`", async () => {
  const result = fetchObservationsFrom((_request, response) => response.end("{}"));

  await expect(result).rejects.toMatchObject({ reason: "service-unavailable" });
});

it("abandons a body that stalls after the headers", async () => {
  const result = fetchObservationsFrom((_request, response) => response.write('{"data":['), 300);

  await expect(result).rejects.toMatchObject({ reason: "service-unavailable" });
});
