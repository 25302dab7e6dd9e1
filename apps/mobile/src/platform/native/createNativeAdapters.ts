import NativeClipboard from "@react-native-clipboard/clipboard";
import NetInfo from "@react-native-community/netinfo";
import { getAdapter } from "axios";
import Config from "react-native-config";
import { trigger } from "react-native-haptic-feedback";
import type { PlatformAdapters } from "../adapters";
import { nativeBrowserSignIn } from "./browserSignIn";
import { nativeKeystore } from "./keystore";
import { createNativeKeyValueStore } from "./keyValueStore";
import { createNativeMediaAdapters } from "./media";
import { NativePushService } from "./pushService";
import { openNativeSocket } from "./socket";
import { nativeSqlite } from "./sqlite";

export function createNativeAdapters(): PlatformAdapters {
  if (!Config.API_URL)
    throw new Error(
      "API_URL is not set: copy .env.example to .env and rebuild"
    );
  // NetInfo's reachability check would call a Google host; the app talks only to its own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const keyValueStore = createNativeKeyValueStore();
  return {
    apiUrl: Config.API_URL,
    deviceLocale: Intl.DateTimeFormat().resolvedOptions().locale,
    httpAdapter: getAdapter("xhr"),
    openSocket: openNativeSocket,
    connectivity: {
      subscribe: listener =>
        NetInfo.addEventListener(state => listener(state.isConnected !== false))
    },
    browserSignIn: nativeBrowserSignIn,
    sqlite: nativeSqlite,
    keyValueStore,
    keystore: nativeKeystore,
    media: createNativeMediaAdapters(),
    push: new NativePushService(keyValueStore),
    haptics: {
      triggerImpact: strength =>
        trigger(strength === "heavy" ? "impactHeavy" : "impactLight")
    },
    clipboard: { copyText: text => NativeClipboard.setString(text) }
  };
}
