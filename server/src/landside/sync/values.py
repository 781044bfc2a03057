"""Value types of record fields. They bound shapes and ranges; the business rules live in the app."""

import re
from enum import StrEnum
from typing import Annotated

from pydantic import BeforeValidator, Field

_UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def _replace_unstorable_characters(value: object) -> object:
    # PostgreSQL cannot store NUL or a lone surrogate, and a driver cannot see one to remove it.
    return _UNSTORABLE_CHARACTER.sub("\ufffd", value) if isinstance(value, str) else value


ShortText = Annotated[str, Field(max_length=1000), BeforeValidator(_replace_unstorable_characters)]
LongText = Annotated[str, Field(max_length=20_000), BeforeValidator(_replace_unstorable_characters)]
Minutes = Annotated[int, Field(ge=0, le=1_000_000)]
Kilometers = Annotated[float, Field(ge=0, le=1_000_000)]


class TripStatus(StrEnum):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class TripDirection(StrEnum):
    TO_AIRPORT = "to_airport"
    FROM_AIRPORT = "from_airport"
    CHARTER = "charter"
    OTHER = "other"


class SourceType(StrEnum):
    REGULAR = "regular"
    FLEET = "fleet"
    AGENCY = "agency"
    REFERRAL = "referral"
    DISPATCH_GROUP = "dispatch_group"
    OTHER = "other"


class PaymentMethod(StrEnum):
    CASH = "cash"
    TRANSFER = "transfer"
    CARD = "card"
    PLATFORM = "platform"
    OTHER = "other"


class Payer(StrEnum):
    PASSENGER = "passenger"
    SOURCE = "source"
