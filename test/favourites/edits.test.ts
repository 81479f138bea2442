import { applyEdit, type FavouriteEdit, getStationCode } from "@/favourites/edits";
import { buildFavourite } from "@/test/support/app/favourites";
import { AIN, SAONE, SEINE } from "@/test/support/app/sampleData";

const FAVOURITES = [AIN, SAONE].map(buildFavourite);

describe.each<{ edit: FavouriteEdit; expected: string[] }>([
  {
    edit: { type: "add", favourite: buildFavourite(SEINE) },
    expected: [AIN.code, SAONE.code, SEINE.code],
  },
  { edit: { type: "remove", stationCode: AIN.code }, expected: [SAONE.code] },
  {
    edit: { type: "reorder", stationCodes: [SAONE.code, AIN.code] },
    expected: [SAONE.code, AIN.code],
  },
])("$edit.type", ({ edit, expected }) => {
  it("changes the list", () => {
    expect(applyEdit(FAVOURITES, edit).map(getStationCode)).toEqual(expected);
  });

  it("changes nothing when applied again", () => {
    const editedFavourites = applyEdit(FAVOURITES, edit);

    expect(applyEdit(editedFavourites, edit)).toEqual(editedFavourites);
  });
});
