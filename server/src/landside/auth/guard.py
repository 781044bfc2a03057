"""Bearer authentication. Protect a view with `@blueprint.auth_required(auth)`."""

from typing import cast
from uuid import UUID

from apiflask import HTTPTokenAuth

from landside.auth.sessions import Principal, authenticate_token

auth = HTTPTokenAuth()
auth.verify_token(authenticate_token)


def get_principal() -> Principal:
    return cast(Principal, auth.current_user)


def get_account_id() -> UUID:
    return get_principal().account_id
