from dataclasses import dataclass
from datetime import date, datetime
from typing import Literal
from zoneinfo import ZoneInfo

InputKind = Literal["text", "image", "speech"]


@dataclass(frozen=True)
class ParseContext:
    """Where, when and how a message was captured. `captured_at` must be timezone-aware."""

    time_zone: ZoneInfo
    locale: str
    captured_at: datetime
    input_kind: InputKind = "text"

    @property
    def local_now(self) -> datetime:
        return self.captured_at.astimezone(self.time_zone)

    @property
    def today(self) -> date:
        return self.local_now.date()
