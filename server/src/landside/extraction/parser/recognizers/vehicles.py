"""Vehicle classes, sizes and models."""

import re
from functools import partial

from landside.extraction.parser.label_values import PLACE_LABELS
from landside.extraction.parser.message import Message
from landside.extraction.parser.tokens import Kind, Token
from landside.extraction.parser.vocabulary import compile_pattern

SIZE = r"(?:(?<!\d)(?:[4-9]|[1-4]\d)|[五六七八九十]) ?(?:人座车?|人车|座(?![椅位])|-? ?seaters?|-? ?str\b)"
FLEET_CLASS = r"(?<![最提增])[经高假正][五七九](?![十百千点月人位])"
PART = (
    rf"(?:{SIZE}|{FLEET_CLASS}|{{vehicle_model}}|{{vehicle_make}}(?: ?[a-z]\d{{0,3}}(?![a-z\d])(?! class))?)"
)
VEHICLE_PATTERN = compile_pattern(
    rf"(?:{{vehicle_class}} ?)?{PART}(?: ?(?:{{vehicle_class}} ?)?{PART}){{0,2}}(?! (?:station|road|rd|street|st|assistant|director|lounge)\b)"
)
LABELED_VALUE_PATTERN = compile_pattern(r"\w[^\n\x00(\[,|;/]{0,29}")
NO_PREFERENCE_PATTERN = compile_pattern(r"(?:不限|不拘|都可|皆可|无|随意|any|n/?a|none)")


def recognize_vehicles(message: Message) -> None:
    labels = [token for token in message.tokens if token.kind is Kind.LABEL and token.has_tag("vehicle")]
    message.claim_tokens(_read_labeled_value(message, label) for label in labels)
    message.claim_matches(VEHICLE_PATTERN, partial(_read_vehicle, message))


def _read_labeled_value(message: Message, label: Token) -> Token | None:
    """Read a value that has no known vehicle word, such as "Standard"."""
    value = LABELED_VALUE_PATTERN.search(message.unclaimed, *label.value)
    if not value or label.tags - {"vehicle", "service"} or NO_PREFERENCE_PATTERN.match(value[0]):
        return None
    if re.search(r"\d{3}|\d ?(?:pax|人(?!座))", value[0]) and VEHICLE_PATTERN.search(value[0]):
        return None
    return Token(Kind.VEHICLE, value.start(), value.start() + len(value[0].rstrip(" -*")))


def _read_vehicle(message: Message, match: re.Match[str]) -> Token | None:
    label = message.get_label(match.start())
    is_name = "name" in label or ("address" in label and label.issubset(PLACE_LABELS) and match[0].isascii())
    return None if is_name else Token(Kind.VEHICLE, *match.span())
