import { authorize } from "react-native-app-auth";
import { nativeBrowserSignIn } from "./browserSignIn";

jest.mock("react-native-app-auth", () => ({ authorize: jest.fn() }));

function requestAuthorization() {
  return nativeBrowserSignIn.requestAuthorization({
    clientId: "trato-mobile",
    authorizationEndpoint: "http://localhost:8000/auth/authorize",
    tokenEndpoint: "http://localhost:8000/auth/token"
  });
}

beforeEach(() =>
  authorize.mockResolvedValue({
    authorizationCode: "code",
    codeVerifier: "verifier"
  })
);

it("returns the code with its PKCE verifier and redirect URI", async () => {
  expect(await requestAuthorization()).toEqual({
    code: "code",
    codeVerifier: "verifier",
    redirectUri: "br.com.trato.app:/oauth"
  });
});

it("leaves the code exchange to the caller", async () => {
  await requestAuthorization();

  expect(authorize).toHaveBeenLastCalledWith(
    expect.objectContaining({ skipCodeExchange: true })
  );
});

it.each([
  ["Android", "User cancelled flow"],
  ["Android, by reopening the app from the launcher", "Data intent is null"],
  [
    "iOS in English",
    "The operation couldn’t be completed. (org.openid.appauth.general error -3.)"
  ],
  [
    "iOS in Portuguese",
    "A operação não pôde ser concluída. (org.openid.appauth.general erro -3.)"
  ],
  [
    "iOS in Spanish",
    "No se ha podido completar la operación. (Error de org.openid.appauth.general -3.)"
  ]
])("returns null when the user cancels on %s", async (_platform, message) => {
  authorize.mockRejectedValue(new Error(message));

  expect(await requestAuthorization()).toBeNull();
});

it("rejects with any other error", async () => {
  const error = new Error("(org.openid.appauth.general error -5.)");
  authorize.mockRejectedValue(error);

  await expect(requestAuthorization()).rejects.toBe(error);
});

it("rejects a response without a PKCE verifier", async () => {
  authorize.mockResolvedValue({ authorizationCode: "code" });

  await expect(requestAuthorization()).rejects.toThrow("no codeVerifier");
});
