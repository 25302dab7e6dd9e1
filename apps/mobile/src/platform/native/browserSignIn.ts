import { authorize } from "react-native-app-auth";
import type { BrowserSignIn } from "../browserSignIn";

const REDIRECT_URI = "br.com.trato.app:/oauth";

// The library has no error code for cancellation. AppAuth words it as "User cancelled flow" on
// Android, and as error -3 of its general domain, in the device's language, on iOS.
const CANCELLATION_PATTERN = /cancel|org\.openid\.appauth\.general\D+-3\b/i;

export const nativeBrowserSignIn: BrowserSignIn = {
  async requestAuthorization({ clientId, ...serviceConfiguration }) {
    try {
      const { authorizationCode, codeVerifier } = await authorize({
        clientId,
        serviceConfiguration,
        redirectUrl: REDIRECT_URI,
        scopes: [],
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
      if (error instanceof Error && CANCELLATION_PATTERN.test(error.message))
        return null;
      throw error;
    }
  }
};
