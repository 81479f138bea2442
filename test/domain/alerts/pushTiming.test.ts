import { evaluateRule } from "@/domain/alerts/evaluateRule";
import {
  buildPoll,
  buildPolls,
  buildSettings,
  getTimeAt,
  replayPolls,
} from "@/test/support/alerts";

describe("a batch of readings", () => {
  const polls = [buildPoll(0, 5), buildPoll(10, 6, 7, 8)];

  it("gives one push for the whole change", () => {
    expect(replayPolls(buildSettings(), polls).pushes).toMatchObject([
      { fromValue: 5, toValue: 8 },
    ]);
  });

  it("marks every event but the last as grouped", () => {
    const { events } = replayPolls(buildSettings(), polls);

    expect(events.map(({ holdReason }) => holdReason)).toEqual(["grouped", "grouped", null]);
  });

  it("reports the last change if the direction has reversed", () => {
    const { pushes } = replayPolls(buildSettings(), [buildPoll(0, 5), buildPoll(10, 9, 7)]);

    expect(pushes).toMatchObject([{ fromValue: 9, toValue: 7 }]);
  });
});

describe("the cooldown", () => {
  const polls = buildPolls([5, 5.25, 5.6]);

  it("stores an event without a push", () => {
    const { events, pushes } = replayPolls(buildSettings(), polls);

    expect(events.at(-1)).toMatchObject({ toFlow: 5.6, holdReason: "cooldown" });
    expect(pushes).toHaveLength(1);
  });

  it("is followed by one push, even without a new reading", () => {
    const { pushes } = replayPolls(buildSettings(), [...polls, buildPoll(40), buildPoll(80)]);

    expect(pushes.slice(1)).toMatchObject([
      { fromValue: 5.25, toValue: 5.6, sentAt: getTimeAt(40) },
    ]);
  });

  it("is followed by a push that reports the newest reading", () => {
    const { pushes } = replayPolls(buildSettings(), [...polls, buildPoll(30, 5.7), buildPoll(40)]);

    expect(pushes.at(-1)).toMatchObject({ toValue: 5.7, time: getTimeAt(30) });
  });

  it("is followed by no push if the flow has returned to the value last pushed", () => {
    const { pushes } = replayPolls(buildSettings(), [...polls, buildPoll(30, 5.3), buildPoll(40)]);

    expect(pushes).toHaveLength(1);
  });
});

describe("quiet hours", () => {
  const settings = buildSettings({ direction: "rise", quietStart: "13:00", quietEnd: "18:00" });

  it("store an event without a push", () => {
    const result = replayPolls(settings, [buildPoll(0, 5), buildPoll(60, 9)]);

    expect(result).toMatchObject({ events: [{ holdReason: "quiet-hours" }], pushes: [] });
  });

  it("are followed by a push for a wave below the last pushed peak", () => {
    const { pushes } = replayPolls(settings, [
      ...buildPolls([5, 100]),
      buildPoll(120, 10),
      buildPoll(350, 80),
      buildPoll(360),
    ]);

    expect(pushes.at(-1)).toMatchObject({ fromValue: 10, toValue: 80, sentAt: getTimeAt(360) });
  });

  it("are followed by a push only once the station has a fresh reading", () => {
    const { pushes } = replayPolls(settings, [
      buildPoll(0, 5),
      buildPoll(60, 9),
      buildPoll(360),
      buildPoll(400, 9.1),
    ]);

    expect(pushes).toMatchObject([{ toValue: 9.1, sentAt: getTimeAt(400) }]);
  });
});

it("repeats a push from the state before its delivery", () => {
  const { rule } = replayPolls(buildSettings(), buildPolls([5]));
  const { ruleBeforeDelivery } = evaluateRule(rule, buildPoll(10, 6).points, getTimeAt(10));

  const { notification } = evaluateRule(ruleBeforeDelivery, [], getTimeAt(20));

  expect(notification).toMatchObject({ fromValue: 5, toValue: 6 });
});
