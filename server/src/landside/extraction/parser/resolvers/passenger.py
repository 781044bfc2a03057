"""The passenger's name and phone, as distinct from those of the booker and the driver."""

from rapidfuzz.distance import Levenshtein

from landside.extraction.parser.message import Message
from landside.extraction.parser.reading import Reading, Readings
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import (
    EDGE,
    Gap,
    Kind,
    Token,
    TokenIndex,
    contains_token,
    select_tokens,
)
from landside.extraction.parser.vocabulary import compile_pattern

NAME_SCORES = {
    "labeled": 6.0,
    "cued": 5.0,
    "titled": 4.0,
    "full_name": 3.5,
    "beside_phone": 3.0,
    "weakly_cued": 3.0,
    "bare": 1.5,
    "signature": 1.0,
    "surname_only": 0.5,
}
CONFIDENT_NAME_SCORE = 3.0
BOOKER_PENALTY = 3.5
COMPANY_PENALTY = 2.0
MAX_CORRECTED_DIGIT_COUNT = 3
MAX_NAME_LENGTH = 80
MAX_OPENING_LENGTH = 200

SURNAME_PATTERN = compile_pattern(r"{surname}")
DRIVER_NAME_PATTERN = compile_pattern(r".{1,3}{driver_title}")


def resolve_passenger(message: Message, order: Order) -> Readings:
    readings: Readings = {}
    name = _choose_name(order)
    if name.is_a("signature") and _names_other_passenger(message):
        return {}
    if name is not EDGE:
        reading = Reading(message.get_display_text(name)[:MAX_NAME_LENGTH], name)
        readings["passenger_name"] = reading.doubt_unless(_score_name(name) >= CONFIDENT_NAME_SCORE)
    if phone := _read_phone(order, name):
        readings["passenger_phone"] = phone
    return readings


def _choose_name(order: Order) -> Token:
    """Return the best name of the first layer that has one, but a signature only as a last resort."""
    names = [max(names, key=_score_name) for names in map(_list_names, order.layers) if names]
    return min(names, key=lambda name: name.is_a("signature"), default=EDGE)


def _names_other_passenger(message: Message) -> bool:
    """The writer who signs a message for several trips is not the passenger of the last one."""
    names = _list_names(TokenIndex(message.tokens[:MAX_OPENING_LENGTH]))
    return any(_score_name(name) >= CONFIDENT_NAME_SCORE for name in names)


def _list_names(layer: TokenIndex) -> list[Token]:
    return [name for name in layer.select_tokens(Kind.NAME) if name.is_a("labeled") or not _is_driver(name)]


def _is_driver(name: Token) -> bool:
    """Match "Hi Mr. Lin" and 陳大哥你好, but not the customer whom a confirmation greets."""
    is_greeted = name.follows("greeting") or (name.precedes("greeting_after") and name.previous is EDGE)
    has_driver_title = DRIVER_NAME_PATTERN.fullmatch(name.text) is not None and name.gap_before >= Gap.LINE
    is_staff = name.follows("booker") and not name.follows("writer_phone")
    return has_driver_title or is_staff or (is_greeted and not name.follows("salutation"))


def _score_name(name: Token) -> float:
    score = max(NAME_SCORES.get(tag, 0.0) for tag in name.tags)
    if not name.is_latin and not SURNAME_PATTERN.match(name.text):
        score -= COMPANY_PENALTY
    if name.has_label("booker") or name.follows("greeting"):
        return score - BOOKER_PENALTY
    is_picked_up = name.is_a("titled") and name.follows("name", "fetch", "pickup")
    return score + name.has_label("passenger") + is_picked_up


def _read_phone(order: Order, name: Token) -> Reading[str] | None:
    phones = [phone for phone in order.find_tokens(Kind.PHONE) if not _belongs_to_other_person(phone, name)]
    if not phones:
        return None
    scores = {phone: _score_phone(phone, name) for phone in phones}
    phone = (
        phones[-1]
        if order.has("self_correction") and _are_alike(phones[0], phones[-1])
        else max(phones, key=scores.__getitem__)
    )
    rivals = [
        other
        for other in phones
        if scores[other] >= scores[phone] and phone not in (other.previous, other.next)
    ]
    may_be_others = any(token is not name for token in order.select_tokens(Kind.NAME, Kind.LABEL))
    is_certain = scores[phone] > 0 or (scores[phone] == 0 and not may_be_others)
    return Reading(phone.value, phone).contest(rival.value for rival in rivals).doubt_unless(is_certain)


def _are_alike(first: Token, second: Token) -> bool:
    """A corrected number differs from the wrong one in a few digits."""
    return bool(Levenshtein.distance(first.value, second.value) <= MAX_CORRECTED_DIGIT_COUNT)


def _find_owner(phone: Token) -> Token | None:
    nearest = select_tokens(phone.list_before(5, Gap.LINE), Kind.NAME, Kind.PHONE)[:1]
    return next(iter(select_tokens(nearest, Kind.NAME)), None)


def _belongs_to_booker(phone: Token) -> bool:
    return phone.has_label("booker") or contains_token(phone.list_before(4, Gap.CLAUSE), "booker")


def _belongs_to_other_person(phone: Token, name: Token) -> bool:
    owner = _find_owner(phone)
    if owner is name or name.has_label("booker"):
        return False
    if owner and name is not EDGE:
        is_signature = owner.is_a("signature") or owner.follows("sign_off", "booker", max_gap=Gap.LINE)
        if is_signature or owner.has_label("booker"):
            return True
    return _belongs_to_booker(phone) and not contains_token(phone.list_before(4), "writer_phone")


def _score_phone(phone: Token, name: Token) -> int:
    label_score = phone.has_label("phone", "contact", "passenger", "name") + phone.has_label("passenger")
    if _find_owner(phone) is name:
        return label_score + 2
    return label_score - 3 if _belongs_to_booker(phone) else label_score
