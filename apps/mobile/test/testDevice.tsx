import { act, render } from "@testing-library/react-native";
import { Platform } from "react-native";
import initSqlJs from "sql.js";
import { FakeNetwork } from "../dev/standIns/fakeNetwork";
import { FakePushService } from "../dev/standIns/fakePushService";
import { SqlJsDriver } from "../dev/standIns/sqlJsDriver";
import {
  createFakeKeystore,
  createInMemoryKeyValueStore
} from "../dev/standIns/storage";
import { getAppServices } from "../src/services/appServices";
import { createTestMediaAdapters } from "./mediaAdapters";
import { runningDevices } from "./runningDevices";

// Not an import, so that tests of services do not load every screen.
function loadApp() {
  return require("../src/app/App").App;
}

// With a cold Babel cache, loading takes longer than a test's timeout.
beforeAll(() => {
  if (expect.getState().testPath.endsWith(".tsx")) loadApp();
});

/** A phone whose storage outlives the app's process. */
class TestDevice {
  constructor(server, sqlJs) {
    this.network = new FakeNetwork(server);
    this.push = new FakePushService(Platform.OS);
    this.platform = {
      apiUrl: server.apiUrl,
      deviceLocale: "pt-BR",
      httpAdapter: this.network.httpAdapter,
      openSocket: this.network.openSocket,
      connectivity: this.network,
      browserSignIn: server.browserSignIn,
      sqlite: new SqlJsDriver(sqlJs),
      keyValueStore: createInMemoryKeyValueStore(),
      keystore: createFakeKeystore(createInMemoryKeyValueStore()),
      media: createTestMediaAdapters(this.network),
      push: this.push,
      haptics: { triggerImpact: jest.fn() },
      clipboard: { copyText: jest.fn() }
    };
    runningDevices.push(this);
  }

  get session() {
    return getAppServices(this.platform).session;
  }

  get notifications() {
    return getAppServices(this.platform).notifications;
  }

  get workspace() {
    return this.session.store.getState().workspace;
  }

  async setNetworkMode(mode) {
    await act(async () => this.network.setMode(mode));
  }

  async renderApp() {
    const App = loadApp();
    this.view = render(<App platformAdapters={this.platform} />);
    await act(async () => undefined);
  }

  /** Ends the process. The next use of `session` or `renderApp` starts a new one. */
  stopApp() {
    this.view?.unmount();
    this.view = undefined;
    this.notifications.close();
    this.session.close();
    this.platform = { ...this.platform };
  }
}

/** `server` has `apiUrl`, `httpAdapter`, `openSocket` and `browserSignIn`. */
export async function createTestDevice(server) {
  return new TestDevice(server, await initSqlJs());
}
