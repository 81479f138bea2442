import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import type { TestUser } from "@/dev/seed/users";
import { buildCatchInput, CATCH_STATION_CODE, CAUGHT_AT } from "@/test/support/catches";
import { storeSeries, storeStations } from "@/test/support/stations";
import { startTestServer, type TestServer } from "@/test/support/testServer";

const INPUT = buildCatchInput();
const OTHER_STATION_CODE = "V292401001";

let server: TestServer;
let user: TestUser;

beforeEach(async () => {
  server = await startTestServer();
  user = await server.createUser("premium");
  await storeStations([
    { code: CATCH_STATION_CODE },
    { code: OTHER_STATION_CODE, river: "L'Albarine" },
  ]);
});

function storeFlow(offsetMinutes: number, value: number, stationCode = CATCH_STATION_CODE) {
  return storeSeries(stationCode, "flow", [
    { time: CAUGHT_AT + offsetMinutes * millisecondsInMinute, value },
  ]);
}

describe("on save", () => {
  it("attaches the readings at the time of the catch, not of the upload", async () => {
    await storeFlow(-10, 13.7);
    await storeFlow(180, 41.8);
    await storeSeries(CATCH_STATION_CODE, "height", [{ time: CAUGHT_AT, value: 0.92 }]);

    const { conditions } = await user.call("saveCatch", INPUT);

    expect(conditions).toMatchObject({ flowM3s: 13.7, heightM: 0.92 });
  });

  it("requests the weather at the time and position of the catch", async () => {
    const getWeather = jest.spyOn(server.services.weatherSource, "getWeather");

    await user.call("saveCatch", INPUT);

    expect(getWeather).toHaveBeenCalledWith({ lat: INPUT.lat, lon: INPUT.lon }, CAUGHT_AT);
  });

  it("leaves the weather empty when its source fails", async () => {
    jest.spyOn(server.services.weatherSource, "getWeather").mockRejectedValue(new Error("Down"));

    const { conditions } = await user.call("saveCatch", INPUT);

    expect(conditions).toMatchObject({ airTempC: null, pressureHpa: null });
  });

  it("leaves the flow empty without a reading within 1 h", async () => {
    await storeFlow(61, 13.7);

    const { conditions } = await user.call("saveCatch", INPUT);

    expect(conditions.flowM3s).toBeNull();
  });

  it("ignores conditions that the client sends", async () => {
    const input = { ...INPUT, conditions: { flowM3s: 999, airTempC: 99 } };

    const { conditions } = await user.call("saveCatch", input);

    expect(conditions).toMatchObject({ flowM3s: null, airTempC: 17 });
  });

  it("refuses an unknown station", async () => {
    const result = user.call("saveCatch", { ...INPUT, stationCode: "Z999999999" });

    await expect(result).rejects.toMatchObject({ reason: "not-found" });
  });
});

describe("on edit", () => {
  beforeEach(async () => {
    await storeFlow(0, 13.7);
    await user.call("saveCatch", INPUT);
  });

  it("recomputes the conditions for a new time", async () => {
    await storeFlow(-120, 20);

    const edited = await user.call("saveCatch", {
      ...INPUT,
      caughtAt: CAUGHT_AT - 2 * millisecondsInHour,
    });

    expect(edited.conditions.flowM3s).toBe(20);
  });

  it("recomputes the conditions for a new station", async () => {
    await storeFlow(0, 0.507, OTHER_STATION_CODE);

    const edited = await user.call("saveCatch", { ...INPUT, stationCode: OTHER_STATION_CODE });

    expect(edited.conditions).toMatchObject({ riverName: "L'Albarine", flowM3s: 0.507 });
  });

  it("keeps the conditions for a new note once the history has expired", async () => {
    server.advanceClock(60 * millisecondsInDay);

    const edited = await user.call("saveCatch", { ...INPUT, note: "Released" });

    expect(edited).toMatchObject({ note: "Released", conditions: { flowM3s: 13.7 } });
  });
});

describe("attachLateReadings", () => {
  async function runLookupAfter(durationMs: number) {
    server.advanceClock(durationMs);
    await server.runSchedule("attachLateReadings");
    const { changes } = await user.call("listCatchChanges", { afterRevision: 1 });
    return changes.map(({ record }) => record?.conditions);
  }

  it("attaches a reading that is published after the save", async () => {
    await user.call("saveCatch", INPUT);
    await storeFlow(5, 13.7);

    const changedConditions = await runLookupAfter(10 * millisecondsInMinute);

    expect(changedConditions).toMatchObject([{ flowM3s: 13.7, isAwaitingReading: false }]);
  });

  it("replaces a reading with a nearer one", async () => {
    await storeFlow(-50, 12);
    await user.call("saveCatch", INPUT);
    await storeFlow(5, 13.7);

    expect(await runLookupAfter(10 * millisecondsInMinute)).toMatchObject([{ flowM3s: 13.7 }]);
  });

  it("attaches a reading after an outage of days", async () => {
    await user.call("saveCatch", INPUT);
    await runLookupAfter(3 * millisecondsInDay);
    await storeFlow(5, 13.7);

    expect(await runLookupAfter(millisecondsInDay)).toMatchObject([{ flowM3s: 13.7 }]);
  });

  it("stops waiting after 7 days", async () => {
    await user.call("saveCatch", INPUT);

    expect(await runLookupAfter(7 * millisecondsInDay)).toMatchObject([
      { isAwaitingReading: false },
    ]);
  });

  it("changes nothing once the history of an attached reading has expired", async () => {
    await storeFlow(-50, 12);
    await user.call("saveCatch", INPUT);

    expect(await runLookupAfter(60 * millisecondsInDay)).toEqual([]);
  });
});
