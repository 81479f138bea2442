import { fireEvent, screen, userEvent } from "@testing-library/react-native";

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

export async function selectOption(name: string) {
  await userEvent.press(await screen.findByRole("radio", { name }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
