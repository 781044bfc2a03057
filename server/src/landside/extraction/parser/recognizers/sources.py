"""The platform, agency or fleet that sent the order."""

from landside.extraction.parser.message import Match, Message
from landside.extraction.parser.tokens import Kind, Token, build_token
from landside.extraction.parser.vocabulary import (
    compile_pattern,
    get_term_value,
    is_keyword,
    load_tag_index,
    load_terms,
)
from landside.geo.gazetteer import find_airport_mentions

PLATFORM_PATTERN = compile_pattern(r"{booking_platform}(?:旅游|旅行社?|\.com)?")
COMPANY_SUFFIX_PATTERN = compile_pattern(r"{company_suffix}")
COMPANY_STEM = r"(?:{han}{2,4}|(?<![a-z] )[a-z&]{2,14}(?: [a-z]{2,12})? )"
COMPANY_STEM_PATTERN = compile_pattern(rf"(?:(?<![\w'])|(?<=选择)|(?<=使用)){COMPANY_STEM}\Z")
LABELED_VALUE_PATTERN = compile_pattern(r"\w(?:[^\n\x00(,|]{0,28}\w)?")
# A mail's "From:" line reads as a pick-up label.
SENDER_LABELS = frozenset({"ignore", "pickup", "source"})


def recognize_sources(message: Message) -> None:
    """Sources are also read from masked text, such as a sender's address or an order id."""
    values = message.find_labeled_values(LABELED_VALUE_PATTERN, "source")
    message.sources += [
        Token(Kind.SOURCE, *value.span()) for label, value in values if label.tags <= {"source", "name"}
    ]
    platforms = message.find_matches_in_text(PLATFORM_PATTERN)
    message.sources += [
        build_token(Kind.SOURCE, match.span(), "platform", value="agency") for match in platforms
    ]
    suffixes = message.find_matches_in_text(COMPANY_SUFFIX_PATTERN)
    message.sources += filter(None, (_read_company(message, suffix) for suffix in suffixes))
    message.mask_ranges((source.start, source.end) for source in message.sources)


def _read_company(message: Message, suffix: Match) -> Token | None:
    stem = message.search_before(suffix.start(), COMPANY_STEM_PATTERN)
    if not stem or not message.get_label(stem.start()) <= SENDER_LABELS or _is_common_phrase(stem[0]):
        return None
    # 桃園機場接送 is a service, not a company.
    if find_airport_mentions(stem[0] + suffix[0], message.context.country_code):
        return None
    is_bracketed = message.text.endswith("[", 0, stem.start()) and message.text.startswith("]", suffix.end())
    if suffix[0] in load_terms("weak_company_suffix") and not is_bracketed:
        return None
    return Token(Kind.SOURCE, stem.start(), suffix.end(), get_term_value("company_suffix", suffix[0]))


def _is_common_phrase(stem: str) -> bool:
    keywords = load_tag_index("cues", "stop_words", "places").find_matches(stem)
    has_common_word = any(
        "filler" in word.values and (word.end - word.start > 1 or word.start == 0) for word in keywords
    )
    return has_common_word or is_keyword(stem.strip()) or "airport" in stem
