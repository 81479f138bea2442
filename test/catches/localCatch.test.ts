import { applyCatchInput } from "@/catches/localCatch";
import { AIN_CONDITIONS } from "@/test/support/app/catchHandlers";
import { AIN } from "@/test/support/app/sampleData";
import { buildCatch, buildCatchInput, CAUGHT_AT } from "@/test/support/catches";

const RECORD = buildCatch({ conditions: AIN_CONDITIONS, photos: [{ id: "old", url: "old.jpg" }] });

it("keeps the conditions of a catch whose note is edited", () => {
  const { conditions } = applyCatchInput(buildCatchInput({ note: "Released" }), RECORD, [AIN]);

  expect(conditions).toEqual(AIN_CONDITIONS);
});

it("shows the river but no flow for a catch whose time is edited", () => {
  const { conditions } = applyCatchInput(buildCatchInput({ caughtAt: CAUGHT_AT - 1 }), RECORD, [
    AIN,
  ]);

  expect(conditions).toMatchObject({ riverName: "L'Ain", flowM3s: null });
});

it("keeps the URL of a photo that is already uploaded", () => {
  const { photos } = applyCatchInput(buildCatchInput({ photoIds: ["old", "new"] }), RECORD, []);

  expect(photos.map(({ url }) => url)).toEqual(["old.jpg", null]);
});
