import { evaluateRule } from "@/domain/alerts/evaluateRule";
import { buildLevelSettings, buildPoll } from "@/test/support/alerts";

/** Only the fields that the specification requires. */
const MINIMAL_RULE = {
  id: "rule",
  userId: "user",
  stationCode: "V271201001",
  enabled: true,
  thresholdM3s: 0.2,
  direction: "both",
};

function evaluateAtNoon(fields, value: number) {
  const { points, now } = buildPoll(0, value);
  return evaluateRule({ ...MINIMAL_RULE, ...fields }, points, now);
}

it("sets a missing baselineFlow from the first reading", () => {
  expect(evaluateAtNoon({}, 5).rule.baselineFlow).toBe(5);
});

it("evaluates a rule without a kind as a change rule", () => {
  const { notification } = evaluateAtNoon({ baselineFlow: 5 }, 5.25);

  expect(notification).toMatchObject({ fromValue: 5, toValue: 5.25 });
});

it("reads quiet hours without a timeZone in Paris time", () => {
  const { events } = evaluateAtNoon({ baselineFlow: 5, quietStart: "12:00", quietEnd: "12:30" }, 6);

  expect(events).toMatchObject([{ holdReason: "quiet-hours" }]);
});

it("evaluates a level rule without isArmed as armed", () => {
  const { events } = evaluateAtNoon({ ...buildLevelSettings(), baselineFlow: 99 }, 101);

  expect(events).toMatchObject([{ toFlow: 101 }]);
});
