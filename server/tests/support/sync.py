from datetime import UTC, datetime, timedelta
from uuid import uuid4

from landside.schemas import format_instant

START_TIME = datetime(2027, 1, 15, tzinfo=UTC)


def build_instant(second):
    return format_instant(START_TIME + timedelta(seconds=second))


def build_change(record_id=None, second=0, **fields):
    return {"id": record_id or str(uuid4()), "updatedAt": build_instant(second), **fields}


def push(client, **body):
    """Push `body` and return the rejected changes."""
    response = client.post("/sync/push", json=body)
    assert response.status_code == 200, response.json
    return response.json["rejectedChanges"]


def pull(client, since=None):
    response = client.get("/sync/pull", query_string={"since": since})
    assert response.status_code == 200, response.json
    return response.json


def pull_trip(client):
    [trip] = pull(client)["trips"]
    return trip
