import { randomUUID } from "node:crypto";

import { sortBy } from "es-toolkit";
import {
  array,
  assert,
  asyncProperty,
  boolean,
  constant,
  constantFrom,
  integer,
  nat,
  oneof,
  record,
} from "fast-check";

import { catchKind } from "@/catches/catchKind";
import { syncCatchLog } from "@/catches/catchLog";
import type { TestUser } from "@/dev/seed/users";
import type { Catch, CatchInput } from "@/domain/catches/catch";
import { getOutbox, queueDeletion, queueSave } from "@/outbox/outboxStore";
import { buildCatchInput, CAUGHT_AT } from "@/test/support/catches";
import { startSimulatedPhone } from "@/test/support/simulatedPhone";
import { listMediaKeys } from "@/test/support/testPhotos";
import { startTestServer } from "@/test/support/testServer";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const index = nat({ max: 1 });
const save = record({
  type: constant("save"),
  index,
  lengthCm: integer({ min: 1, max: 400 }),
  addsPhoto: boolean(),
});
const deletion = record({ type: constant("delete"), index });
const restart = constant({ type: "restart" });
const userAction = oneof({ arbitrary: save, weight: 4 }, deletion, restart);
const networkOutcome = constantFrom("answered", "disconnected", "response-lost", "delayed");
const flush = record({
  type: constant("flush"),
  outcomes: array(oneof({ arbitrary: networkOutcome, weight: 3 }, userAction, restart), {
    maxLength: 4,
  }),
});

/** Runs `steps`, then reconnects. Returns the phone and the catches that the user last saved. */
async function runSteps(user: TestUser, steps) {
  const phone = await startSimulatedPhone(user);
  const inputsByIndex = new Map<number, CatchInput>();

  async function runStep(step) {
    const previous = inputsByIndex.get(step.index);
    if (step.type === "save") {
      const photoIds = [
        ...(previous?.photoIds ?? []),
        ...(step.addsPhoto ? [phone.photos.addPhoto()] : []),
      ];
      const input = buildCatchInput({
        id: previous?.id ?? randomUUID(),
        lengthCm: step.lengthCm,
        photoIds: photoIds.slice(-2),
        stationCode: null,
        editedAt: (previous?.editedAt ?? CAUGHT_AT) + 1,
      });
      inputsByIndex.set(step.index, input);
      await queueSave(catchKind, input);
    } else if (step.type === "delete" && previous) {
      inputsByIndex.delete(step.index);
      await queueDeletion(catchKind, previous.id);
    } else if (step.type === "restart") {
      await phone.restartApp();
    } else if (step.type === "flush") {
      await phone.flushOutbox(
        step.outcomes.map((outcome) => (outcome.type ? () => runStep(outcome) : outcome)),
      );
    }
  }

  for (const step of steps) await runStep(step);
  await phone.flushOutbox();
  await phone.deliverDelayedRequests();
  await phone.restartApp();
  return { phone, expectedInputs: sortBy([...inputsByIndex.values()], ["id"]) };
}

function convertToInputs(catches: Catch[]) {
  return sortBy(catches, ["id"]).map(({ photos, conditions, ...fields }) => ({
    ...fields,
    photoIds: photos.map(({ id }) => id),
  }));
}

it("ends with phone and server in agreement after random edits, network faults and restarts", async () => {
  const server = await startTestServer();
  const stepLists = array(oneof(userAction, flush), { minLength: 8, maxLength: 16 });

  await assert(
    asyncProperty(stepLists, async (steps) => {
      const user = await server.createUser("premium");

      const { phone, expectedInputs } = await runSteps(user, steps);

      expect({
        server: convertToInputs((await syncCatchLog(user.call)).catches),
        phone: convertToInputs(phone.listCachedCatches()),
        entries: getOutbox().state.entries,
        localPhotoIds: phone.photos.listPhotoIds(),
      }).toEqual({ server: expectedInputs, phone: expectedInputs, entries: [], localPhotoIds: [] });
    }),
    { numRuns: 25, endOnFailure: true },
  );
});

it("stores a catch's photo once after a MediaStore outage", async () => {
  const { createUser, services } = await startTestServer();
  const phone = await startSimulatedPhone(await createUser("premium"));
  jest.spyOn(services.mediaStore, "put").mockRejectedValueOnce(new Error("MediaStore is down"));
  await queueSave(
    catchKind,
    buildCatchInput({ stationCode: null, photoIds: [phone.photos.addPhoto()] }),
  );
  await phone.flushOutbox();

  await phone.flushOutbox();

  expect(listMediaKeys(services.mediaStore)).toHaveLength(1);
});
