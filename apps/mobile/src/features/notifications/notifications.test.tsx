import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import { buildConversation } from "../../../dev/fakeServer/routes/conversations";
import {
  createSignedInDevice,
  createSignedOutDevice,
  renderSignedInApp
} from "../../../test/fakeServerDevice";
import {
  openConversation,
  pressLabel,
  pressText
} from "../../../test/interactions";
import {
  allowNotifications,
  flushPromises,
  listAlertBodies,
  publishNotifiedMessage
} from "../../../test/notifications";

let server;

beforeEach(() => {
  server = new FakeServer();
});

async function renderNotifiedApp() {
  const device = await createSignedInDevice(server);
  await allowNotifications(device);
  await device.renderApp();
  return device;
}

it("asks for the permission after the first sign-in, and only then", async () => {
  const device = await createSignedOutDevice(server);
  await device.renderApp();
  expect(device.push.promptCount).toBe(0);

  await pressText("Entrar");
  await screen.findByLabelText("Ajustes");
  device.stopApp();
  await device.renderApp();

  expect(device.push.promptCount).toBe(1);
});

it("cancels the notification when its conversation is opened", async () => {
  const device = await renderNotifiedApp();
  await publishNotifiedMessage(server);
  expect(device.push.displayed.size).toBe(1);

  await openConversation("Ana Souza");
  await flushPromises();

  expect(device.push.displayed.size).toBe(0);
});

it("stays silent only while the conversation is open", async () => {
  const conversation = buildConversation();
  server.records.saveRecord("conversation", conversation);
  const device = await renderNotifiedApp();
  await openConversation("Ana Souza");

  await publishNotifiedMessage(server, { conversation, body: "Aberta" });
  await pressLabel("Voltar");
  await publishNotifiedMessage(server, { conversation, body: "Fechada" });

  expect(listAlertBodies(device)).toEqual(["Fechada"]);
});

it("keeps notifying after Android unmounts the React tree", async () => {
  const device = await renderNotifiedApp();
  device.view.unmount();

  await publishNotifiedMessage(server);

  expect(listAlertBodies(device)).toEqual(["Bom dia"]);
});

it("opens the conversation of a notification from a cold start, above the tabs", async () => {
  const device = await renderNotifiedApp();
  const { conversation } = await publishNotifiedMessage(server);
  device.stopApp();

  device.push.pressNotification(conversation.id);
  await device.renderApp();

  expect(await screen.findByLabelText("Mensagem")).toBeOnTheScreen();
  await pressLabel("Voltar");
  expect(await screen.findByLabelText("Ajustes")).toBeOnTheScreen();
});

it("returns to the tabs for a notification that links to the inbox", async () => {
  const device = await renderNotifiedApp();
  await pressLabel("Ajustes");
  const { id } = device.push.emitNotification({ url: "trato://inbox" });

  await act(async () => device.push.pressNotification(id));

  expect(await screen.findByText("Minhas")).toBeOnTheScreen();
  expect(
    screen.queryByText("Disponibilidade", { includeHiddenElements: true })
  ).toBeNull();
});

it("hides an open sheet when a notification opens another screen", async () => {
  const device = await renderNotifiedApp();
  await pressLabel(/^Conversas/);
  await pressLabel("Filtrar conversas");
  await screen.findByText("Todos os canais");
  const { id } = device.push.emitNotification({ url: "trato://settings" });

  await act(async () => device.push.pressNotification(id));

  expect(screen.queryByText("Todos os canais")).toBeNull();
});

it("opens the link that launched the app after sign-in", async () => {
  Linking.getInitialURL.mockResolvedValueOnce("trato://settings");
  await (await createSignedOutDevice(server)).renderApp();

  await pressText("Entrar");

  expect(await screen.findByText("Disponibilidade")).toBeOnTheScreen();
});

it("counts unread conversations on the Inbox tab before it is opened", async () => {
  server.records.saveRecord(
    "conversation",
    buildConversation({ unread_count: 3 })
  );
  const device = await renderSignedInApp(server);

  await publishNotifiedMessage(server);

  expect(screen.getByLabelText("Conversas, 2 não lidas")).toBeOnTheScreen();
  expect(device.push.badgeCount).toBe(2);
});
