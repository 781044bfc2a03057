"""Totals of passengers, bags and child seats."""

from landside.extraction.parser.reading import Reading, Readings
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import Kind, Token

MAX_PASSENGER_COUNT = 60
MAX_LUGGAGE_COUNT = 99
MAX_CHILD_SEAT_COUNT = 9
COUNT_LABELS = ("count", "passenger", "adult", "child", "luggage", "child_seat")


def resolve_counts(order: Order) -> Readings:
    totals = (
        ("pax_count", _total_passengers(order.find_tokens(Kind.PASSENGERS)), MAX_PASSENGER_COUNT),
        ("luggage_count", _total_luggage(order.find_tokens(Kind.LUGGAGE)), MAX_LUGGAGE_COUNT),
        ("child_seats", _total_child_seats(order.find_tokens(Kind.CHILD_SEATS)), MAX_CHILD_SEAT_COUNT),
    )
    return {name: total for name, total, maximum in totals if total and 0 < total.value <= maximum}


def _sum_counts(tokens: list[Token]) -> Reading[int] | None:
    if not tokens:
        return None
    is_implied = all(token.has_tag("implied") for token in tokens) and tokens[0].kind is Kind.PASSENGERS
    span = Token(tokens[0].kind, tokens[0].start, tokens[-1].end)
    return Reading(sum(token.value for token in tokens), span, "inferred" if is_implied else None)


def _select_first_statement(tokens: list[Token]) -> list[Token]:
    """Drop repetitions: keep the labeled counts if there are any, and else those of the first line."""
    labeled = [token for token in tokens if token.has_label(*COUNT_LABELS)]
    return labeled or [token for token in tokens if token.line_index == tokens[0].line_index]


def _total_passengers(tokens: list[Token]) -> Reading[int] | None:
    tokens = [token for token in tokens if not token.has_label("vehicle", "service")] or tokens
    parties = [token for token in tokens if token.has_tag("party_count")]
    explicit_adults = [
        token for token in tokens if token.has_tag("adult_count") and not token.has_tag("implied")
    ]
    adults = explicit_adults or [token for token in tokens if token.has_tag("adult_count")][:1]
    children = [token for token in tokens if token.has_tag("child_count")]
    members = sorted(
        _select_first_statement(adults) + _select_first_statement(children), key=lambda token: token.start
    )
    if not parties:
        return _sum_counts(members) if adults or not children else None
    party = max(
        parties,
        key=lambda token: (token.has_label("count", "passenger"), token.follows_tag("total"), token.value),
    )
    if (
        children
        and not adults
        and children[0].follows_tag("and")
        and children[0].previous
        and children[0].previous.previous is party
    ):
        return _sum_counts([party, *children])
    member_total = _sum_counts(members)
    return member_total if member_total and member_total.value > party.value else _sum_counts([party])


def _total_luggage(tokens: list[Token]) -> Reading[int] | None:
    tokens = _select_first_statement(tokens)
    stated_totals = [token for token in tokens if token.follows_tag("total")]
    if stated_totals:
        return _sum_counts(stated_totals[:1])
    # In "3件(2大1小)" the first count is the total of the others.
    is_itemized = len(tokens) > 1 and tokens[0].value == sum(token.value for token in tokens[1:])
    is_breakdown = is_itemized and (len(tokens) > 2 or tokens[1].has_tag("breakdown"))
    return _sum_counts(tokens[:1] if is_breakdown else tokens)


def _total_child_seats(tokens: list[Token]) -> Reading[int] | None:
    explicit = [token for token in tokens if not token.has_tag("implied")]
    return _sum_counts(
        _select_first_statement(explicit or list({token.text: token for token in tokens}.values()))
    )
