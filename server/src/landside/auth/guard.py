"""Bearer authentication. Protect a view with `@blueprint.auth_required(auth)`."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar, cast
from uuid import UUID

from apiflask import HTTPError, HTTPTokenAuth
from flask import request
from werkzeug.exceptions import HTTPException

from landside.auth.sessions import Principal, authenticate_token, check_session, verify_signature_and_expiry

# These endpoints check `SESSION_EXISTS` in their first SQL statement, before any side effect, and use
# `check_session_on_error`. A separate query took a sixth of their time.
ENDPOINTS_WITH_OWN_SESSION_CHECK = frozenset({"sync.push_changes", "sync.pull_changes"})

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def _authenticate_request(token: str) -> Principal:
    if request.endpoint in ENDPOINTS_WITH_OWN_SESSION_CHECK:
        return verify_signature_and_expiry(token)
    return authenticate_token(token)


auth = HTTPTokenAuth()
auth.verify_token(_authenticate_request)


def get_principal() -> Principal:
    return cast(Principal, auth.current_user)


def get_account_id() -> UUID:
    return get_principal().account_id


def check_session_on_error(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """Decorate a view above `input`, so that an ended session gets its 401 for an invalid request too."""

    @wraps(view)
    def call_view(*arguments: Parameters.args, **options: Parameters.kwargs) -> Result:
        try:
            return view(*arguments, **options)
        except (HTTPError, HTTPException):
            check_session(get_principal())
            raise

    return call_view
