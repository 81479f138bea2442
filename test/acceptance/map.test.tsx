import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { millisecondsInMinute } from "date-fns/constants";

import type { Position } from "@/domain/geo/position";
import { listMapPoints } from "@/test/support/app/fakeMapView";
import { createUser, launchApp } from "@/test/support/app/launchApp";
import { createUserAt, moveNorth } from "@/test/support/app/visibleUser";

const DOT_TIMEOUT_MS = 2 * millisecondsInMinute;

/** Opens the Map and turns visibility on. Each test has its own `position` in the shared backend. */
async function openMapNearOtherUser(position: Position) {
  const otherPosition = moveNorth(position, 3_000);
  const otherUser = await createUserAt(otherPosition);
  const user = await createUser("premium");
  await launchApp({ user, path: "/map", location: { position } });
  const toggle = await screen.findByRole("switch", { name: "Visible to others", disabled: false });
  fireEvent(toggle, "valueChange", true);
  return { otherUser, listOtherUserDots: () => otherUser.call("listNearbyUsers", otherPosition) };
}

it("check 6: two visible users 3 km apart each see one dot", async () => {
  const { listOtherUserDots } = await openMapNearOtherUser({ lat: 47, lon: 1 });

  await waitFor(() => expect(listMapPoints("nearbyUsers")).toHaveLength(1));
  await waitFor(async () => expect(await listOtherUserDots()).toHaveLength(1), { interval: 1_000 });
});

it(
  "check 6: the dot of a user who moves 6 km away is gone within 2 minutes",
  async () => {
    const position = { lat: 47, lon: 2 };
    const { otherUser } = await openMapNearOtherUser(position);
    await waitFor(() => expect(listMapPoints("nearbyUsers")).toHaveLength(1));

    await otherUser.call("reportPresence", moveNorth(position, 6_000));

    await waitFor(() => expect(listMapPoints("nearbyUsers")).toHaveLength(0), {
      timeout: DOT_TIMEOUT_MS,
      interval: 500,
    });
  },
  DOT_TIMEOUT_MS + millisecondsInMinute,
);
