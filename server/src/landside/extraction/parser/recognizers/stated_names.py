"""Names that are claimed before the keywords, because a name may contain one."""

from landside.extraction.parser.message import Match, Message
from landside.extraction.parser.tokens import Kind, Token, build_token, select_tokens
from landside.extraction.parser.vocabulary import compile_pattern, load_tag_index, load_tags
from landside.geo.gazetteer import find_place_mentions

NAME_LABELS = load_tags("name_labels")
NAME_LABEL_QUALIFIERS = load_tags("name_label_qualifiers")
PLACE_SUFFIX_TAGS = load_tags("place_suffixes")

HAN_VALUE = r"(?:{title_before}\.? ?)?{han}{2,5}?(?: {han}(?!{han}))?(?: ?{title_after})?(?=等\x00|(?!{han}))"
SPACED_HAN_VALUE = r"(?={han} ){surname} {han}{1,2}(?!{han})"
LATIN_VALUE = r"(?:[a-z]+, ?)?[a-z][a-z.'/& -]{0,38}[a-z](?![a-z\d])"
KANA_OR_HANGUL_VALUE = r"[\u3040-\u30ff\uac00-\ud7af][\u3040-\u30ff\uac00-\ud7af ]{1,11}"
LABELED_VALUE_PATTERN = compile_pattern(
    rf"{SPACED_HAN_VALUE}|{HAN_VALUE}|{LATIN_VALUE}|{KANA_OR_HANGUL_VALUE}"
)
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
# The passenger by whom a change names its trip: 張家豪那趟改14:30.
TRIP_OWNER_PATTERN = compile_pattern(
    rf"(?<!{{han}}){FULL_NAME}(?<![路街区站店镇])(?= ?(?:的?那[趟单笔]|的单|改|取消))"
)
NICKNAME_PATTERN = compile_pattern(
    r"{nickname_introduction}{han}{0,2}?(?P<name>[小老]{surname}|阿(?![姨公嬷伯]){han}[姨伯姐哥嫂]?)(?!{han})"
)
TITLED_NAME_PATTERN = compile_pattern(
    r"(?<![\w\x00])(?:{surname}{han}{0,2}?|{han}{3,4}(?= )) ?(?P<title>{title_after})"
)


def recognize_stated_names(message: Message) -> None:
    values = message.find_labeled_values(LABELED_VALUE_PATTERN, *NAME_LABELS)
    message.claim_tokens(_read_labeled_value(value) for label, value in values if _is_name_label(label))
    message.claim_matches(_read_cued_name, INTRODUCED_NAME_PATTERN, NICKNAME_PATTERN)
    message.claim_matches(_read_trip_owner, TRIP_OWNER_PATTERN)
    message.claim_matches(_read_related_name, RELATED_NAME_PATTERN, JAPANESE_NAME_PATTERN)
    message.claim_tokens(
        [_read_name_before_phone(message, phone) for phone in select_tokens(message.tokens, Kind.PHONE)]
    )


def _read_cued_name(_: Message, match: Match) -> Token:
    return build_token(Kind.NAME, match.span("name"), "cued")


def _read_trip_owner(message: Message, match: Match) -> Token | None:
    return None if find_place_mentions(match["name"], "TW") else _read_related_name(message, match)


def _read_related_name(message: Message, match: Match) -> Token | None:
    keywords = load_tag_index("cues", "stop_words").find_matches(match["name"])
    has_keyword = any(word.end - word.start > 1 or "connector" not in word.values for word in keywords)
    return None if has_keyword else _read_cued_name(message, match)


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
    keywords = load_tag_index("cues", "stop_words").find_matches(text)
    starts_with_keyword = bool(keywords) and keywords[0].start == 0 and keywords[0].end > 1
    return starts_with_keyword and (len(keywords) > 1 or keywords[0].end == len(text))


def recognize_place_like_names(message: Message) -> None:
    """Claim titled names that contain a place suffix, such as 宮小姐."""
    message.claim_matches(_read_place_like_name, TITLED_NAME_PATTERN)


def _read_place_like_name(message: Message, match: Match) -> Token | None:
    name = message.text[match.start() : match.start("title")]
    keywords = load_tag_index("cues", "stop_words", "places").find_matches(name)
    is_place_like = bool(keywords) and all(
        word.end - word.start == 1 and PLACE_SUFFIX_TAGS.intersection(word.values) for word in keywords
    )
    return build_token(Kind.NAME, match.span(), "titled") if is_place_like else None
