from datetime import UTC, datetime
from uuid import uuid4

import click
from apiflask import APIBlueprint
from flask import Response
from sqlalchemy import update

from landside.account.models import Account
from landside.auth.guard import auth, check_session_on_error, get_principal
from landside.config import get_config
from landside.extensions import db
from landside.rate_limits import limit_rate
from landside.sync.live_updates import notify_sessions
from landside.sync.pull import read_page
from landside.sync.push import apply_push
from landside.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse
from landside.sync.tasks import start_purge
from landside.sync.validation import validate_push

blueprint = APIBlueprint("sync", __name__, url_prefix="/sync", cli_group="sync")
# A request is counted before its session is checked, so an ended session must not share another's limit.
limit_per_session = limit_rate(
    lambda: get_config().sync_limit_per_session, lambda: get_principal().session_id
)


@blueprint.post("/push")
@blueprint.auth_required(auth)
@limit_per_session
@check_session_on_error
@blueprint.input(PushRequest)
@blueprint.output(PushResponse)
@blueprint.doc(operation_id="pushChanges", responses={429: "`rate_limited`", 503: "`service_unavailable`"})
def push_changes(json_data: PushRequest) -> PushResponse:
    """Apply queued changes"""
    principal = get_principal()
    push = validate_push(json_data, principal.account_id)
    session_ids = apply_push(principal, push)
    # The phone that pushed pulls next in any case.
    notify_sessions([id_ for id_ in session_ids if id_ != principal.session_id])
    if push.deleted_ids:
        start_purge()
    return PushResponse(rejected_changes=push.rejected_changes, server_time=datetime.now(UTC))


@blueprint.get("/pull")
@blueprint.auth_required(auth)
@limit_per_session
@check_session_on_error
@blueprint.input(PullQuery, location="query")
@blueprint.output(PullResponse)
@blueprint.doc(
    operation_id="pullChanges",
    responses={409: "`cursor_reset`", 429: "`rate_limited`", 503: "`service_unavailable`"},
)
def pull_changes(query_data: PullQuery) -> Response:
    """Read up to 500 records and deleted ids that changed after a cursor"""
    page = read_page(get_principal(), query_data.since)
    # APIFlask would convert the page to dictionaries first, which takes twice as long.
    return Response(page.model_dump_json(), mimetype="application/json")


@blueprint.cli.command("reset-epoch")
def reset_epoch() -> None:
    """Invalidate every cursor after a restore, so that phones upload what the backup lacks."""
    db.session.execute(update(Account).values(sync_epoch=uuid4()))
    db.session.commit()
    click.echo("Every phone will upload its records at its next sync.")
