"""People's names. A name's tag says how it was found; `resolvers.passenger` chooses the passenger's."""

from itertools import takewhile

from landside.extraction.parser.label_values import has_place_label
from landside.extraction.parser.message import Message
from landside.extraction.parser.tokens import EDGE, Gap, Kind, Token, build_token, select_tokens
from landside.extraction.parser.vocabulary import compile_pattern, load_tags, load_terms

MAX_WORD_COUNT = 3
PLACE_SUFFIX_TAGS = load_tags("place_suffixes")
PLACE_END_TAGS = ("landmark", "known_area", "hotel", "hotel_brand", "venue")
ROUTE_CUES = ("to", "from", "located", "arrow")

HAN_NAME_PATTERN = compile_pattern(r"{surname}{han}{1,2}")
HAN_NAME_END_PATTERN = compile_pattern(r"{surname}{han}{0,2}\Z")
LATIN_WORD_PATTERN = compile_pattern(r"[a-z][a-z'-]*")


def recognize_names(message: Message) -> None:
    names: list[Token] = []
    for token in select_tokens(message.tokens, Kind.TEXT, "title_before", "known_area"):
        if (not names or token.start >= names[-1].end) and (name := _read_name(token)):
            names += [Token(Kind.TEXT, token.start, name.start), name] if name.start > token.start else [name]
    message.replace_tokens(names)


def _read_name(token: Token) -> Token | None:
    if token.is_a("title_before"):
        return _read_titled_name(token)
    if token.is_latin:
        return _read_latin_name(token) if token.is_a(Kind.TEXT, "known_area") else None
    return _read_han_name(token) if token.kind is Kind.TEXT else None


def _is_unknown_word(token: Token) -> bool:
    return token.kind is Kind.TEXT and LATIN_WORD_PATTERN.fullmatch(token.text) is not None


def _list_name_words(first: Token) -> list[Token]:
    """Return `first` and the unknown words after it, without those that begin a place name."""
    words = [first, *takewhile(_is_unknown_word, first.list_after(MAX_WORD_COUNT - 1))]
    # Many surnames are also towns or address words: Preston, Hill.
    if len(words) == 1 and first.precedes("known_area", "street", "venue"):
        return words if first.next.precedes(*PLACE_SUFFIX_TAGS, "to", "arrow") else [first, first.next]
    return words[:-1] if len(words) > 2 and words[-1].precedes(*PLACE_SUFFIX_TAGS) else words


def _read_titled_name(title: Token) -> Token | None:
    is_drive = title.text.startswith("dr") and title.follows(Kind.TEXT) and title.left.follows(Kind.NUMBER)
    if is_drive or not title.precedes(Kind.TEXT, Kind.KEYWORD) or title.precedes("filler"):
        return None
    return build_token(Kind.NAME, (title.start, _list_name_words(title.next)[-1].end), "titled")


def _find_context_tag(first: Token, last: Token) -> str | None:
    """Return how the neighbors mark the words from `first` to `last` as a name, if they do."""
    if first.previous.is_a("sign_off") and (
        last.gap_after >= Gap.LINE or last.precedes(Kind.PHONE, max_gap=Gap.CLAUSE)
    ):
        return "signature"
    if first.follows("name", "surname", max_gap=Gap.SPACE if first is last else Gap.CLAUSE):
        return "weakly_cued" if first.follows("weak_name") else "cued"
    if last.precedes("self_introduction") and not first.follows("filler", "to", "from"):
        return "weakly_cued" if first.text in load_terms("given_name") else "bare"
    is_reached_on_phone = last.precedes("locative", max_gap=Gap.CLAUSE) and last.next.precedes(Kind.PHONE)
    if is_reached_on_phone or last.precedes(Kind.PHONE, "phone", max_gap=Gap.CLAUSE):
        return "beside_phone"
    if first.follows(Kind.PHONE, max_gap=Gap.CLAUSE) and last.gap_after >= Gap.SPACE:
        return "beside_phone"
    return "signature" if _is_signing_dash(first.previous) and last.gap_after >= Gap.LINE else None


def _is_signing_dash(token: Token) -> bool:
    return token.is_a("dash") and (token.gap_before >= Gap.SENTENCE or token.follows(Kind.PHONE))


def _read_han_name(token: Token) -> Token | None:
    span = token.start, token.end
    if token.precedes("title_after") and (name := HAN_NAME_END_PATTERN.search(token.text)):
        return build_token(Kind.NAME, (token.start + name.start(), token.next.end), "titled")
    if token.follows("surname") and len(token.text) == 1:
        return build_token(Kind.NAME, span, "surname_only")
    if len(token.text) == 2 and token.follows("weak_name") and token.precedes(Kind.PHONE):
        return build_token(Kind.NAME, span, "weakly_cued")
    if not HAN_NAME_PATTERN.fullmatch(token.text) or token.precedes(*PLACE_SUFFIX_TAGS, "house_number"):
        return None
    if tag := _find_context_tag(token, token):
        return build_token(Kind.NAME, span, tag)
    stands_alone = min(token.gap_before, token.gap_after) >= Gap.SPACE and not token.label
    is_route_end = token.follows(*ROUTE_CUES) or token.precedes("arrow", "to", "deliver")
    is_full_name = len(token.text) >= 3 or min(token.gap_before, token.gap_after) >= Gap.LINE
    return (
        build_token(Kind.NAME, span, "bare") if stands_alone and is_full_name and not is_route_end else None
    )


def _read_latin_name(first: Token) -> Token | None:
    is_given_name = first.text in load_terms("given_name")
    is_introduced = first.follows("name") and not first.follows("weak_name")
    starts_phrase = _is_unknown_word(first) and not _is_unknown_word(first.left)
    if not (is_given_name or starts_phrase or (is_introduced and first.is_a("known_area"))):
        return None
    words = _list_name_words(first)
    # The rest of "mum's".
    if first.text == "s":
        return None
    # A word before "a" or "the" is a verb: "my son left a bag".
    if len(words) == 1 and not is_given_name and first.precedes("determiner", "article"):
        return None
    if has_place_label(first) or first.follows(Kind.NUMBER) or words[-1].precedes(*PLACE_SUFFIX_TAGS):
        return None
    tag = _find_context_tag(first, words[-1]) or _find_shape_tag(words, is_given_name)
    follows_route_cue = first.follows(*ROUTE_CUES, "street") and not _is_signing_dash(first.left)
    is_route_end = follows_route_cue and tag in ("beside_phone", "full_name", "bare")
    return build_token(Kind.NAME, (first.start, words[-1].end), tag) if tag and not is_route_end else None


def _is_isolated_pair(words: list[Token]) -> bool:
    """Match two unknown words that form a sentence after the opening, or that precede the party's size."""
    first, last = words[0], words[-1]
    if len(words) != 2 or not all(map(_is_unknown_word, words)) or first.previous is EDGE or first.label:
        return False
    is_counted = last.precedes(Kind.PASSENGERS, max_gap=Gap.CLAUSE)
    ends_sentence = last.gap_after is Gap.SENTENCE or last.next is EDGE
    return first.gap_before >= Gap.SENTENCE and (is_counted or ends_sentence)


def _is_counted_guest(first: Token, last: Token) -> bool:
    """Match the Latin name in a Chinese line: 台北W飯店 Tan Wei Ling 2位, TG634 Somchai 2位."""
    if first.gap_before is not Gap.SPACE or not last.precedes(Kind.PASSENGERS, "group_noun"):
        return False
    if first.follows(Kind.FLIGHT):
        return not last.next.is_latin
    return not first.previous.is_latin and first.follows(*PLACE_END_TAGS)


def _find_shape_tag(words: list[Token], is_given_name: bool) -> str | None:
    first, last = words[0], words[-1]
    if is_given_name and len(words) > 1:
        return "full_name"
    if first.follows("article") and last.precedes("group_noun", "booking_noun"):
        return "bare"
    if _is_isolated_pair(words):
        return "bare"
    is_last_word = first.next is EDGE and first.gap_before >= Gap.SENTENCE
    is_inside_han_text = not first.previous.is_latin
    if (is_given_name and (is_last_word or is_inside_han_text)) or _is_counted_guest(first, last):
        return "bare"
    # "collect Priyanka Rao from", "a car for Priyanka Rao"
    is_object = first.follows("beneficiary") or (first.follows("pickup") and last.precedes("from", "located"))
    return "bare" if is_object and len(words) == 2 and _is_unknown_word(last) else None
