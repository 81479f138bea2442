import type { TestUser } from "@/dev/seed/users";
import { storeStations } from "@/test/support/stations";
import { START_TIME, startTestServer, type TestServer } from "@/test/support/testServer";

const STATION = { code: "V271201001", lat: 46, lon: 5 };
const INPUT = { stationCode: STATION.code };

let server: TestServer;
let user: TestUser;

beforeEach(async () => {
  server = await startTestServer();
  user = await server.createUser("premium");
  await storeStations([STATION]);
});

it("returns the weather at the station's position and the current time", async () => {
  const weather = await user.call("getStationWeather", INPUT);

  expect(weather).toMatchObject({ lat: 46, lon: 5, time: START_TIME, tempC: 17 });
});

it("returns null when the weather source fails", async () => {
  jest.spyOn(server.services.weatherSource, "getWeather").mockRejectedValue(new Error("Down"));

  expect(await user.call("getStationWeather", INPUT)).toBeNull();
});

it("refuses an unknown station", async () => {
  const result = user.call("getStationWeather", { stationCode: "Z000000000" });

  await expect(result).rejects.toMatchObject({ reason: "not-found" });
});
