"""Creates the demo accounts through the same validation and merge as a phone's push."""

from datetime import datetime, timedelta
from itertools import chain
from random import Random
from uuid import NAMESPACE_OID, UUID, uuid4, uuid5
from zoneinfo import ZoneInfo

from demo import catalog
from demo.catalog import Label, Passenger, Place, Source
from demo.schedule import FIXED_BOOKINGS, generate_routine_bookings
from demo.trips import Fields, build_drafts, build_trip_fields, describe_place
from landside.account.registration import ensure_email_account
from landside.auth.sessions import authenticate_token, end_session, start_session
from landside.extensions import db
from landside.sync.collections import COLLECTIONS
from landside.sync.push import apply_push
from landside.sync.validation import ValidatedPush

DEMO_LANGUAGES_BY_EMAIL = {"driver@example.com": "en", "siji@example.com": "zh"}
TIME_ZONE = ZoneInfo("Asia/Taipei")
RANDOM_SEED = 7
SETTINGS = {
    "cost_per_km": "4.50",
    "buffer_min": 20,
    "currency": "TWD",
    "reminder_min": 60,
    "airport_wait_min": 40,
    "check_in_lead_min": 180,
    **describe_place("home", catalog.BANQIAO),
}


def seed_demo_accounts(now: datetime) -> None:
    """Fill each demo account that has never held a record."""
    for email, language in DEMO_LANGUAGES_BY_EMAIL.items():
        account = ensure_email_account(email)
        db.session.commit()
        if account.sync_version == 0:
            principal = authenticate_token(start_session(account.id))
            apply_push(principal, _build_push(account.id, language, now.astimezone(TIME_ZONE)))
            end_session(principal.session_id)


def _build_push(account_id: UUID, language: str, now: datetime) -> ValidatedPush:
    bookings = chain(FIXED_BOOKINGS, generate_routine_bookings(Random(RANDOM_SEED)))
    trips = [build_trip_fields(booking, now) for booking in bookings] + build_drafts(now)
    records: dict[str, list[Fields]] = {
        "trips": [{"id": uuid4(), **trip} for trip in trips],
        "passengers": [_describe_contact(passenger) for passenger in catalog.PASSENGERS],
        "sources": [_describe_contact(source) for source in catalog.SOURCES],
        "settings": [{"id": account_id, **SETTINGS}],
    }
    push = ValidatedPush()
    for collection in COLLECTIONS:
        push.changes[collection] = []
        for record in records[collection.name]:
            values = {name: _resolve_value(value, language) for name, value in record.items()}
            values["updated_at"] = values.setdefault("created_at", now - timedelta(days=90))
            push.changes[collection].append(collection.change_model.model_validate(values))
    return push


def _describe_contact(contact: Passenger | Source) -> Fields:
    fields = contact._asdict()
    return {"id": contact, "name": fields.pop("label"), **fields}


def _resolve_value(value: object, language: str) -> object:
    """Replace a catalog entry by its text in `language`, its record id or its stop fields."""
    match value:
        case Label():
            return getattr(value, language)
        case Passenger() | Source():
            return uuid5(NAMESPACE_OID, value.label.en)
        case Place():
            return {"text": _resolve_value(value.label, language), "lat": value.lat, "lng": value.lng}
        case list():
            return [_resolve_value(item, language) for item in value]
        case _:
            return value
