import { getAdapter } from "axios";
import type { PlatformAdapters } from "../../src/platform/adapters";
import type { Connectivity } from "../../src/platform/connectivity";
import { openNativeSocket } from "../../src/platform/native/socket";
import { createBrowserSignIn } from "../standIns/browserSignIn";
import { createFakeKeystore } from "../standIns/storage";
import { createPreviewMediaAdapters } from "./media";
import { createPersistentSqlite } from "./persistentSqlite";
import { PreviewPushService } from "./previewPushService";

const POPUP_POLL_INTERVAL_MS = 300;

// index.html defines it.
declare const API_URL: string;

export async function createPreviewAdapters(): Promise<PlatformAdapters> {
  return {
    apiUrl: API_URL,
    deviceLocale: navigator.language,
    httpAdapter: getAdapter("xhr"),
    openSocket: openNativeSocket,
    connectivity: browserConnectivity,
    browserSignIn: createBrowserSignIn(
      `${location.origin}/oauth`,
      openSignInPopup
    ),
    sqlite: await createPersistentSqlite(),
    keyValueStore: localStorage,
    keystore: createFakeKeystore(localStorage),
    media: await createPreviewMediaAdapters(),
    push: new PreviewPushService(),
    haptics: { triggerImpact: () => undefined },
    clipboard: { copyText: text => void navigator.clipboard.writeText(text) }
  };
}

const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    addEventListener("online", () => listener(true), {
      signal: controller.signal
    });
    addEventListener("offline", () => listener(false), {
      signal: controller.signal
    });
    return () => controller.abort();
  }
};

function openSignInPopup(url: string): Promise<string | null> {
  const popup = window.open(url, "sign-in", "width=420,height=720");
  const channel = new BroadcastChannel("oauth");
  return new Promise(resolve => {
    const interval = setInterval(() => {
      if (!popup || popup.closed) finishSignIn(null);
    }, POPUP_POLL_INTERVAL_MS);

    function finishSignIn(redirectUrl: string | null): void {
      clearInterval(interval);
      channel.close();
      popup?.close();
      resolve(redirectUrl);
    }

    channel.onmessage = (event: MessageEvent<string>) =>
      finishSignIn(event.data);
  });
}
