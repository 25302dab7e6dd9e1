import { screen } from "@testing-library/react-native";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import { createSignedOutDevice } from "../../../test/fakeServerDevice";
import { pressText } from "../../../test/interactions";

let server, device;

beforeEach(async () => {
  server = new FakeServer();
  device = await createSignedOutDevice(server);
});

it("opens the tabs after sign-in", async () => {
  await device.renderApp();

  await pressText("Entrar");

  expect(await screen.findByLabelText("Ajustes")).toBeOnTheScreen();
});

it("shows the English no-membership notice on an English device", async () => {
  device.platform.deviceLocale = "en-US";
  server.records.updateRecord("user", server.userId, { is_active: false });
  await device.renderApp();

  await pressText("Sign in");

  expect(
    await screen.findByText("No active account for this login")
  ).toBeOnTheScreen();
});

it("returns to sign-in from the no-membership notice", async () => {
  server.records.updateRecord("user", server.userId, { is_active: false });
  await device.renderApp();
  await pressText("Entrar");

  await pressText("Sair");

  expect(await screen.findByText("Entrar")).toBeOnTheScreen();
});

it("allows another attempt after the user closes the browser", async () => {
  device.platform.browserSignIn.requestAuthorization.mockResolvedValueOnce(
    null
  );
  await device.renderApp();

  await pressText("Entrar");

  expect(screen.getByRole("button", { name: "Entrar" })).toBeEnabled();
});

it("explains a network failure", async () => {
  await device.renderApp();
  await device.setNetworkMode("airplane");

  await pressText("Entrar");

  expect(await screen.findByText(/Confira sua internet/)).toBeOnTheScreen();
});
