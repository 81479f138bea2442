import { alertSettingsSchema } from "@/domain/alerts/settingsSchema";
import { buildLevelSettings, buildSettings } from "@/test/support/alerts";

it.each([
  ["0,2", 0.2],
  [" 0.2 ", 0.2],
  [",1", 0.1],
  ["5", 5],
])("reads the threshold %p as %p", (thresholdM3s, expected) => {
  const settings = alertSettingsSchema.validateSync({ ...buildSettings(), thresholdM3s });

  expect(settings).toMatchObject({ thresholdM3s: expected });
});

it.each([
  { path: "thresholdM3s", overrides: { thresholdM3s: 0.09 } },
  { path: "thresholdM3s", overrides: { thresholdM3s: 5.01 } },
  { path: "thresholdM3s", overrides: { thresholdM3s: "" } },
  { path: "thresholdM3s", overrides: { thresholdM3s: "0,2,1" } },
  { path: "kind", overrides: { kind: "trend" } },
  { path: "direction", overrides: { direction: "up" } },
  { path: "stationCode", overrides: { stationCode: "V2712/1001" } },
  { path: "timeZone", overrides: { timeZone: "Europe/Lyon" } },
  { path: "quietStart", overrides: { quietStart: "24:00", quietEnd: "06:00" } },
  { path: "quietEnd", overrides: { quietStart: "22:00" } },
  { path: "quietEnd", overrides: { quietEnd: "06:00" } },
  { path: "quietEnd", overrides: { quietStart: "22:00", quietEnd: "22:00" } },
  { path: "levelValue", overrides: buildLevelSettings({ levelValue: 0 }) },
])("rejects $path in $overrides", async ({ path, overrides }) => {
  const result = alertSettingsSchema.validate({ ...buildSettings(), ...overrides });

  await expect(result).rejects.toMatchObject({ path });
});

it("accepts a height below the gauge's zero", () => {
  const settings = buildLevelSettings({ quantity: "height", levelValue: -0.4 });

  expect(alertSettingsSchema.validateSync(settings)).toEqual(settings);
});
