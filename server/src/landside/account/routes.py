from uuid import UUID

import click
from apiflask import APIBlueprint, EmptySchema

from landside.account.deletion import delete_account
from landside.auth.guard import auth, get_account_id

blueprint = APIBlueprint("account", __name__, cli_group="account")


@blueprint.delete("/account")
@blueprint.auth_required(auth)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="deleteAccount", responses={503: "`service_unavailable`"})
def delete_own_account() -> str:
    """Delete the account and all of its data"""
    delete_account(get_account_id())
    return ""


@blueprint.cli.command("delete")
@click.argument("account_ids", type=click.UUID, nargs=-1, required=True)
def delete_accounts(account_ids: tuple[UUID, ...]) -> None:
    """Delete accounts by id, such as those that were deleted after the restored backup was taken."""
    for account_id in account_ids:
        delete_account(account_id)
