import type { Schemas } from "@trato/shared/api";
import type { PlatformAdapters } from "../../platform/adapters";
import type { Transport } from "../api/transport";

const CLIENT_ID = "trato-mobile";
const TOKEN_PATH = "/auth/token";

export type TokenPair = Schemas["TokenPair"];

/** Runs the hosted sign-in. Resolves to null when the user closes the browser. */
export async function requestTokens(
  platform: PlatformAdapters,
  transport: Transport
): Promise<TokenPair | null> {
  const grant = await platform.browserSignIn.requestAuthorization({
    clientId: CLIENT_ID,
    authorizationEndpoint: `${platform.apiUrl}/auth/authorize`,
    tokenEndpoint: platform.apiUrl + TOKEN_PATH
  });
  if (grant === null) return null;
  return transport.postForm(TOKEN_PATH, {
    grant_type: "authorization_code",
    client_id: CLIENT_ID,
    code: grant.code,
    code_verifier: grant.codeVerifier,
    redirect_uri: grant.redirectUri
  });
}

export function refreshTokens(
  transport: Transport,
  tokens: TokenPair
): Promise<TokenPair> {
  return transport.postForm(TOKEN_PATH, {
    grant_type: "refresh_token",
    client_id: CLIENT_ID,
    refresh_token: tokens.refresh_token
  });
}

export function revokeRefreshToken(
  transport: Transport,
  token: string
): Promise<void> {
  return transport.postForm("/auth/revoke", { token });
}
