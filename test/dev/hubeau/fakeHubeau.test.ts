import { millisecondsInHour } from "date-fns/constants";
import getPort from "get-port";

import { getFakeHubeauUrl, LOOPBACK_HOST } from "@/dev/backend/config";
import { type FakeHubeau, startFakeHubeau } from "@/dev/hubeau/startFakeHubeau";
import { STATION_CODES } from "@/dev/hubeau/stationCodes";

let hubeau: FakeHubeau;
let baseUrl: string;
let now: number;

beforeEach(async () => {
  const port = await getPort({ host: LOOPBACK_HOST });
  now = Date.parse("2026-06-15T10:00:00Z");
  hubeau = await startFakeHubeau({ port, clock: { getTime: () => now } });
  baseUrl = getFakeHubeauUrl(port);
});

afterEach(() => hubeau.stop());

function requestFlow(parameters: Record<string, string>) {
  const query = { code_entite: STATION_CODES.ain, grandeur_hydro: "Q", ...parameters };
  return fetch(`${baseUrl}observations_tr?${new URLSearchParams(query)}`);
}

async function fetchFlowRows(parameters: Record<string, string>) {
  return (await (await requestFlow(parameters)).json()).data;
}

it("serves a fed reading first, in l/s", async () => {
  hubeau.feedReading(STATION_CODES.ain, "flow", 5.25);

  const rows = await fetchFlowRows({ size: "1", fields: "date_obs,resultat_obs" });

  expect(rows).toEqual([{ date_obs: "2026-06-15T10:00:00Z", resultat_obs: 5250 }]);
});

it("generates no reading after a fed one", async () => {
  hubeau.feedReading(STATION_CODES.ain, "flow", 5);
  now += millisecondsInHour;
  hubeau.feedReading(STATION_CODES.ain, "flow", 6);

  const rows = await fetchFlowRows({ size: "2", fields: "resultat_obs" });

  expect(rows).toEqual([{ resultat_obs: 6000 }, { resultat_obs: 5000 }]);
});

it("continues at `next` where a page ended", async () => {
  const firstPage = await (await requestFlow({ size: "2" })).json();

  const secondPage = await (await fetch(firstPage.next)).json();

  expect([...firstPage.data, ...secondPage.data]).toEqual(await fetchFlowRows({ size: "4" }));
});

it.each([
  ["a partial result", { size: "2" }, 206],
  ["a silent station", { code_entite: STATION_CODES.silent }, 200],
  ["a start more than a month ago", { date_debut_obs: "2026-05-15T09:59:59Z" }, 400],
  ["a page above 20,000 rows", { size: "20001" }, 400],
  ["200 station codes", { code_entite: Array(200).fill(STATION_CODES.ain).join() }, 414],
])("gives the status of %s", async (_description, parameters, expectedStatus) => {
  expect((await requestFlow(parameters)).status).toBe(expectedStatus);
});

it("refuses to feed an unknown station", () => {
  expect(() => hubeau.feedReading("A000000001", "flow", 1)).toThrow("A000000001");
});
