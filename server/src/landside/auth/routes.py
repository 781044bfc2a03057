import logging

from apiflask import APIBlueprint, EmptySchema
from flask import request

from landside.account.models import Account
from landside.account.registration import ensure_email_account, ensure_provider_account
from landside.auth.codes import consume_code, store_code
from landside.auth.guard import auth, get_principal
from landside.auth.identity import InvalidIdTokenError, ProviderUnavailableError
from landside.auth.mail import MailDeliveryError
from landside.auth.schemas import (
    CodeRequest,
    CodeSignInRequest,
    ProviderSignInRequest,
    RefreshResponse,
    SignInResponse,
)
from landside.auth.sessions import end_session, renew_session, start_session
from landside.config import get_config
from landside.errors import ApiError
from landside.rate_limits import enforce_rate_limit, limit_rate
from landside.services import get_services

MAX_AUTH_REQUEST_BYTES = 16 * 1024

logger = logging.getLogger(__name__)
blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")
limit_per_ip = limit_rate(lambda: get_config().sign_in_limit_per_ip, lambda: request.remote_addr)


@blueprint.before_request
def limit_request_size() -> None:
    request.max_content_length = MAX_AUTH_REQUEST_BYTES


@blueprint.post("/code/request")
@limit_per_ip
@blueprint.input(CodeRequest)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="requestCode", responses={429: "`rate_limited`", 503: "`mail_unavailable`"})
def request_code(json_data: CodeRequest) -> str:
    """Email a sign-in code"""
    services, email = get_services(), json_data.email
    enforce_rate_limit(get_config().code_request_limit_per_email, email)
    code = services.generate_code(email)
    store_code(email, code)
    try:
        services.mailer.send_code(email, code, json_data.locale)
    except MailDeliveryError:
        logger.exception("Sign-in code delivery failed")
        raise ApiError(503, "mail_unavailable", "The code could not be sent.") from None
    return ""


@blueprint.post("/code/verify")
@limit_per_ip
@blueprint.input(CodeSignInRequest)
@blueprint.output(SignInResponse)
@blueprint.doc(
    operation_id="verifyCode", responses={401: "`code_invalid`", 429: "`rate_limited` or `too_many_attempts`"}
)
def verify_code(json_data: CodeSignInRequest) -> SignInResponse:
    """Exchange an emailed code for a session"""
    consume_code(json_data.email, json_data.code)
    return _sign_in(ensure_email_account(json_data.email))


@blueprint.post("/social")
@limit_per_ip
@blueprint.input(ProviderSignInRequest)
@blueprint.output(SignInResponse)
@blueprint.doc(
    operation_id="signInWithProvider",
    responses={401: "`id_token_invalid`", 429: "`rate_limited`", 503: "`provider_unavailable`"},
)
def sign_in_with_provider(json_data: ProviderSignInRequest) -> SignInResponse:
    """Exchange a Google or Apple ID token for a session"""
    verifier = get_services().identity_verifier
    try:
        identity = verifier.verify_id_token(json_data.provider, json_data.id_token, json_data.nonce)
    except InvalidIdTokenError:
        raise ApiError(401, "id_token_invalid", "The ID token is invalid or has expired.") from None
    except ProviderUnavailableError as error:
        logger.exception("Identity provider %s is unavailable", json_data.provider)
        raise ApiError(503, "provider_unavailable", str(error)) from None
    return _sign_in(ensure_provider_account(identity))


@blueprint.post("/refresh")
@blueprint.auth_required(auth)
@blueprint.output(RefreshResponse)
@blueprint.doc(operation_id="refreshSession")
def refresh_session() -> RefreshResponse:
    """Extend the session by 90 days"""
    return RefreshResponse(token=renew_session(get_principal()))


@blueprint.post("/sign-out")
@blueprint.auth_required(auth)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="signOut")
def sign_out() -> str:
    """End the session"""
    end_session(get_principal().session_id)
    return ""


def _sign_in(account: Account) -> SignInResponse:
    return SignInResponse(account_id=account.id, email=account.email, token=start_session(account.id))
