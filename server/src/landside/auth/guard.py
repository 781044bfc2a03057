"""Bearer authentication. Protect a view with `@blueprint.auth_required(auth)`."""

from typing import cast
from uuid import UUID

from apiflask import HTTPTokenAuth
from flask import request

from landside.auth.sessions import Principal, authenticate_token, verify_token

# Their first statement requires `SESSION_EXISTS`. A separate query took a sixth of a sync request's time.
ENDPOINTS_WITH_OWN_SESSION_CHECK = frozenset({"sync.push_changes", "sync.pull_changes"})


def _authenticate_request(token: str) -> Principal:
    if request.endpoint in ENDPOINTS_WITH_OWN_SESSION_CHECK:
        return verify_token(token)
    return authenticate_token(token)


auth = HTTPTokenAuth()
auth.verify_token(_authenticate_request)


def get_principal() -> Principal:
    return cast(Principal, auth.current_user)


def get_account_id() -> UUID:
    return get_principal().account_id
