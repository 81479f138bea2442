import { randomUUID } from "node:crypto";

import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import type { PushPayload } from "@/domain/notifications/push";
import { createUser, launchApp, runCommand } from "@/test/support/app/launchApp";
import { createUserAt, moveNorth } from "@/test/support/app/visibleUser";

it("check 7: a user 2 km away opens the push, sees the distance and acknowledges", async () => {
  const position = { lat: 48, lon: 1 };
  const [sender, helper] = await Promise.all([createUser("premium"), createUserAt(position)]);
  const app = await launchApp({ user: helper, location: { position } });
  await sender.call("sendDistressAlert", {
    id: randomUUID(),
    position: { ...moveNorth(position, 2_000), accuracyMetres: 8 },
    message: "",
  });
  const [push] = await runCommand<PushPayload[]>("pushes", helper.pushToken);

  await act(async () => app.services.push.openNotification(push.target));
  expect(await screen.findByText("2.0 km north of you")).toBeVisible();
  fireEvent.press(screen.getByRole("button", { name: "I'm coming" }));

  await screen.findByText("You answered that you're coming.");
  expect(await sender.call("getSentDistressAlert", null)).toMatchObject({ acknowledgedCount: 1 });
});

it("check 7: the sender's sheet shows the acknowledgement", async () => {
  const position = { lat: 48, lon: 2 };
  const helper = await createUserAt(moveNorth(position, 2_000));
  await launchApp({ user: await createUser("premium"), path: "/map", location: { position } });
  fireEvent.press(await screen.findByRole("button", { name: "SOS" }));
  fireEvent.press(await screen.findByRole("button", { name: "Alert nearby users" }));
  fireEvent.press(await screen.findByRole("button", { name: "Send alert" }));
  await screen.findByLabelText("1 user notified");

  const [{ id }] = await helper.call("listReceivedDistressAlerts", null);
  await helper.call("acknowledgeDistressAlert", { id });

  expect(await screen.findByLabelText("1 is coming")).toBeVisible();
});

it.each(["/map", "/favourites"])(
  "check 8: Call 112 opens the dialer offline from %s",
  async (path) => {
    await launchApp({ path, isOnline: false });

    fireEvent.press(await screen.findByRole("button", { name: "SOS" }));
    fireEvent.press(await screen.findByRole("button", { name: "Call 112" }));

    expect(Linking.openURL).toHaveBeenCalledWith("tel:112");
  },
);
