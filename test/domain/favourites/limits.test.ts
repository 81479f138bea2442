import { enforceFavouriteLimit } from "@/domain/favourites/limits";

it.each([
  [2, false],
  [99, true],
])("allows one more than %d favourites when isPremium is %s", (favouriteCount, isPremium) => {
  expect(() => enforceFavouriteLimit(favouriteCount, isPremium)).not.toThrow();
});

it.each([
  [3, false, "favourite-limit"],
  [100, true, "limit-reached"],
  [100, false, "limit-reached"],
])(
  "refuses one more than %d when isPremium is %s, with %s",
  (favouriteCount, isPremium, reason) => {
    expect(() => enforceFavouriteLimit(favouriteCount, isPremium)).toThrow(
      expect.objectContaining({ reason }),
    );
  },
);
