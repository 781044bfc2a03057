"""Totals of passengers, bags and child seats."""

from landside.extraction.parser.reading import Reading, Readings
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import Kind, Token, select_tokens

MAX_COUNTS = {"pax_count": 60, "luggage_count": 99, "child_seats": 9}
COUNT_LABELS = ("count", "passenger", "adult", "child", "luggage", "child_seat")


def resolve_counts(order: Order) -> Readings:
    addends = {
        "pax_count": _select_passengers(order.find_tokens(Kind.PASSENGERS)),
        "luggage_count": _select_luggage(order.find_tokens(Kind.LUGGAGE)),
        "child_seats": _select_child_seats(order.find_tokens(Kind.CHILD_SEATS)),
    }
    readings: Readings = {
        name: _read_total(tokens)
        for name, tokens in addends.items()
        if 0 < _sum_counts(tokens) <= MAX_COUNTS[name]
    }
    return readings | _multiply_luggage(readings, addends["luggage_count"])


def _multiply_luggage(readings: Readings, tokens: list[Token]) -> Readings:
    """Read 每人一件 and "2 bags each"."""
    if len(tokens) != 1 or not tokens[0].is_a("per_person") or "pax_count" not in readings:
        return {}
    total = tokens[0].value * readings["pax_count"].value
    is_multiplied = tokens[0].value < total <= MAX_COUNTS["luggage_count"]
    return {"luggage_count": Reading(total, tokens[0], "inferred", tokens[0].value)} if is_multiplied else {}


def _sum_counts(tokens: list[Token]) -> int:
    return sum(token.value for token in tokens)


def _read_total(tokens: list[Token]) -> Reading[int]:
    span = Token(tokens[0].kind, min(token.start for token in tokens), max(token.end for token in tokens))
    is_implied = tokens[0].kind is Kind.PASSENGERS and tokens[0].is_a("implied")
    return Reading(_sum_counts(tokens), span).doubt_unless(not is_implied)


def _select_first_statement(tokens: list[Token]) -> list[Token]:
    """Drop repetitions: keep the labeled counts if there are any, and else those of the first line."""
    labeled = [token for token in tokens if token.has_label(*COUNT_LABELS)]
    return labeled or [token for token in tokens if token.line_index == tokens[0].line_index]


def _select_stated(tokens: list[Token]) -> list[Token]:
    return [token for token in tokens if not token.is_a("implied")]


def _select_passengers(tokens: list[Token]) -> list[Token]:
    """Return the size of the party, or the adults and children that make it up."""
    # A number under a vehicle label is the car's capacity.
    tokens = [token for token in tokens if not token.has_label("vehicle", "service")] or tokens
    adults = select_tokens(tokens, "adult_count")
    adults = _select_first_statement(_select_stated(adults) or adults[:1])
    children = _select_first_statement(select_tokens(tokens, "child_count"))
    party = max(select_tokens(tokens, "party_count"), key=_rank_party, default=None)
    if party is None:
        return adults + children if adults else []
    if children and not adults and children[0].follows("and") and children[0].left.left is party:
        return [party, *children]
    return adults + children if _sum_counts(adults + children) > party.value else [party]


def _rank_party(party: Token) -> tuple[bool, bool, int]:
    return party.has_label("count", "passenger"), party.follows("total"), party.value


def _select_luggage(tokens: list[Token]) -> list[Token]:
    tokens = _select_first_statement(tokens)
    if totals := [token for token in tokens if token.follows("total")]:
        return totals[:1]
    # In 3件(2大1小), the first count is the total of the others.
    is_itemized = len(tokens) > 2 or (len(tokens) == 2 and tokens[1].is_a("breakdown"))
    return tokens[:1] if is_itemized and tokens[0].value == _sum_counts(tokens[1:]) else tokens


def _select_child_seats(tokens: list[Token]) -> list[Token]:
    seat_types = list({token.text: token for token in tokens}.values())
    return _select_first_statement(_select_stated(tokens) or seat_types)
