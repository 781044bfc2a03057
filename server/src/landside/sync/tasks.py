import logging

from celery import shared_task
from kombu.exceptions import OperationalError
from sqlalchemy import delete

from landside.extensions import db
from landside.sync.collections import DELETABLE_COLLECTIONS

logger = logging.getLogger(__name__)


@shared_task(name="sync.purge_deleted_records", ignore_result=True)
def purge_deleted_records() -> None:
    """Remove the contents of deleted records. Their tombstones stay."""
    for collection in DELETABLE_COLLECTIONS:
        db.session.execute(delete(collection.table).where(collection.table.c.deleted_at.is_not(None)))
        db.session.commit()


def start_purge() -> None:
    try:
        purge_deleted_records.delay()
    except OperationalError:
        logger.warning("The broker is unavailable; deleted records wait for the periodic purge")
