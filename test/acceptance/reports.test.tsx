import { screen } from "@testing-library/react-native";

import { createUser, launchApp, runCommand } from "@/test/support/app/launchApp";
import { confirmReport, fillReportForm, pressButton } from "@/test/support/app/reportForm";

const MENDE = { lat: 44.521, lon: 3.499 };

it("check 9: queues a report offline, then e-mails it to the department on reconnection", async () => {
  const user = await createUser("premium");
  const app = await launchApp({ user, path: "/reports", location: { position: MENDE } });
  await screen.findByText("No reports yet");
  await app.setOnline(false);

  await pressButton("Report pollution");
  await fillReportForm();
  await confirmReport();

  expect(await screen.findByText("Queued")).toBeVisible();
  expect(await runCommand("mails", "sd48@example.test")).toEqual([]);

  await app.setOnline(true);

  expect(await screen.findByText("Sent")).toBeVisible();
  expect(await runCommand("mails", "sd48@example.test")).toEqual([
    {
      subject: "Signalement de pollution : Mousse – Lozère (48)",
      text: expect.stringContaining("44.52100, 3.49900"),
      attachmentNames: [expect.stringMatching(/\.jpg$/)],
    },
  ]);
});
