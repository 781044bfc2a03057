"""ID tokens, checked against a local key server."""

import hashlib
import time
from dataclasses import replace

import pytest
from joserfc import jwt
from joserfc.jwk import KeySet, OctKey, RSAKey

from landside.auth import identity
from landside.auth.codes import MAX_ATTEMPTS
from landside.auth.identity import OidcIdentityVerifier, build_providers
from tests.support.config import build_config

NONCE = "a-random-nonce-from-the-phone"
ISSUERS = {"google": "https://accounts.google.com", "apple": "https://appleid.apple.com"}
PROVIDER_KEY = RSAKey.generate_key(2048, {"kid": "current"})
FOREIGN_KEY = RSAKey.generate_key(2048, {"kid": "current"})
ROTATED_KEY = RSAKey.generate_key(2048, {"kid": "next"})


@pytest.fixture
def config(database_url):
    return build_config(
        database_url, google_client_ids="google-ios, google-android", apple_client_ids="apple-ios"
    )


@pytest.fixture
def services(services, config, httpserver):
    publish_keys(httpserver, PROVIDER_KEY)
    providers = [replace(item, key_set_url=httpserver.url_for("/keys")) for item in build_providers(config)]
    return replace(services, identity_verifier=OidcIdentityVerifier(providers))


def publish_keys(httpserver, *keys):
    httpserver.clear()
    httpserver.expect_request("/keys").respond_with_json(KeySet(list(keys)).as_dict(private=False))


def build_claims(provider="google", **overrides):
    claims = {
        "iss": ISSUERS[provider],
        "aud": f"{provider}-ios",
        "sub": "subject-1",
        "iat": int(time.time()),
        "exp": int(time.time()) + 600,
        "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
        "email": "driver@gmail.com",
        "email_verified": True,
    }
    return {name: value for name, value in (claims | overrides).items() if value is not None}


def post_token(client, id_token, provider="google", nonce=NONCE):
    return client.post("/auth/social", json={"provider": provider, "idToken": id_token, "nonce": nonce})


def sign_in_with(client, provider="google", key=PROVIDER_KEY, **overrides):
    id_token = jwt.encode({"alg": "RS256", "kid": key.kid}, build_claims(provider, **overrides), key)
    return post_token(client, id_token, provider)


@pytest.mark.parametrize("provider", ISSUERS)
def test_valid_token_starts_a_session(client, provider):
    token = sign_in_with(client, provider).json["token"]

    assert client.get("/sync/pull", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_android_token_with_an_authorized_party_is_accepted(client):
    assert sign_in_with(client, aud="google-ios", azp="google-android").status_code == 200


@pytest.mark.parametrize(
    "overrides",
    [
        {"iss": ISSUERS["apple"]},
        {"iss": None},
        {"aud": "another-app"},
        {"aud": "apple-ios"},
        {"aud": None},
        {"exp": 1_000_000_000},
        {"exp": None},
        {"nonce": "another-nonce"},
        {"nonce": NONCE},
        {"nonce": None},
        {"sub": None},
        {"email": None},
    ],
    ids=str,
)
def test_token_with_a_wrong_claim_is_invalid(client, overrides):
    response = sign_in_with(client, **overrides)

    assert (response.status_code, response.json["code"]) == (401, "id_token_invalid")


@pytest.mark.parametrize("key", [FOREIGN_KEY, ROTATED_KEY], ids=["known key id", "unknown key id"])
def test_token_with_a_wrong_signature_is_invalid(client, key):
    assert sign_in_with(client, key=key).status_code == 401


def test_token_with_another_algorithm_is_invalid(client):
    id_token = jwt.encode({"alg": "HS256", "kid": "current"}, build_claims(), OctKey.generate_key())

    assert post_token(client, id_token).status_code == 401


@pytest.mark.parametrize("id_token", ["x", "a.b.c", "W10.e30.", "MQ.e30.", "e30.e30.", "é.é.é"])
def test_malformed_token_is_invalid(client, id_token):
    assert post_token(client, id_token).status_code == 401


def test_subject_keeps_its_account_when_the_email_changes(client):
    first_id = sign_in_with(client).json["accountId"]

    assert sign_in_with(client, email="renamed@gmail.com").json["accountId"] == first_id


@pytest.mark.parametrize(
    ("provider", "claims", "is_linked"),
    [
        ("google", {"email": "driver@gmail.com"}, True),
        ("google", {"email": "driver@example.com", "hd": "example.com"}, True),
        ("apple", {"email": "driver@icloud.com", "email_verified": "true"}, True),
        ("google", {"email": "driver@example.com"}, False),
        ("google", {"email": "driver@gmail.com", "email_verified": False}, False),
        ("apple", {"email": "driver@gmail.com"}, False),
        ("apple", {"email": "driver@icloud.com", "email_verified": "false"}, False),
    ],
)
def test_email_links_accounts_only_if_the_provider_hosts_it(client, sign_in, provider, claims, is_linked):
    provider_account_id = sign_in_with(client, provider, **claims).json["accountId"]

    assert (sign_in(claims["email"]).account_id == provider_account_id) is is_linked


def test_keys_are_downloaded_once(client, httpserver):
    sign_in_with(client)
    sign_in_with(client, key=ROTATED_KEY)
    sign_in_with(client)

    assert len(httpserver.log) == 1


def test_rotated_keys_are_picked_up(client, httpserver, monkeypatch):
    sign_in_with(client)
    publish_keys(httpserver, ROTATED_KEY)
    monkeypatch.setattr(identity, "KEY_SET_MIN_AGE_SECONDS", 0)

    assert sign_in_with(client, key=ROTATED_KEY).status_code == 200


def test_key_server_failure_is_reported(client, httpserver):
    httpserver.clear()
    httpserver.expect_request("/keys").respond_with_data(status=500)

    response = sign_in_with(client)

    assert (response.status_code, response.json["code"]) == (503, "provider_unavailable")


def test_provider_without_a_client_id_is_unavailable(database_url):
    verifier = OidcIdentityVerifier(build_providers(build_config(database_url)))

    with pytest.raises(identity.ProviderUnavailableError, match="No client id"):
        verifier.verify_id_token("google", "token", NONCE)


def test_deleting_an_account_keeps_the_attempt_count_of_an_unproven_address(client):
    guess = {"email": "driver@example.com", "code": "wrong"}
    client.post("/auth/code/request", json={"email": guess["email"]})
    for _ in range(MAX_ATTEMPTS):
        client.post("/auth/code/verify", json=guess)
    token = sign_in_with(client, email=guess["email"]).json["token"]

    client.delete("/account", headers={"Authorization": f"Bearer {token}"})

    assert client.post("/auth/code/verify", json=guess).json["code"] == "too_many_attempts"
