"""The date on which an order was placed or sent, whatever its label is."""

from datetime import timedelta

from landside.extraction.parser.calendar import resolve_date, resolve_time
from landside.extraction.parser.message import Message
from landside.extraction.parser.tokens import Gap, Kind, Token, contains_token, select_tokens

MAX_DIVIDER_SCOPE = 60


def discard_timestamps(message: Message) -> None:
    """Drop the dates that cannot be a trip's, with their times, if the message has another date."""
    dates = select_tokens(message.tokens, Kind.DATE)
    timestamps = (
        [day for day in dates if _has_passed(message, day) or _is_chat_divider(day)] if len(dates) > 1 else []
    )
    if 0 < len(timestamps) < len(dates):
        discarded = {*timestamps, *(day.right for day in timestamps if day.precedes(Kind.TIME))}
        message.link_tokens(token for token in message.tokens if token not in discarded)


def _is_chat_divider(token: Token) -> bool:
    """Match a line that says only "Today" and that heads no time."""
    if token.value.day_offset != 0 or min(token.gap_before, token.gap_after) < Gap.LINE or token.label:
        return False
    schedule = select_tokens(token.list_after(MAX_DIVIDER_SCOPE, Gap.PARAGRAPH), Kind.DATE, Kind.TIME)
    return contains_token(schedule[:1], Kind.DATE)


def _has_passed(message: Message, token: Token) -> bool:
    if (token.value.week_offset or 0) < 0:
        return True
    now = message.context.local_now
    day = resolve_date(token.value, now.date()) if token.value.year else None
    if day is None or day.value != now.date():
        return day is not None and day.value < now.date()
    time_of_day = timedelta(hours=now.hour, minutes=now.minute)
    return token.precedes(Kind.TIME) and resolve_time(token.right.value).value <= time_of_day
