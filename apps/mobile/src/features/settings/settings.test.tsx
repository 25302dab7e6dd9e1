import { act, screen } from "@testing-library/react-native";
import { Appearance } from "react-native";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import { buildDocument } from "../../../dev/fakeServer/routes/media";
import { createSignedInDevice } from "../../../test/fakeServerDevice";
import {
  fillField,
  pressElement,
  pressLabel,
  pressText
} from "../../../test/interactions";
import { flushPromises, listAlertBodies } from "../../../test/notifications";
import { getDocumentMedia } from "../../services/media/mediaReference";
import { DARK_THEME } from "../../styles/theme";

const DENIED_BANNER = /As notificações estão bloqueadas/;
const NO_GATEWAY_BANNER = /segundo plano não está configurado/;

let server, device;

beforeEach(async () => {
  server = new FakeServer();
  device = await createSignedInDevice(server);
});

async function openSettings(pushFields = {}) {
  Object.assign(device.push, { grantsPermission: true, ...pushFields });
  await device.renderApp();
  await pressLabel("Ajustes");
  await flushPromises();
}

function getServerUser() {
  return server.records.getRecord("user", server.userId);
}

async function submitName(name) {
  await pressLabel("Editar nome");
  await fillField("Seu nome", name);
  await pressText("Salvar");
}

it("saves the user's name", async () => {
  await openSettings();

  await submitName(" Bruno Alves ");

  expect(await screen.findByText("Bruno Alves")).toBeOnTheScreen();
  expect(getServerUser().name).toBe("Bruno Alves");
});

it("refuses an empty name", async () => {
  await openSettings();

  await submitName("  ");

  expect(await screen.findByRole("alert")).toBeOnTheScreen();
  expect(getServerUser().name).toBe("Bruno Lima");
});

it("saves the availability", async () => {
  await openSettings();

  await pressText("Ausente");
  await flushPromises();

  expect(getServerUser().status).toBe("away");
});

it("shows the availability on the header's avatar", async () => {
  await openSettings();

  await pressText("Ausente");
  await pressLabel("Voltar");

  expect(screen.getByLabelText("Ajustes")).toHaveAccessibilityValue({
    text: "Ausente"
  });
});

it.each([
  ["Nova mensagem", "notify_new_message"],
  ["Atribuída a mim", "notify_assignment"],
  ["Hora do follow-up", "notify_follow_up_due"]
])("saves the toggle %s", async (label, field) => {
  await openSettings();

  await pressText(label);

  expect(getServerUser()[field]).toBe(false);
});

it("changes a toggle at once with no network", async () => {
  await openSettings();
  await device.setNetworkMode("airplane");

  await pressText("Nova mensagem");

  expect(
    screen.getByRole("switch", { name: /Nova mensagem/ })
  ).not.toBeChecked();
});

it("opens the system settings from the denied-permission banner", async () => {
  await openSettings({ grantsPermission: false });

  await pressText(DENIED_BANNER);

  expect(device.push.systemSettingsOpenCount).toBe(1);
});

it("registers when the user returns with the permission granted", async () => {
  await openSettings({ grantsPermission: false });
  device.push.isPermitted = true;

  await act(async () => device.notifications.enterForeground());
  await flushPromises();

  expect(screen.queryByText(DENIED_BANNER)).toBeNull();
  expect(device.push.isRegistered).toBe(true);
});

it("says on iOS that background delivery is not configured", async () => {
  await openSettings({ platform: "ios" });

  expect(screen.getByText(NO_GATEWAY_BANNER)).toBeOnTheScreen();
});

it("needs no gateway on Android", async () => {
  await openSettings({ platform: "android" });

  expect(screen.queryByText(NO_GATEWAY_BANNER)).toBeNull();
});

it("shows the test notification that the server sends", async () => {
  await openSettings();

  await pressText("Enviar notificação de teste");
  await flushPromises();

  expect(listAlertBodies(device)).toEqual([
    "As notificações estão funcionando."
  ]);
});

it("explains that the test notification needs a connection", async () => {
  await openSettings();
  await device.setNetworkMode("airplane");

  await pressText("Enviar notificação de teste");

  expect(await screen.findByText(/Confira sua internet/)).toBeOnTheScreen();
});

it("switches the language", async () => {
  await openSettings();

  await pressText("Idioma");
  await pressText("English");

  expect(await screen.findByText("Availability")).toBeOnTheScreen();
});

it("switches the theme", async () => {
  await openSettings();

  await pressText("Tema");
  await pressText("Escuro");

  expect(screen.getByText("Bruno Lima")).toHaveStyle({
    color: DARK_THEME.colors.text
  });
});

it("applies the chosen theme to the system's views", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await openSettings();

  await pressText("Tema");
  await pressText("Escuro");

  expect(setColorScheme).toHaveBeenLastCalledWith("dark");
});

it("clears the downloaded files after a confirmation", async () => {
  const document = server.records.saveRecord(
    "document",
    buildDocument({ size: 2048 })
  );
  await device.workspace.media.downloadFile(getDocumentMedia(document));
  await openSettings();

  await pressText("2 KB em arquivos baixados");
  await pressText("Liberar");

  expect(screen.getByText("0 KB em arquivos baixados")).toBeOnTheScreen();
});

it("signs out after a confirmation", async () => {
  await openSettings();

  await pressText("Sair");
  await pressElement(screen.getAllByText("Sair").at(-1));

  expect(await screen.findByText("Entrar")).toBeOnTheScreen();
});

it("removes the toast at sign-out", async () => {
  await openSettings();
  await pressText("Liberar espaço");
  const toast = screen.getByText("Não há arquivos baixados.");

  await act(() => device.session.signOut());

  expect(toast).not.toBeOnTheScreen();
});
