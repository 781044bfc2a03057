from dataclasses import dataclass
from datetime import date, datetime
from functools import cached_property
from typing import Literal
from zoneinfo import ZoneInfo

from landside.geo.gazetteer import get_country_code, get_currency_code

InputKind = Literal["text", "image", "speech"]


@dataclass(frozen=True)
class ParseContext:
    """Where, when and how a message was captured. `captured_at` must be timezone-aware."""

    time_zone: ZoneInfo
    locale: str
    captured_at: datetime
    input_kind: InputKind = "text"

    @cached_property
    def local_now(self) -> datetime:
        return self.captured_at.astimezone(self.time_zone)

    @cached_property
    def today(self) -> date:
        return self.local_now.date()

    @cached_property
    def is_chinese(self) -> bool:
        return self.locale.lower().startswith("zh")

    @cached_property
    def locale_region(self) -> str | None:
        subtags = self.locale.replace("_", "-").split("-")[1:]
        return next((subtag.upper() for subtag in subtags if len(subtag) == 2), None)

    @cached_property
    def country_code(self) -> str | None:
        """The country in which the driver works: that of the time zone, else that of the locale."""
        return get_country_code(self.time_zone.key) or self.locale_region

    @cached_property
    def currency_code(self) -> str | None:
        return get_currency_code(self.country_code) if self.country_code else None
