import { authorize } from "react-native-app-auth";
import type { BrowserSignIn } from "../browserSignIn";

const REDIRECT_URI = "br.com.trato.app:/oauth";

// The library has no error code for cancellation.
const CANCELLATION_PATTERNS = [
  // Android: the user closed the browser tab.
  /User cancelled flow/,
  // Android: the user reopened the app from the launcher, which closes the tab.
  /Data intent is null/,
  // iOS: error -3 of AppAuth's general domain, in the device's language.
  /org\.openid\.appauth\.general\D+-3\b/
];

export const nativeBrowserSignIn: BrowserSignIn = {
  async requestAuthorization({ clientId, ...serviceConfiguration }) {
    try {
      const { authorizationCode, codeVerifier } = await authorize({
        clientId,
        serviceConfiguration,
        redirectUrl: REDIRECT_URI,
        scopes: [],
        // AppAuth then sends no request itself, so its HTTPS requirement does not apply.
        skipCodeExchange: true,
        useNonce: false,
        iosPrefersEphemeralSession: true
      });
      if (!codeVerifier) throw new Error("authorize returned no codeVerifier");
      return {
        code: authorizationCode,
        codeVerifier,
        redirectUri: REDIRECT_URI
      };
    } catch (error) {
      if (CANCELLATION_PATTERNS.some(pattern => pattern.test(String(error))))
        return null;
      throw error;
    }
  }
};
