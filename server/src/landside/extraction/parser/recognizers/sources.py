"""The platform, agency or fleet that sent the order."""

import re

from landside.extraction.parser.message import Message
from landside.extraction.parser.tokens import Kind, Token
from landside.extraction.parser.vocabulary import compile_pattern, load_tag_index

PLATFORM_PATTERN = compile_pattern(r"{booking_platform}(?:旅游|旅行社?)?")
COMPANY_PATTERN = compile_pattern(
    r"(?:^|(?<=[\[ :]))(?P<stem>{han}{2,4}?|(?<![a-z] )[a-z&]{2,14}(?: [a-z]{2,12})? )(?P<suffix>{company_suffix})(?![a-z])"
)
LABELED_VALUE_PATTERN = compile_pattern(r"\w(?:[^\n\x00(,|]{0,28}\w)?")
AGENCY_SUFFIX_PATTERN = compile_pattern(r"旅|假期|travel|tours|holidays")


def recognize_sources(message: Message) -> None:
    """Sources are also read from masked text, such as a sender's address or an order id."""
    labels = [token for token in message.tokens if token.kind is Kind.LABEL and token.has_tag("source")]
    values = [LABELED_VALUE_PATTERN.search(message.unclaimed, *label.value) for label in labels]
    sources = [Token(Kind.SOURCE, *value.span()) for value in values if value]
    sources += [
        Token(Kind.SOURCE, *match.span(), "agency", frozenset({"platform"}))
        for match in PLATFORM_PATTERN.finditer(message.text)
    ]
    sources += [
        _read_company(match)
        for match in COMPANY_PATTERN.finditer(message.text)
        if _is_company(message, match)
    ]
    message.sources = sources
    message.mask_ranges((source.start, source.end) for source in sources)


def _is_company(message: Message, match: re.Match[str]) -> bool:
    keywords = load_tag_index("cues", "stop_words").find_matches(match["stem"])
    has_common_word = any(
        keyword.end - keyword.start > 1 or "filler" in keyword.values for keyword in keywords
    )
    is_place = match["suffix"] == "机场接送" and re.match("桃园|松山|高雄|小港|台[北中]|香港", match["stem"])
    is_value = bool(message.get_label(match.start()) - {"ignore", "pickup", "source"})
    return not (has_common_word or is_place or is_value or match["stem"].startswith("airport"))


def _read_company(match: re.Match[str]) -> Token:
    source_type = "agency" if AGENCY_SUFFIX_PATTERN.search(match["suffix"]) else "fleet"
    return Token(Kind.SOURCE, *match.span(), source_type)
