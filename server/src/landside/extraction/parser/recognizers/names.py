"""People's names. A name's tag says how it was found; `resolvers.passenger` chooses the passenger's."""

from itertools import takewhile

from landside.extraction.parser.label_values import has_place_label
from landside.extraction.parser.message import Match, Message
from landside.extraction.parser.tokens import EDGE, Gap, Kind, Token, build_token, select_tokens
from landside.extraction.parser.vocabulary import compile_pattern, load_tag_index, load_tags, load_terms
from landside.geo.gazetteer import find_place_mentions

MAX_WORD_COUNT = 3
NAME_LABELS = load_tags("name_labels")
NAME_LABEL_QUALIFIERS = load_tags("name_label_qualifiers")
PLACE_SUFFIX_TAGS = load_tags("place_suffixes")
ROUTE_CUES = ("to", "from", "located", "arrow")

HAN_VALUE = r"(?:{title_before}\.? ?)?{han}{2,5}?(?: {han}(?!{han}))?(?: ?{title_after})?(?=等\x00|(?!{han}))"
LATIN_VALUE = r"(?:[a-z]+, ?)?[a-z][a-z.'/& -]{0,38}[a-z](?![a-z\d])"
KANA_OR_HANGUL_VALUE = r"[\u3040-\u30ff\uac00-\ud7af][\u3040-\u30ff\uac00-\ud7af ]{1,11}"
LABELED_VALUE_PATTERN = compile_pattern(rf"{HAN_VALUE}|{LATIN_VALUE}|{KANA_OR_HANGUL_VALUE}")
# 研發協理 康哲瑋
NAME_AFTER_TITLE_PATTERN = compile_pattern(r"(?<=[理长任总事书师]) {surname}{han}{1,2}(?!{han})")
VALUE_END_PATTERN = compile_pattern(r" (?:[-/]|{name_terminator})(?: (?!mrs)|$)")
INTRODUCED_NAME_PATTERN = compile_pattern(
    r"{name_introduction}(?P<name>{surname}{han}{1,2}?)(?=(?!{han})|电话|手机|[他她我])"
)
FULL_NAME = r"(?P<name>{surname}(?!{han}?{title_after}){han}{2})"
RELATED_NAME_PATTERN = compile_pattern(rf"{{relation}} ?{FULL_NAME}(?![路街区站])")
# Some Japanese surnames are also districts: 田中.
JAPANESE_NAME_PATTERN = compile_pattern(
    r"(?P<name>(?<!{han}){japanese_surname}{han}(?![路街区镇站里馆店]){han})(?!{han})"
)
NAME_BEFORE_PHONE_PATTERN = compile_pattern(rf"(?<!{{han}}){FULL_NAME}[ (]{{0,2}}\Z")
HAN_NAME_PATTERN = compile_pattern(r"{surname}{han}{1,2}")
HAN_NAME_END_PATTERN = compile_pattern(r"{surname}{han}{0,2}\Z")
LATIN_WORD_PATTERN = compile_pattern(r"[a-z][a-z'-]*")


def recognize_stated_names(message: Message) -> None:
    """Claim the names after a label or 我叫 before the keywords, because a name may contain one."""
    values = message.find_labeled_values(LABELED_VALUE_PATTERN, *NAME_LABELS)
    message.claim_tokens(_read_labeled_value(value) for label, value in values if _is_name_label(label))
    message.claim_matches(
        lambda _, match: build_token(Kind.NAME, match.span("name"), "cued"), INTRODUCED_NAME_PATTERN
    )
    message.claim_matches(_read_related_name, RELATED_NAME_PATTERN, JAPANESE_NAME_PATTERN)
    message.claim_tokens(
        [_read_name_before_phone(message, phone) for phone in select_tokens(message.tokens, Kind.PHONE)]
    )


def _read_related_name(_: Message, match: Match) -> Token | None:
    keywords = load_tag_index("cues", "stop_words").find_matches(match["name"])
    has_keyword = any(word.end - word.start > 1 or "connector" not in word.values for word in keywords)
    return None if has_keyword else build_token(Kind.NAME, match.span("name"), "cued")


def _read_name_before_phone(message: Message, phone: Token) -> Token | None:
    match = message.search_before(phone.start, NAME_BEFORE_PHONE_PATTERN)
    if not match or not message.is_unclaimed(*match.span()) or find_place_mentions(match["name"], "TW"):
        return None
    name = _read_related_name(message, match)
    return name and build_token(Kind.NAME, match.span("name"), "beside_phone")


def _is_name_label(label: Token) -> bool:
    is_phone_label = label.is_a("phone") and not label.is_a("name")
    return label.tags <= NAME_LABELS | NAME_LABEL_QUALIFIERS and not is_phone_label


def _read_labeled_value(value: Match) -> Token | None:
    value = NAME_AFTER_TITLE_PATTERN.match(value.string, value.end(), value.endpos) or value
    name = VALUE_END_PATTERN.split(value[0])[0].rstrip()
    if not name or _is_common_phrase(name):
        return None
    return build_token(Kind.NAME, (value.start(), value.start() + len(name)), "labeled")


def _is_common_phrase(text: str) -> bool:
    """Match answers such as "to be confirmed", but not "Will Turner"."""
    keywords = list(load_tag_index("cues", "stop_words").find_matches(text))
    starts_with_keyword = bool(keywords) and keywords[0].start == 0 and keywords[0].end > 1
    return starts_with_keyword and (len(keywords) > 1 or keywords[0].end == len(text))


def recognize_names(message: Message) -> None:
    tokens: list[Token] = []
    for token in message.tokens:
        if tokens and token.start < tokens[-1].end:
            continue
        name = _read_name(token)
        if name and name.start > token.start:
            tokens.append(Token(Kind.TEXT, token.start, name.start))
        tokens.append(name or token)
    if tokens != message.tokens:
        message.link_tokens(tokens)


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
    if last.precedes(Kind.PHONE, "phone", max_gap=Gap.CLAUSE):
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
    if has_place_label(first) or first.follows(Kind.NUMBER) or words[-1].precedes(*PLACE_SUFFIX_TAGS):
        return None
    tag = _find_context_tag(first, words[-1]) or _find_shape_tag(words, is_given_name)
    follows_route_cue = first.follows(*ROUTE_CUES, "street") and not _is_signing_dash(first.left)
    is_route_end = follows_route_cue and tag in ("beside_phone", "full_name", "bare")
    return build_token(Kind.NAME, (first.start, words[-1].end), tag) if tag and not is_route_end else None


def _find_shape_tag(words: list[Token], is_given_name: bool) -> str | None:
    first, last = words[0], words[-1]
    if is_given_name and len(words) > 1:
        return "full_name"
    if first.follows("article") and last.precedes("group_noun"):
        return "bare"
    is_last_word = first.next is EDGE and first.gap_before >= Gap.SENTENCE
    is_inside_han_text = not first.previous.is_latin
    is_counted = (
        first.gap_before is Gap.SPACE
        and last.precedes(Kind.PASSENGERS)
        and first.left.is_a("landmark", "known_area")
    )
    if (is_given_name and is_last_word) or (is_inside_han_text and (is_given_name or is_counted)):
        return "bare"
    # "collect Priyanka Rao from", "a car for Priyanka Rao"
    is_object = first.follows("beneficiary") or (first.follows("pickup") and last.precedes("from", "located"))
    return "bare" if is_object and len(words) == 2 and _is_unknown_word(last) else None
