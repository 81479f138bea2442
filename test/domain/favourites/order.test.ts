import fc from "fast-check";

import { sortByStationCodes } from "@/domain/favourites/order";

const CODES = ["A", "B", "C", "D", "E"];

function sortCodes(storedCodes: string[], requestedCodes: string[]) {
  const items = storedCodes.map((code) => ({ code }));
  return sortByStationCodes(items, requestedCodes, ({ code }) => code).map(({ code }) => code);
}

it("follows a complete order exactly", () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(CODES, { minLength: CODES.length }), (order) => {
      expect(sortCodes(CODES, order)).toEqual(order);
    }),
  );
});

it("neither adds nor drops an item, whatever the order holds", () => {
  fc.assert(
    fc.property(fc.subarray(CODES), fc.array(fc.constantFrom(...CODES)), (storedCodes, order) => {
      expect(sortCodes(storedCodes, order).sort()).toEqual(storedCodes);
    }),
  );
});

it("keeps unlisted items in their order at the end", () => {
  expect(sortCodes(["D", "A", "C", "B"], ["B", "A"])).toEqual(["B", "A", "D", "C"]);
});
