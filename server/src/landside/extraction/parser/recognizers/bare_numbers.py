"""Numbers without a unit. Four digits may be a time or a fare, as in `1800新竹送 1800`."""

from landside.extraction.parser.calendar import WrittenTime
from landside.extraction.parser.label_values import PLACE_LABELS, has_place_label
from landside.extraction.parser.message import Message
from landside.extraction.parser.tokens import (
    EDGE,
    Gap,
    Kind,
    Token,
    contains_token,
    group_tokens,
    select_tokens,
)
from landside.extraction.parser.vocabulary import load_tags

MIN_UNMARKED_AMOUNT = 100
MIN_CUED_AMOUNT = 10
MAX_AMOUNT = 1_000_000
MAX_COUNT = 60
MAX_STREET_WORD_COUNT = 4
MAX_PHONE_DISTANCE = 8
ROUND_ENDINGS = ("00", "50")

DIRECTION_TAGS = ("from_airport", "to_airport")
MONEY_TAGS = load_tags("money_roles")
PRICE_TAGS = load_tags("price_roles")
PAYMENT_TAGS = load_tags("payment_methods")
PRECEDING_MONEY_CUES = tuple(MONEY_TAGS | PAYMENT_TAGS)
FOLLOWING_MONEY_CUES = tuple(PRICE_TAGS | PAYMENT_TAGS)
PLACE_WORD_TAGS = load_tags("place_names") | load_tags("place_suffixes")
ROUTE_TRAITS = (Kind.AIRPORT, Kind.FLIGHT, Kind.TERMINAL, *PLACE_WORD_TAGS, *load_tags("route_verbs"))
COUNT_KINDS_BY_LABEL = {
    "child_seat": (Kind.CHILD_SEATS, "seat_count"),
    "adult": (Kind.PASSENGERS, "adult_count"),
    "child": (Kind.PASSENGERS, "child_count"),
    "count": (Kind.PASSENGERS, "party_count"),
    "passenger": (Kind.PASSENGERS, "party_count"),
    "luggage": (Kind.LUGGAGE, "luggage_count"),
}


def classify_bare_numbers(message: Message) -> None:
    if not select_tokens(message.tokens, Kind.NUMBER):
        return
    has_time = contains_token(message.tokens, Kind.TIME)
    for line in group_tokens(message.tokens, Gap.LINE):
        numbers = select_tokens(line, Kind.NUMBER)
        # A line's time comes before its route, and its fare after.
        route_words = (
            select_tokens(line, *ROUTE_TRAITS) if numbers and not contains_token(line, Kind.TIME) else []
        )
        route_end = route_words[-1].start if route_words else -1
        for number in numbers:
            _classify_number(number, leads_route=number.start < route_end, has_time=has_time)
            if number.is_a(Kind.TIME):
                has_time, route_end = True, -1


def _classify_number(token: Token, leads_route: bool, has_time: bool) -> None:
    if _starts_address(token):
        token.kind, token.tags = Kind.KEYWORD, frozenset({"house_number", "leading"})
    elif token.follows("street") and token.precedes("arrow", "to") and token.value < MIN_UNMARKED_AMOUNT:
        token.kind, token.tags = Kind.KEYWORD, frozenset({"house_number"})
    elif count_kind := _find_count_kind(token):
        token.kind, token.tags, token.value = count_kind[0], frozenset({count_kind[1]}), int(token.value)
    elif clock := _read_clock(token, leads_route, has_time):
        token.kind, token.value = Kind.TIME, clock
    elif _is_amount(token):
        token.kind, token.tags = Kind.AMOUNT, frozenset({"unmarked"})


def _starts_address(token: Token) -> bool:
    """Match the number of "27 Elgin Crescent", but not that of "15/1 1430 Oxford St"."""
    if not token.precedes(Kind.TEXT, Kind.KEYWORD) or not token.next.is_latin:
        return False
    digits = token.text
    is_in_time_position = not token.label and (token.gap_before >= Gap.LINE or token.follows(Kind.DATE))
    is_time = is_in_time_position and len(digits) == 4 and digits.endswith(("0", "5"))
    if is_time or digits.startswith("0") or not digits.isdecimal():
        return False
    for index, word in enumerate(token.list_after(MAX_STREET_WORD_COUNT)):
        if word.is_a("street") and (index > 0 or word.is_a("landmark")):
            return True
        if not word.is_a(Kind.TEXT, "connector", *PLACE_WORD_TAGS):
            return False
    return False


def _find_count_kind(token: Token) -> tuple[Kind, str] | None:
    if not token.label or token.has_label(*MONEY_TAGS, "date", "time"):
        return None
    if not token.text.isdecimal() or token.value > MAX_COUNT:
        return None
    options = [option for label, option in COUNT_KINDS_BY_LABEL.items() if label in token.label]
    # Under 人數/行李, the second number belongs to the second word.
    is_second = contains_token(token.list_before(2, Gap.CLAUSE), Kind.PASSENGERS) and not token.follows(
        Kind.LABEL
    )
    return options[-1 if is_second else 0] if options else None


def _is_changed_price(token: Token) -> bool:
    """Match 車資改1400 and "fare changed to 1400"."""
    cue = token.left.left if token.follows("to", "filler") else token.left
    subject = cue.left.left if cue.follows("filler") else cue.left
    return cue.is_a("change") and subject.is_a(*PRICE_TAGS)


def _is_leg_price(token: Token) -> bool:
    """Match the first number of a line that ends 送機1000 接機1100."""
    other = token.next.next
    is_pair = token.follows(*DIRECTION_TAGS) and token.precedes(*DIRECTION_TAGS, max_gap=Gap.CLAUSE)
    return (
        is_pair
        and other.kind is Kind.NUMBER
        and all(text.endswith(ROUND_ENDINGS) for text in (token.text, other.text))
    )


def _has_money_cue(token: Token) -> bool:
    is_cued = token.follows(*PRECEDING_MONEY_CUES) or token.precedes(*FOLLOWING_MONEY_CUES)
    return is_cued or token.has_label(*MONEY_TAGS) or _is_changed_price(token)


def _read_clock(token: Token, leads_route: bool, has_time: bool) -> WrittenTime | None:
    if not token.text.isdecimal() or len(token.text) > 4:
        return None
    if len(token.text) <= 2:
        return WrittenTime(int(token.value), 0) if _is_bare_hour(token) else None
    hour, minute = divmod(int(token.value), 100)
    if hour > 24 or minute > 59 or not _is_time(token, leads_route, has_time):
        return None
    period = token.left.value if token.follows(Kind.PERIOD) else None
    return WrittenTime(hour, minute, period, is_24_hour=len(token.text) == 4)


def _is_bare_hour(token: Token) -> bool:
    """Match "at 7" and "7 tomorrow", but not "at 7 Oak Gate"."""
    is_cued = token.follows("hour_preposition", Kind.PERIOD) or token.precedes(Kind.PERIOD)
    is_complete = not token.precedes(Kind.TEXT, Kind.NUMBER, *PLACE_WORD_TAGS)
    if token.follows(Kind.PERIOD) and not token.left.is_latin and token.gap_after > Gap.NONE:
        return bool(1 <= token.value <= 12)
    return 1 <= token.value <= 12 and is_complete and (is_cued or token.has_label("time"))


def _is_time(token: Token, leads_route: bool, has_time: bool) -> bool:
    has_four_digits = len(token.text) == 4
    if (has_four_digits and token.text.startswith("0")) or token.follows(Kind.PERIOD, Kind.DATE):
        return True
    if token.has_label("time", "date", "arrival", "departure"):
        return True
    if has_place_label(token) or token.has_label(*MONEY_TAGS) or token.follows(*PRICE_TAGS):
        return False
    if _is_changed_price(token) or (has_time and _is_leg_price(token)):
        return False
    if leads_route and not token.follows(Kind.VEHICLE):
        return has_four_digits or token.gap_before >= Gap.LINE
    return has_four_digits and (_has_time_cue(token) or _is_unlikely_amount(token, has_time))


def _has_time_cue(token: Token) -> bool:
    ends_range = token.follows("arrow") and token.left.follows(Kind.TIME)
    precedes_cue = token.precedes("arrival", "departure") or token.precedes(
        "pickup", "fetch", max_gap=Gap.NONE
    )
    # In 板橋上車 1000, the verb belongs to the place.
    follows_cue = token.follows("arrival", "departure", "change", "pickup") and not token.left.follows(
        Kind.TIME, Kind.TEXT, *PLACE_WORD_TAGS
    )
    starts_list_item = token.left.follows(Kind.AMOUNT) and token.precedes(*PLACE_WORD_TAGS, max_gap=Gap.NONE)
    # In 1830回飯店, the verb is no commission.
    is_return_time = (
        token.precedes("goes_back", max_gap=Gap.NONE)
        and token.next.precedes("same_place", *PLACE_WORD_TAGS)
        and not token.text.endswith(ROUND_ENDINGS)
    )
    return ends_range or is_return_time or precedes_cue or follows_cue or starts_list_item


def _is_unlikely_amount(token: Token, has_time: bool) -> bool:
    if _has_money_cue(token):
        return False
    ends_line = token.gap_after >= Gap.LINE
    is_own_line = ends_line and token.gap_before >= Gap.LINE and token.next is not EDGE
    is_only_candidate = not has_time and not token.follows(Kind.VEHICLE) and (is_own_line or not ends_line)
    is_beside_flight = token.follows(Kind.FLIGHT, max_gap=Gap.CLAUSE) and not ends_line
    return is_only_candidate or is_beside_flight or not token.text.endswith(ROUND_ENDINGS)


def _is_amount(token: Token) -> bool:
    if token.text.startswith("0") or token.value >= MAX_AMOUNT:
        return False
    if token.value < MIN_CUED_AMOUNT:
        return token.has_label(*MONEY_TAGS)
    if _has_money_cue(token):
        return True
    is_inside_value = token.has_label(*PLACE_LABELS, "name") and token.gap_after < Gap.LINE
    is_after_phone = token.text.endswith(ROUND_ENDINGS) and contains_token(
        token.list_before(MAX_PHONE_DISTANCE, Gap.CLAUSE), Kind.PHONE
    )
    if (
        is_inside_value
        or token.has_label("flight", "address")
        or (token.has_label("phone") and not is_after_phone)
    ):
        return False
    return bool(token.value >= MIN_UNMARKED_AMOUNT and token.value % 5 == 0)
