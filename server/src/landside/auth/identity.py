"""Verification of OpenID Connect ID tokens from Google and Apple."""

import hashlib
import time
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any, Protocol

import httpx
from authlib.oidc.core import IDToken
from joserfc import jwt
from joserfc.errors import InvalidKeyIdError, JoseError
from joserfc.jwk import KeySet

from landside.config import Config

ID_TOKEN_ALGORITHMS = ["RS256"]
CLOCK_LEEWAY_SECONDS = 60
KEY_REQUEST_TIMEOUT_SECONDS = 5
KEY_SET_MAX_AGE_SECONDS = 3600
# An unknown key id may mean rotated keys, but must not let callers trigger a download per request.
KEY_SET_MIN_AGE_SECONDS = 60


class InvalidIdTokenError(Exception):
    """The token does not prove an identity."""


class ProviderUnavailableError(Exception):
    """The provider is not configured, or its keys cannot be downloaded."""


@dataclass(frozen=True)
class VerifiedIdentity:
    provider: str
    subject: str
    email: str | None
    # True when the provider hosts the mailbox. A merely verified address may have changed hands since.
    is_email_authoritative: bool


class IdentityVerifier(Protocol):
    def verify_id_token(self, provider_name: str, id_token: str, nonce: str) -> VerifiedIdentity:
        """Verify a token whose nonce claim is the hexadecimal SHA-256 digest of `nonce`."""


@dataclass(frozen=True)
class OidcProvider:
    name: str
    issuers: Sequence[str]
    key_set_url: str
    client_ids: Sequence[str]
    mail_domains: Sequence[str]


def build_providers(config: Config) -> list[OidcProvider]:
    return [
        OidcProvider(
            name="google",
            issuers=["https://accounts.google.com", "accounts.google.com"],
            key_set_url="https://www.googleapis.com/oauth2/v3/certs",
            client_ids=config.google_client_ids,
            mail_domains=["gmail.com", "googlemail.com"],
        ),
        OidcProvider(
            name="apple",
            issuers=["https://appleid.apple.com"],
            key_set_url="https://appleid.apple.com/auth/keys",
            client_ids=config.apple_client_ids,
            mail_domains=["icloud.com", "me.com", "mac.com", "privaterelay.appleid.com"],
        ),
    ]


class OidcIdentityVerifier:
    def __init__(self, providers: Sequence[OidcProvider]) -> None:
        self._providers = {provider.name: provider for provider in providers if provider.client_ids}
        self._key_sets: dict[str, tuple[float, KeySet]] = {}

    def verify_id_token(self, provider_name: str, id_token: str, nonce: str) -> VerifiedIdentity:
        provider = self._providers.get(provider_name)
        if provider is None:
            raise ProviderUnavailableError(f"No client id is configured for {provider_name}.")
        try:
            token = self._decode_token(provider, id_token)
            _validate_claims(provider, token, nonce)
        except (JoseError, ValueError) as error:
            raise InvalidIdTokenError from error
        return _read_identity(provider, token.claims)

    def _decode_token(self, provider: OidcProvider, id_token: str) -> jwt.Token:
        try:
            return jwt.decode(
                id_token, self._get_key_set(provider, KEY_SET_MAX_AGE_SECONDS), ID_TOKEN_ALGORITHMS
            )
        except InvalidKeyIdError:
            return jwt.decode(
                id_token, self._get_key_set(provider, KEY_SET_MIN_AGE_SECONDS), ID_TOKEN_ALGORITHMS
            )

    def _get_key_set(self, provider: OidcProvider, max_age_seconds: int) -> KeySet:
        cached = self._key_sets.get(provider.name)
        if cached is None or time.monotonic() - cached[0] >= max_age_seconds:
            cached = self._key_sets[provider.name] = (time.monotonic(), _download_key_set(provider))
        return cached[1]


def _download_key_set(provider: OidcProvider) -> KeySet:
    try:
        response = httpx.get(provider.key_set_url, timeout=KEY_REQUEST_TIMEOUT_SECONDS).raise_for_status()
        return KeySet.import_key_set(response.json())
    except (httpx.HTTPError, JoseError, ValueError, KeyError) as error:
        raise ProviderUnavailableError(f"The keys of {provider.name} cannot be downloaded.") from error


def _validate_claims(provider: OidcProvider, token: jwt.Token, nonce: str) -> None:
    options = {
        "iss": {"essential": True, "values": list(provider.issuers)},
        "aud": {"essential": True, "values": list(provider.client_ids)},
    }
    params = {"nonce": hashlib.sha256(nonce.encode()).hexdigest()}
    IDToken(token.claims, token.header, options, params).validate(leeway=CLOCK_LEEWAY_SECONDS)


def _read_identity(provider: OidcProvider, claims: Mapping[str, Any]) -> VerifiedIdentity:
    email = claims.get("email", "").lower()
    # Apple sends the flag as a string. Google sets `hd` for a mailbox in a Workspace domain.
    is_verified = claims.get("email_verified") in (True, "true")
    is_hosted = email.rpartition("@")[2] in provider.mail_domains or "hd" in claims
    return VerifiedIdentity(provider.name, claims["sub"], email or None, is_verified and is_hosted)
