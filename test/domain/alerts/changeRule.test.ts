import {
  buildPoll,
  buildPolls,
  buildSettings,
  getTimeAt,
  replayPolls,
} from "@/test/support/alerts";

it("only sets the baseline from the first reading", () => {
  const result = replayPolls(buildSettings(), buildPolls([5]));

  expect(result).toMatchObject({ rule: { baselineFlow: 5 }, events: [], pushes: [] });
});

it("records the old flow, the new flow and the delta in the event", () => {
  const { events } = replayPolls(buildSettings(), buildPolls([5, 5.25]));

  expect(events).toMatchObject([{ time: getTimeAt(10), fromFlow: 5, toFlow: 5.25, delta: 0.25 }]);
});

it.each([
  { direction: "both", values: [1.2, 1.4], deltas: [0.2] },
  { direction: "both", values: [1.4, 1.2], deltas: [-0.2] },
  { direction: "both", values: [1.2, 1.399], deltas: [] },
  { direction: "both", values: [0, -0.2], deltas: [-0.2] },
  { direction: "rise", values: [5, 6], deltas: [1] },
  { direction: "rise", values: [5, 4], deltas: [] },
  { direction: "fall", values: [5, 4], deltas: [-1] },
  { direction: "fall", values: [5, 6], deltas: [] },
] as const)("gives $deltas for $values with direction $direction", (example) => {
  const settings = buildSettings({ direction: example.direction });

  const { events } = replayPolls(settings, buildPolls([...example.values]));

  expect(events.map(({ delta }) => delta)).toEqual(example.deltas);
});

it("accumulates a slow drift until it meets the threshold", () => {
  const { events } = replayPolls(buildSettings(), buildPolls([5, 5.1, 5.15, 5.2]));

  expect(events).toMatchObject([{ fromFlow: 5, toFlow: 5.2 }]);
});

it("measures the next change from the flow that fired", () => {
  const { events } = replayPolls(buildSettings(), buildPolls([5, 5.25, 5.4, 5.45]));

  expect(events.map(({ toFlow }) => toFlow)).toEqual([5.25, 5.45]);
});

it("fires a rise-only rule again after a flood has receded", () => {
  const settings = buildSettings({ direction: "rise", thresholdM3s: 5 });

  const { events } = replayPolls(settings, buildPolls([40, 1002, 30, 60]));

  expect(events.at(-1)).toMatchObject({ fromFlow: 30, toFlow: 60 });
});

it.each([
  { ageMinutes: 120, eventCount: 1 },
  { ageMinutes: 121, eventCount: 0 },
])("gives $eventCount event for a reading $ageMinutes min old", ({ ageMinutes, eventCount }) => {
  const latePoll = { ...buildPoll(10, 9), now: getTimeAt(10 + ageMinutes) };

  const { events } = replayPolls(buildSettings(), [buildPoll(0, 5), latePoll]);

  expect(events).toHaveLength(eventCount);
});

it("ignores readings while the rule is disabled", () => {
  const result = replayPolls(buildSettings({ enabled: false }), buildPolls([5, 9]));

  expect(result).toMatchObject({ rule: { baselineFlow: null }, events: [] });
});
