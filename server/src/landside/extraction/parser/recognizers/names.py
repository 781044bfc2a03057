"""People's names. A name's tags say how it was found; `resolvers.passenger` chooses the passenger's."""

from itertools import takewhile

from landside.extraction.parser.message import Message
from landside.extraction.parser.recognizers.places import has_place_label
from landside.extraction.parser.tokens import Gap, Kind, Token
from landside.extraction.parser.vocabulary import compile_pattern, load_tag_index, load_terms

MAX_WORD_COUNT = 3
NAME_LABELS = frozenset({"name", "passenger", "contact", "booker"})
# Tags that a name's label may have besides those above.
COMPATIBLE_LABELS = frozenset({"phone", "emoji", "outbound_leg", "return_leg", "change"})
PLACE_WORD_TAGS = ("street", "venue", "hotel", "area")

LABELED_VALUE_PATTERN = compile_pattern(
    r"{han}{2,5}?(?: ?{title_after})?(?:等(?=\x00)|(?!{han}))|(?:[a-z]+, ?)?[a-z][a-z.'/ -]{0,38}[a-z](?![a-z\d])|[\u3040-\u30ff\uac00-\ud7af ]{2,12}"
)
NAME_END_PATTERN = compile_pattern(
    r" (?:-|/|x|and|with|plus|on|tel|mob|mobile|phone|party|from|to|at|is|will|for)(?: |$)|等$"
)
# Read before the keywords, because a given name may contain one.
INTRODUCED_NAME_PATTERN = compile_pattern(
    r"(?:[我他她爸妈人]叫|名字[是叫]?|联[络系]人是?)(?P<name>{surname}{han}{1,2}?)(?=[^{han_range}]|$|电话|手机|[他她我])"
)
HAN_NAME_PATTERN = compile_pattern(r"{surname}{han}{1,2}")
HAN_NAME_END_PATTERN = compile_pattern(r"{surname}{han}{0,2}\Z")
LATIN_WORD_PATTERN = compile_pattern(r"[a-z][a-z'-]*")


def recognize_labeled_names(message: Message) -> None:
    labels = [
        token
        for token in message.tokens
        if token.kind is Kind.LABEL
        and token.tags & NAME_LABELS
        and token.tags <= NAME_LABELS | COMPATIBLE_LABELS
    ]
    message.claim_tokens(_read_labeled_value(message, label) for label in labels)
    message.claim_matches(INTRODUCED_NAME_PATTERN, lambda match: _build_name(*match.span("name"), "cued"))


def _read_labeled_value(message: Message, label: Token) -> Token | None:
    value = LABELED_VALUE_PATTERN.search(message.unclaimed, *label.value)
    if not value or (label.has_tag("phone") and not label.has_tag("name")):
        return None
    name = NAME_END_PATTERN.split(value[0])[0].rstrip()
    keywords = list(load_tag_index("cues", "stop_words").find_matches(name))
    if (
        keywords
        and keywords[0].start == 0
        and keywords[0].end > 1
        and (len(keywords) > 1 or keywords[0].end == len(name))
    ):
        return None
    return (
        Token(Kind.NAME, value.start(), value.start() + len(name), tags=frozenset({"labeled"}))
        if name
        else None
    )


def recognize_names(message: Message) -> None:
    tokens, absorbed_end = [], 0
    for token in message.tokens:
        if token.start < absorbed_end:
            continue
        name = _read_titled_name(token) or _read_han_name(token) or _read_latin_name(token)
        if name and name.start > token.start:
            tokens.append(Token(Kind.TEXT, token.start, name.start))
        tokens.append(name or token)
        absorbed_end = tokens[-1].end
    message.link_tokens(tokens)


def _build_name(start: int, end: int, tag: str) -> Token:
    return Token(Kind.NAME, start, end, tags=frozenset({tag}))


def _is_latin_word(token: Token) -> bool:
    return token.kind is Kind.TEXT and LATIN_WORD_PATTERN.fullmatch(token.text) is not None


def _list_name_words(first: Token) -> list[Token]:
    """Return `first` and the unknown words after it, without those that begin a place name."""
    words = [first, *takewhile(_is_latin_word, first.walk_forward(MAX_WORD_COUNT - 1))]
    if len(words) == 1 and (last := first.get_next()) and last.has_tag("known_area", "street", "venue"):
        return [first] if last.precedes_tag(*PLACE_WORD_TAGS, "to", "arrow") else [first, last]
    return words[:-1] if len(words) > 2 and words[-1].precedes_tag(*PLACE_WORD_TAGS) else words


def _read_titled_name(token: Token) -> Token | None:
    if token.has_tag("title_before"):
        is_street_suffix = (
            token.text.startswith("dr")
            and token.follows_kind(Kind.TEXT)
            and token.previous
            and token.previous.follows_kind(Kind.NUMBER)
        )
        first = token.get_next(Gap.SPACE)
        if (
            first
            and not is_street_suffix
            and first.kind in (Kind.TEXT, Kind.KEYWORD)
            and not first.has_tag("filler")
        ):
            return _build_name(token.start, _list_name_words(first)[-1].end, "titled")
    name = (
        token.kind is Kind.TEXT
        and token.precedes_tag("title_after")
        and HAN_NAME_END_PATTERN.search(token.text)
    )
    return _build_name(token.start + name.start(), token.next.end, "titled") if name and token.next else None


def _find_name_tag(first: Token, last: Token) -> str | None:
    """Return how the context marks the words from `first` to `last` as a name, if it does."""
    if last.precedes_tag(*PLACE_WORD_TAGS, "house_number"):
        return None
    if first.follows_tag("name", "surname"):
        return "weakly_cued" if first.follows_tag("weak_name") else "cued"
    is_before_phone = last.precedes_kind(Kind.PHONE, max_gap=Gap.CLAUSE) or last.precedes_tag(
        "phone", max_gap=Gap.CLAUSE
    )
    if is_before_phone or (
        first.follows_kind(Kind.PHONE, max_gap=Gap.CLAUSE) and last.gap_after >= Gap.SPACE
    ):
        return "beside_phone"
    ends_message = last.gap_after >= Gap.LINE
    if (
        ends_message
        and first.previous
        and first.previous.has_tag("sign_off", "arrow")
        and not first.previous.follows_kind(Kind.AIRPORT, Kind.TERMINAL)
    ):
        is_dash = first.previous.has_tag("arrow")
        follows_sentence = first.previous.gap_before >= Gap.SENTENCE or first.previous.follows_kind(
            Kind.PHONE
        )
        return "signature" if not is_dash or follows_sentence else None
    return None


def _read_han_name(token: Token) -> Token | None:
    if token.kind is not Kind.TEXT:
        return None
    if token.follows_tag("surname") and len(token.text) == 1 and not token.text.isascii():
        return _build_name(token.start, token.end, "surname_only")
    if not HAN_NAME_PATTERN.fullmatch(token.text):
        return None
    stands_alone = token.gap_before >= Gap.SPACE and token.gap_after >= Gap.SPACE and len(token.text) == 3
    is_route_end = token.follows_tag("arrow", "to", "from") or token.precedes_tag("arrow", "to", "deliver")
    tag = _find_name_tag(token, token) or (
        "bare" if stands_alone and not is_route_end and not token.label else None
    )
    return _build_name(token.start, token.end, tag) if tag else None


def _read_latin_name(token: Token) -> Token | None:
    is_given_name = token.text in load_terms("given_name") and token.kind in (Kind.TEXT, Kind.KEYWORD)
    follows_cue = token.follows_tag("name") and not token.follows_tag("weak_name")
    if not (_is_latin_word(token) or is_given_name or (follows_cue and token.has_tag("known_area"))):
        return None
    previous = token.get_previous()
    if previous and _is_latin_word(previous) and not is_given_name:
        return None
    words = _list_name_words(token)
    if has_place_label(token) or token.follows_kind(Kind.NUMBER) or words[-1].precedes_tag(*PLACE_WORD_TAGS):
        return None
    tag = _find_name_tag(token, words[-1])
    if is_given_name and len(words) > 1 and tag in (None, "signature"):
        is_route_end = token.follows_tag("to", "from", "located", "street")
        return None if is_route_end else _build_name(token.start, words[-1].end, tag or "full_name")
    if (
        tag is None
        and len(words) == 2
        and all(map(_is_latin_word, words))
        and _is_object_of_pickup(token, words[-1])
    ):
        tag = "bare"
    if tag is None and is_given_name and token.previous and not token.previous.text.isascii():
        tag = "bare"
    is_place = (
        tag == "beside_phone" and not is_given_name and token.follows_tag("to", "from", "located", "arrow")
    )
    return _build_name(token.start, words[-1].end, tag) if tag and not is_place else None


def _is_object_of_pickup(first: Token, last: Token) -> bool:
    """Match "collect Jane Doe from" and "car for Jane Doe"."""
    is_collected = first.follows_tag("pickup") and last.precedes_tag("from", "located")
    return is_collected or (first.previous is not None and first.previous.text == "for")
