import { act, fireEvent, screen } from "@testing-library/react-native";

/** Presses `element`, and lets the requests that this starts on a fake server finish. */
export async function pressElement(element) {
  await act(async () => fireEvent.press(element));
}

export async function pressText(text) {
  await pressElement(await screen.findByText(text));
}

export async function pressLabel(label) {
  await pressElement(await screen.findByLabelText(label));
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function openConversation(contactName) {
  await pressLabel(/^Conversas/);
  await pressText(contactName);
}

export async function sendText(text) {
  await fillField("Mensagem", text);
  await pressLabel("Enviar");
}
