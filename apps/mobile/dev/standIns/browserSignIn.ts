import type { BrowserSignIn } from "../../src/platform/browserSignIn";

/** `openPage` shows the hosted page, and resolves to the URL that it redirects to, or to null. */
export function createBrowserSignIn(
  redirectUri: string,
  openPage: (url: string) => Promise<string | null>
): BrowserSignIn {
  return {
    async requestAuthorization({ clientId, authorizationEndpoint }) {
      const codeVerifier = crypto.randomUUID() + crypto.randomUUID();
      const parameters = new URLSearchParams({
        response_type: "code",
        client_id: clientId,
        redirect_uri: redirectUri,
        code_challenge: await computeCodeChallenge(codeVerifier),
        code_challenge_method: "S256"
      });
      const redirectUrl = await openPage(
        `${authorizationEndpoint}?${parameters.toString()}`
      );
      const code = redirectUrl && new URL(redirectUrl).searchParams.get("code");
      return code ? { code, codeVerifier, redirectUri } : null;
    }
  };
}

async function computeCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await crypto.subtle.digest(
    "SHA-256",
    new TextEncoder().encode(codeVerifier)
  );
  return btoa(String.fromCharCode(...new Uint8Array(digest)))
    .replaceAll("+", "-")
    .replaceAll("/", "_")
    .replaceAll("=", "");
}
