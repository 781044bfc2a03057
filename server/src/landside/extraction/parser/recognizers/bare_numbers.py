"""Numbers without a unit. Four digits may be a time or a fare, as in `1800新竹送 1800`."""

from landside.extraction.parser.label_values import PLACE_LABELS
from landside.extraction.parser.message import Message
from landside.extraction.parser.recognizers.places import has_place_label
from landside.extraction.parser.recognizers.times import WrittenTime
from landside.extraction.parser.tokens import Gap, Kind, Token, group_tokens

MIN_UNMARKED_AMOUNT = 100
MAX_COUNT = 60
MONEY_TAGS = ("fare", "total", "payout", "collect", "commission", "deposit", "balance", "surcharge")
MONEY_CUE_TAGS = (*MONEY_TAGS, "top_up", "bundle", "cash", "card", "transfer")
TIME_CUE_TAGS = (
    "arrival",
    "departure",
    "pickup",
    "fetch",
    "deliver",
    "from_airport",
    "to_airport",
    "charter",
)
ROUTE_TAGS = (
    "known_area",
    "landmark",
    "street",
    "hotel",
    "venue",
    "postcode",
    "hotel_brand",
    "fetch",
    "deliver",
)
COUNT_KINDS_BY_LABEL = (
    ("child_seat", Kind.CHILD_SEATS, "seat_count"),
    ("adult", Kind.PASSENGERS, "adult_count"),
    ("child", Kind.PASSENGERS, "child_count"),
    ("count", Kind.PASSENGERS, "party_count"),
    ("passenger", Kind.PASSENGERS, "party_count"),
    ("luggage", Kind.LUGGAGE, "luggage_count"),
)


def classify_bare_numbers(message: Message) -> None:
    has_time = any(token.kind is Kind.TIME for token in message.tokens)
    for line in group_tokens(message.tokens, Gap.LINE):
        line_has_time = any(token.kind is Kind.TIME for token in line)
        last_route_start = max((token.start for token in line if _is_route_word(token)), default=-1)
        for token in line:
            if token.kind is Kind.NUMBER:
                leads_route = token.start < last_route_start and not line_has_time
                _classify_number(token, leads_route, has_time)
                line_has_time = line_has_time or isinstance(token.value, WrittenTime)
                has_time = has_time or line_has_time


def _is_route_word(token: Token) -> bool:
    return token.kind in (Kind.AIRPORT, Kind.FLIGHT, Kind.TERMINAL) or token.has_tag(
        *ROUTE_TAGS, *TIME_CUE_TAGS, "arrow"
    )


def _classify_number(token: Token, leads_route: bool, message_has_time: bool) -> None:
    if _is_house_number(token):
        token.kind, token.tags = Kind.KEYWORD, frozenset({"house_number", "leading"})
    elif (
        token.follows_tag("street")
        and token.value < MIN_UNMARKED_AMOUNT
        and token.precedes_tag("arrow", "to")
    ):
        token.kind, token.tags = Kind.KEYWORD, frozenset({"house_number"})
    elif _classify_count(token):
        return
    elif clock := _read_clock(token, leads_route, message_has_time):
        token.kind, token.value = Kind.TIME, clock
    elif _is_amount(token):
        token.kind, token.tags = Kind.AMOUNT, frozenset({"unmarked"})


def _is_house_number(token: Token) -> bool:
    """Match the number of "27 Elgin Crescent"."""
    if (
        token.text.startswith("0")
        or not token.text.isdecimal()
        or not token.next
        or not token.next.text.isascii()
    ):
        return False
    could_be_time = len(token.text) == 4 and (token.gap_before >= Gap.LINE or token.follows_kind(Kind.DATE))
    if could_be_time and not token.label and token.text.endswith(("0", "5")):
        return False
    for index, word in enumerate(token.walk_forward(4)):
        if word.has_tag("street") and (index > 0 or word.text == "broadway"):
            return True
        if word.kind is not Kind.TEXT and not word.has_tag(
            "known_area", "landmark", "connector", "street", "venue", "area"
        ):
            return False
    return False


def _classify_count(token: Token) -> bool:
    if not token.text.isdecimal() or token.value > MAX_COUNT or token.has_label(*MONEY_TAGS, "date", "time"):
        return False
    options = [option for option in COUNT_KINDS_BY_LABEL if token.has_label(option[0])]
    if not options:
        return False
    # Under 人數/行李, the second number belongs to the second word.
    is_second = token.follows_kind(Kind.PASSENGERS, max_gap=Gap.CLAUSE)
    _, token.kind, tag = options[-1] if is_second else options[0]
    token.value, token.tags = int(token.value), frozenset({tag})
    return True


def _has_money_cue(token: Token) -> bool:
    is_after_cue = token.follows_tag(*MONEY_CUE_TAGS) or token.precedes_tag(
        "cash", "payout", "total", "card", "fare"
    )
    return token.has_label(*MONEY_TAGS) or is_after_cue


def _read_clock(token: Token, leads_route: bool, message_has_time: bool) -> WrittenTime | None:
    if not token.text.isdecimal() or len(token.text) > 4:
        return None
    if len(token.text) <= 2:
        return WrittenTime(int(token.value), 0) if _is_bare_hour(token) else None
    hour, minute = divmod(int(token.value), 100)
    if hour > 24 or minute > 59 or not _is_time_position(token, leads_route, message_has_time):
        return None
    period = token.previous.value if token.previous and token.follows_kind(Kind.PERIOD) else None
    return WrittenTime(hour, minute, period, is_24_hour=len(token.text) == 4)


def _is_bare_hour(token: Token) -> bool:
    """Match "at 7" and "tomorrow 7", but not "for 3", which counts people."""
    is_cued = (
        token.previous is not None
        and token.follows_tag("at")
        and token.previous.text not in ("for", "to", "is")
    )
    is_complete = not token.precedes_kind(Kind.TEXT, Kind.NUMBER) and not token.precedes_tag(*ROUTE_TAGS)
    is_beside_date = token.follows_kind(Kind.PERIOD) or token.precedes_kind(Kind.DATE, Kind.PERIOD)
    return 1 <= token.value <= 12 and is_complete and (is_cued or is_beside_date or token.has_label("time"))


def _is_time_position(token: Token, leads_route: bool, message_has_time: bool) -> bool:
    if len(token.text) == 4 and token.text.startswith("0"):
        return True
    if token.has_label("time", "date", "arrival", "departure") or token.follows_kind(Kind.PERIOD):
        return True
    if has_place_label(token) and not token.follows_kind(Kind.DATE):
        return False
    if token.has_label(*MONEY_TAGS) or token.follows_tag("fare", "total", "payout", "collect", "commission"):
        return False
    if token.follows_kind(Kind.DATE) or (leads_route and not token.follows_kind(Kind.VEHICLE)):
        return True
    if len(token.text) == 3:
        return False
    has_time_cue = token.precedes_tag(
        "arrival", "departure", "pickup", max_gap=Gap.NONE
    ) or token.follows_tag("arrival", "change", "pickup")
    is_range_end = (
        token.follows_tag("arrow") and token.previous is not None and token.previous.follows_kind(Kind.TIME)
    )
    is_round_amount = token.text.endswith(("00", "50"))
    is_beside_flight = token.follows_kind(Kind.FLIGHT, max_gap=Gap.CLAUSE) and token.gap_after < Gap.LINE
    is_only_time = (
        not message_has_time
        and not token.follows_kind(Kind.VEHICLE)
        and (token.gap_after < Gap.LINE or token.gap_before >= Gap.LINE)
        and token.next is not None
    )
    is_cued = (
        has_time_cue
        or is_range_end
        or token.follows_tag("departure")
        or token.precedes_tag("arrival", "departure")
    )
    return is_cued or (
        not _has_money_cue(token) and (not is_round_amount or is_beside_flight or is_only_time)
    )


def _is_amount(token: Token) -> bool:
    if token.text.startswith("0") or token.value >= 1_000_000:
        return False
    if _has_money_cue(token):
        return token.value >= 10 or token.has_label(*MONEY_TAGS)
    is_in_value = token.has_label(*PLACE_LABELS, "flight", "phone", "name") and token.gap_after < Gap.LINE
    is_round = token.value % 5 == 0
    return (
        token.value >= MIN_UNMARKED_AMOUNT
        and is_round
        and not is_in_value
        and not token.has_label("phone", "flight", "address")
    )
