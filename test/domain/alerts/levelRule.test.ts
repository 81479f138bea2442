import type { AlertSettings } from "@/domain/alerts/rule";
import { buildLevelSettings, buildPoll, buildPolls, replayPolls } from "@/test/support/alerts";

function listFiringValues(settings: AlertSettings, values: number[]): number[] {
  return replayPolls(settings, buildPolls(values)).events.map(({ toFlow }) => toFlow);
}

describe("a rule for a flow above 100 m³/s", () => {
  it.each([
    { name: "fires once per crossing", values: [90, 101, 120, 150], expected: [101] },
    { name: "fires on reaching the level", values: [99, 100], expected: [100] },
    { name: "does not fire if the river starts above", values: [120, 150], expected: [] },
    { name: "does not fire on the way down", values: [120, 80], expected: [] },
    { name: "starts armed within the margin", values: [101, 99, 103], expected: [103] },
    { name: "stays disarmed within 5%", values: [90, 110, 95.001, 111], expected: [110] },
    { name: "re-arms 5% below the level", values: [90, 110, 95, 111], expected: [110, 111] },
  ])("$name", ({ values, expected }) => {
    expect(listFiringValues(buildLevelSettings({ direction: "rise" }), values)).toEqual(expected);
  });
});

describe("a rule for a height below 1.2 m", () => {
  const settings = buildLevelSettings({ direction: "fall", quantity: "height", levelValue: 1.2 });

  it.each([
    { name: "stays disarmed within 5 cm", values: [1.3, 1.19, 1.249, 1.1], expected: [1.19] },
    { name: "re-arms 5 cm above the level", values: [1.3, 1.19, 1.25, 1.1], expected: [1.19, 1.1] },
  ])("$name", ({ values, expected }) => {
    expect(listFiringValues(settings, values)).toEqual(expected);
  });

  it("records the quantity in its events", () => {
    const { events } = replayPolls(settings, buildPolls([1.3, 1.1]));

    expect(events).toMatchObject([{ quantity: "height" }]);
  });
});

describe("a rule for both directions", () => {
  it.each([
    { name: "fires on each clear crossing", values: [90, 110, 99], expected: [110, 99] },
    { name: "ignores oscillation around the level", values: [90, 101, 99, 102], expected: [101] },
    { name: "reports the fall after a brief crossing", values: [90, 101, 94], expected: [101, 94] },
  ])("$name", ({ values, expected }) => {
    expect(listFiringValues(buildLevelSettings(), values)).toEqual(expected);
  });
});

describe("at the end of quiet hours", () => {
  const settings = buildLevelSettings({ quietStart: "12:00", quietEnd: "13:00" });

  it("pushes a crossing that still holds", () => {
    const { pushes } = replayPolls(settings, [...buildPolls([90, 110]), buildPoll(60, 130)]);

    expect(pushes).toMatchObject([{ fromValue: 90, toValue: 130 }]);
  });

  it("drops a crossing that the river has reversed", () => {
    const { pushes } = replayPolls(settings, [...buildPolls([90, 110, 80]), buildPoll(60, 85)]);

    expect(pushes).toEqual([]);
  });
});
