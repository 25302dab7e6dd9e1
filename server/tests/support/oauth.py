from urllib.parse import parse_qsl, urlsplit

from authlib.oauth2.rfc7636 import create_s256_code_challenge

from dev.accounts import DEV_PASSWORD
from trato.auth.oauth import CLIENT_ID
from trato.core.settings import APP_REDIRECT_URI

CODE_VERIFIER = "v" * 50
AUTHORIZATION_PARAMETERS = {
    "response_type": "code",
    "client_id": CLIENT_ID,
    "redirect_uri": APP_REDIRECT_URI,
    "state": "state-1",
    "code_challenge": create_s256_code_challenge(CODE_VERIFIER),
    "code_challenge_method": "S256",
}


def submit_credentials(client, email, password=DEV_PASSWORD, **overrides):
    return client.post(
        "/auth/authorize",
        params=AUTHORIZATION_PARAMETERS | overrides,
        data={"email": email, "password": password},
    )


def get_redirect_parameters(response):
    return dict(parse_qsl(urlsplit(response.headers["Location"]).query))


def request_code(client, email):
    return get_redirect_parameters(submit_credentials(client, email))["code"]


def exchange_code(client, code, code_verifier=CODE_VERIFIER):
    form = {
        "grant_type": "authorization_code",
        "client_id": CLIENT_ID,
        "redirect_uri": APP_REDIRECT_URI,
        "code": code,
        "code_verifier": code_verifier,
    }
    return client.post("/auth/token", data=form)


def sign_in_user(client, email):
    return exchange_code(client, request_code(client, email)).raise_for_status().json()


def refresh_tokens(client, tokens):
    form = {"grant_type": "refresh_token", "refresh_token": tokens["refresh_token"]}
    return client.post("/auth/token", data={"client_id": CLIENT_ID, **form})


def request_profile(client, tokens):
    return client.get("/me", headers={"Authorization": f"Bearer {tokens['access_token']}"})
