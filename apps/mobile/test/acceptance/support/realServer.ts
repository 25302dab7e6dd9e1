import axios, { getAdapter } from "axios";
import WebSocket from "ws";
import { createBrowserSignIn } from "../../../dev/standIns/browserSignIn";
import { openNativeSocket } from "../../../src/platform/native/socket";
import { waitUntilOnline } from "../../fakeServerDevice";
import { pressText } from "../../interactions";
import { createTestDevice } from "../../testDevice";

// Uvicorn closes an idle connection after 5 s. While rendering blocks the event loop, Node's fetch
// does not notice that, and would send the next request on the closed connection.
const NO_KEEP_ALIVE = { Connection: "close" };

globalThis.WebSocket = WebSocket;

// React's setting for end-to-end tests: a real server's responses and events arrive outside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Calls the process that serves the fake Graph API and the endpoints for tests. */
export const fakes = axios.create({
  baseURL: process.env.FAKES_URL,
  adapter: "fetch",
  headers: NO_KEEP_ALIVE
});

/** Creates an organization with a `manager`, an `agent`, a `second_agent` and a WhatsApp channel. */
export async function createTenant(options = {}) {
  return (await fakes.post("/tenants", options)).data;
}

export async function sendCustomerMessage(tenant, fields = {}) {
  await fakes.post("/customer/messages", {
    phone_number_id: tenant.phone_number_id,
    wa_id: "5511987654321",
    name: "Ana Souza",
    text: "Bom dia",
    ...fields
  });
}

/** Returns the requests that the fake Graph API accepted from the tenant. */
export async function listProviderMessages({ phone_number_id }) {
  return (
    await fakes.get("/customer/received", { params: { phone_number_id } })
  ).data;
}

function sendWithoutKeepAlive(config) {
  config.headers.set(NO_KEEP_ALIVE);
  return getAdapter("fetch")(config);
}

function createDevice(tenant, user) {
  async function submitSignInPage(url) {
    const body = new URLSearchParams({
      email: user.email,
      password: tenant.password
    });
    const response = await fetch(url, {
      method: "POST",
      headers: NO_KEEP_ALIVE,
      body,
      redirect: "manual"
    });
    return response.headers.get("Location");
  }

  return createTestDevice({
    apiUrl: process.env.API_URL,
    httpAdapter: sendWithoutKeepAlive,
    openSocket: openNativeSocket,
    browserSignIn: createBrowserSignIn(
      "br.com.trato.app:/oauth",
      submitSignInPage
    )
  });
}

/** Returns a signed-in device with no UI, which stands for another client of the platform. */
export async function connectClient(tenant, user) {
  const device = await createDevice(tenant, user);
  await device.session.signIn();
  await waitUntilOnline(device);
  return device;
}

/** Renders the app and signs `user` in through the hosted page. */
export async function launchApp(tenant, user) {
  const device = await createDevice(tenant, user);
  await device.renderApp();
  await pressText("Entrar");
  await waitUntilOnline(device);
  return device;
}
