"""Vehicle classes, sizes and models."""

from landside.extraction.parser.label_values import PLACE_LABELS
from landside.extraction.parser.message import Match, Message
from landside.extraction.parser.tokens import Kind, Token
from landside.extraction.parser.vocabulary import compile_pattern

SIZE = r"(?:(?<!\d)(?:[4-9]|[1-4]\d)|[五六七八九十]) ?-?{seat_unit}(?![椅位])"
FLEET_CLASS = r"[经高假正](?<![最提增].)[五七九](?![十百千点月人位])"
MAKE = r"{vehicle_make}(?: ?[a-z]\d{0,3}(?![a-z\d]| class))?"
PART = rf"(?:{{vehicle_class}} ?)?(?:{SIZE}|{FLEET_CLASS}|{{vehicle_model}}|{MAKE})"
VEHICLE_PATTERN = compile_pattern(rf"{PART}(?: ?{PART}){{0,2}}(?! {{vehicle_namesake_suffix}})")
LABELED_VALUE_PATTERN = compile_pattern(r"\w[^\n\x00(\[,|;/]{0,29}(?<![ *-])")
LATIN_WORD_PATTERN = compile_pattern(r"(?:[:-] ?|^)[a-z]+ \Z")
NO_PREFERENCE_PATTERN = compile_pattern(r"{no_preference}")
OTHER_VALUE_PATTERN = compile_pattern(r"\d{3}|\d ?(?:pax|人(?![座车]))")


def recognize_vehicles(message: Message) -> None:
    values = message.find_labeled_values(LABELED_VALUE_PATTERN, "vehicle")
    message.claim_tokens(_read_labeled_value(label, value) for label, value in values)
    message.claim_matches(_read_vehicle, VEHICLE_PATTERN)


def _read_labeled_value(label: Token, value: Match) -> Token | None:
    """Read the whole value, which may have no known vehicle word: "Standard"."""
    if label.tags - {"vehicle", "service", "specified", "name", "change"} or NO_PREFERENCE_PATTERN.match(
        value[0]
    ):
        return None
    has_other_values = OTHER_VALUE_PATTERN.search(value[0]) and VEHICLE_PATTERN.search(value[0])
    return None if has_other_values else Token(Kind.VEHICLE, *value.span())


def _read_vehicle(message: Message, match: Match) -> Token | None:
    label = message.get_label(match.start())
    is_in_address = "address" in label and label <= PLACE_LABELS and match[0].isascii()
    follows_word = message.search_before(match.start(), LATIN_WORD_PATTERN) is not None
    is_in_name = "name" in label or (label == {"passenger"} and follows_word)
    return None if is_in_address or is_in_name else Token(Kind.VEHICLE, *match.span())
