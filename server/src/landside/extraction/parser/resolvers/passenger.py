"""The passenger's name and phone, as distinct from those of the booker and the driver."""

from landside.extraction.parser.message import Message
from landside.extraction.parser.reading import Reading, Readings
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import Gap, Kind, Token, contains_tag, select_kind
from landside.extraction.parser.vocabulary import compile_pattern
from landside.extraction.schemas import ReasonCode

NAME_SCORES = {
    "labeled": 6.0,
    "cued": 5.0,
    "titled": 4.0,
    "beside_phone": 3.0,
    "weakly_cued": 3.0,
    "full_name": 3.5,
    "bare": 1.5,
    "signature": 1.0,
    "surname_only": 0.5,
}
CONFIDENT_NAME_SCORE = 3.0
MAX_NAME_LENGTH = 80
PERSONAL_NAME_PATTERN = compile_pattern(r"{surname}")
DRIVER_NAME_PATTERN = compile_pattern(r".{1,3}{driver_title}")


def resolve_passenger(message: Message, order: Order) -> Readings:
    readings: Readings = {}
    names = next((names for layer in order.layers if (names := _list_names(layer))), [])
    name = max(names, key=_score_name, default=None)
    if name:
        reason_code: ReasonCode | None = None if _score_name(name) >= CONFIDENT_NAME_SCORE else "inferred"
        readings["passenger_name"] = Reading(
            message.get_display_text(name)[:MAX_NAME_LENGTH], name, reason_code
        )
    if phone := _read_phone(order, name):
        readings["passenger_phone"] = phone
    return readings


def _read_phone(order: Order, name: Token | None) -> Reading[str] | None:
    scores = {
        phone: _score_phone(phone, name)
        for phone in order.find_tokens(Kind.PHONE)
        if _may_be_passengers(phone, name)
    }
    if not scores:
        return None
    phone = max(scores, key=scores.__getitem__)
    rivals = (
        other for other in scores if other.value != phone.value and other.line_index != phone.line_index
    )
    if rival := next((other for other in rivals if scores[other] >= scores[phone]), None):
        return Reading(phone.value, phone, "conflicting_values", rival.value)
    has_other_people = any(other is not name for other in order.find_tokens(Kind.NAME)) or bool(
        order.find_tokens(Kind.LABEL)
    )
    is_doubtful = scores[phone] < 0 or (scores[phone] == 0 and has_other_people)
    return Reading(phone.value, phone, "inferred" if is_doubtful else None)


def _list_names(tokens: list[Token]) -> list[Token]:
    return [name for name in select_kind(tokens, Kind.NAME) if _score_name(name) > 0]


def _is_addressee(name: Token) -> bool:
    """Match the driver in "Hi Mr. Lin" and 陳大哥你好, but not the customer whom a confirmation greets."""
    is_greeted = name.follows_tag("greeting") or (
        name.precedes_tag("greeting_after") and name.previous is None
    )
    is_confirmation = name.previous is not None and name.previous.text in ("dear", "亲爱的")
    is_driver = DRIVER_NAME_PATTERN.fullmatch(name.text) is not None and (
        name.gap_before >= Gap.LINE or is_greeted
    )
    return is_driver or (is_greeted and not is_confirmation) or name.follows_tag("booker")


def _score_name(name: Token) -> float:
    if not name.has_tag("labeled") and _is_addressee(name):
        return 0.0
    score = max(NAME_SCORES.get(tag, 0.0) for tag in name.tags)
    if not name.text.isascii() and not PERSONAL_NAME_PATTERN.match(name.text):
        score -= 2.0
    if name.has_label("booker") or name.follows_tag("greeting"):
        return score - 3.5
    return (
        score
        + name.has_label("passenger")
        + (name.has_tag("titled") and name.follows_tag("name", "fetch", "pickup"))
    )


def _find_owner(phone: Token) -> Token | None:
    for token in phone.walk_backward(5, Gap.LINE):
        if token.kind in (Kind.NAME, Kind.PHONE):
            return token if token.kind is Kind.NAME else None
    return None


def _is_bookers(phone: Token) -> bool:
    return phone.has_label("booker") or contains_tag(phone.walk_backward(4, Gap.CLAUSE), "booker")


def _may_be_passengers(phone: Token, name: Token | None) -> bool:
    owner = _find_owner(phone)
    if name and owner and owner is not name:
        is_signed = owner.has_tag("signature") or owner.follows_tag("sign_off", "booker", max_gap=Gap.LINE)
        if is_signed or owner.has_label("booker"):
            return False
    is_writers = contains_tag(phone.walk_backward(4), "writer_phone")
    return (
        not _is_bookers(phone)
        or (name is not None and owner is name)
        or is_writers
        or (name is not None and name.has_label("booker"))
    )


def _score_phone(phone: Token, name: Token | None) -> int:
    is_labeled = phone.has_label("phone", "contact", "passenger", "name")
    is_beside_name = name is not None and _find_owner(phone) is name
    return (
        is_labeled
        + phone.has_label("passenger")
        + 2 * is_beside_name
        - 3 * (_is_bookers(phone) and not is_beside_name)
    )
