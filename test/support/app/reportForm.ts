import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";

export async function pressButton(text: string) {
  await waitFor(() => expect(screen.getByText(text)).toBeEnabled());
  await fireEventAsync.press(screen.getByText(text));
}

export async function fillReportForm() {
  await pressButton("Take a photo");
  await screen.findByText(/^Taken at/);
  await pressButton("Foam");
}

export async function confirmReport() {
  await pressButton("Review report");
  await pressButton("Send report");
}
