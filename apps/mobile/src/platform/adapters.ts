import type { AxiosAdapter } from "axios";
import type { BrowserSignIn } from "./browserSignIn";
import type { Clipboard } from "./clipboard";
import type { Connectivity } from "./connectivity";
import type { Haptics } from "./haptics";
import type { Keystore } from "./keystore";
import type { KeyValueStore } from "./keyValueStore";
import type { MediaAdapters } from "./media";
import type { PushService } from "./pushService";
import type { SocketFactory } from "./socket";
import type { SqliteDriver } from "./sqlite";

/** Every device capability that the app uses. An entry point passes them to `<App>`. */
export interface PlatformAdapters {
  apiUrl: string;
  deviceLocale: string;
  httpAdapter: AxiosAdapter;
  openSocket: SocketFactory;
  connectivity: Connectivity;
  browserSignIn: BrowserSignIn;
  sqlite: SqliteDriver;
  keyValueStore: KeyValueStore;
  keystore: Keystore;
  media: MediaAdapters;
  push: PushService;
  haptics: Haptics;
  clipboard: Clipboard;
}
