interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface BrowserSignIn {
  /** Opens the hosted page with a PKCE challenge. Resolves to null when the user closes it. */
  requestAuthorization(options: {
    clientId: string;
    authorizationEndpoint: string;
    tokenEndpoint: string;
  }): Promise<AuthorizationGrant | null>;
}
