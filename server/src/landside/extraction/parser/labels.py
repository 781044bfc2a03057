"""Stage 3: finds form labels and the range of text that each one describes."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise

from landside.extraction.parser.message import MASK, Message
from landside.extraction.parser.tokens import Kind, Tags, Token
from landside.extraction.parser.vocabulary import compile_pattern, get_term_value

PLACE_LABELS = ("pickup", "dropoff", "via", "route", "address")
# Words that prose also puts at the start of a line or between values.
CUE_TAGS = frozenset(
    {"pickup", "dropoff", "via", "route", "arrival", "departure", "flight", "airport", "terminal", "source"}
    | {"service", "contact", "ignore", "driver", "booker", "payment", "surcharge", "deposit", "total", "date"}
    | {"child_seat", "collect", "commission", "payout", "sign"}
)
HEADING_TAGS = frozenset(
    {
        "from_airport",
        "to_airport",
        "charter",
        "outbound_leg",
        "return_leg",
        "old_value",
        "change",
        "specified",
    }
)
# The last word of a value is often one of these: "Grand Hotel Date: 1/15".
VALUE_WORD_TAGS = frozenset(
    {"address", "airport", "terminal", "vehicle", "luggage", "adult", "child", "neutral", "via", "passenger"}
)

WORD_GAP_PATTERN = compile_pattern(r"(?:\(s\))?[ /&.#'、+-]{0,3}")
BULLET_PATTERN = compile_pattern(r"{bullet}[\[(]?")
SEPARATOR_PATTERN = compile_pattern(
    r"(?: ?\([^()\n]{1,30}\))?[ .#?*\]]{0,3}(?:[:|=]|(?<={han})[/>→](?!{han}{1,4}:)) ?"
)
UNKNOWN_WORDS_PATTERN = compile_pattern(r"(?:{han}{1,5}|(?:[ /][a-z]{1,12}){1,2})(?= ?:)")
LINE_END_PATTERN = compile_pattern(r"(?:\(s\))?[ .#?*\]]{0,3}$")
BARE_SEPARATOR_PATTERN = compile_pattern(r" ?- ?| |(?<={han})(?=[\d+$])")
SINGLE_CHARACTER_PATTERN = compile_pattern(r"^{bullet}([上下起迄])[-:] ?")
EMOJI_PATTERN = compile_pattern(r"{label_emoji}")
ADDRESS_LINE_PATTERN = compile_pattern(
    r"\n(?:\d[.、)](?!\d)|[^\n\x00:/]{0,30}(?:[路街巷弄号楼]|[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}\b)|\([^\n]*\)$)"
)
COLON_AHEAD_PATTERN = compile_pattern(r"[^\n\d]{1,12}?(?:[:| ]|$)")
HAN_PATTERN = compile_pattern(r"{han}")


@dataclass
class _Phrase:
    """Adjacent label words."""

    start: int
    end: int
    tags: Tags
    word_count: int = 1


def recognize_labels(message: Message) -> None:
    first_index = len(message.tokens)
    message.claim_matches(SINGLE_CHARACTER_PATTERN, lambda match: _build_short_label(match.span(), match[1]))
    message.claim_tokens(_find_word_labels(message))
    message.claim_matches(EMOJI_PATTERN, lambda match: _build_emoji_label(match.span(), match[0]))
    labels = sorted(message.tokens[first_index:], key=lambda label: label.start)
    value_ranges = list(_find_value_ranges(message, labels))
    for label, (start, end) in zip(labels, value_ranges, strict=True):
        message.set_label(start, end, label.tags)
        label.value = (start, end)
    _claim_foreign_values(message, labels)


def _build_short_label(span: tuple[int, int], character: str) -> Token:
    return Token(Kind.LABEL, *span, tags=frozenset({"pickup" if character in "上起" else "dropoff"}))


def _build_emoji_label(span: tuple[int, int], emoji: str) -> Token:
    return Token(Kind.LABEL, *span, tags=frozenset({get_term_value("label_emoji", emoji) or "", "emoji"}))


def _find_phrases(message: Message) -> list[_Phrase]:
    phrases: list[_Phrase] = []
    for word in message.find_terms("labels"):
        tags = frozenset(word.values)
        if phrases and _continues_phrase(message, phrases[-1], word.start, tags):
            phrase = phrases[-1]
            phrase.end, phrase.tags, phrase.word_count = word.end, phrase.tags | tags, phrase.word_count + 1
        else:
            phrases.append(_Phrase(word.start, word.end, tags))
    return phrases


def _continues_phrase(message: Message, phrase: _Phrase, word_start: int, word_tags: Tags) -> bool:
    text = message.unclaimed
    if not WORD_GAP_PATTERN.fullmatch(text, phrase.end, word_start):
        return False
    if (
        text[phrase.end : word_start] == "/"
        and HAN_PATTERN.match(text, word_start)
        and not COLON_AHEAD_PATTERN.match(text, word_start)
    ):
        return False
    if text[phrase.end : word_start] != " ":
        return (
            text[phrase.end] != "." or text.endswith("no", 0, phrase.end) or _starts_line(text, phrase.start)
        )
    is_after_han, is_han = (
        HAN_PATTERN.match(text, offset) is not None for offset in (phrase.end - 1, word_start)
    )
    if is_after_han and is_han:
        return False
    is_translation = is_after_han != is_han and bool(phrase.tags & word_tags)
    may_end_value = phrase.tags <= VALUE_WORD_TAGS or is_after_han != is_han
    return _starts_line(text, phrase.start) or is_translation or not may_end_value


def _starts_line(text: str, offset: int) -> bool:
    prefix = text[max(0, offset - 12) : offset].rpartition("\n")[2].rpartition(MASK)[2]
    return len(prefix) < 12 and BULLET_PATTERN.fullmatch(prefix) is not None


def _find_word_labels(message: Message) -> Iterator[Token]:
    previous_end = 0
    phrases = _find_phrases(message)
    for phrase, next_phrase in pairwise([*phrases, None]):
        if phrase and phrase.start >= previous_end and (end := _find_label_end(message, phrase)):
            has_second_part = next_phrase and next_phrase.start < end
            tags = (phrase.tags | next_phrase.tags if next_phrase and has_second_part else phrase.tags) - {
                "neutral"
            }
            tags = _resolve_choice(tags)
            if tags - HEADING_TAGS and "not_label" not in tags:
                previous_end = end
                yield Token(Kind.LABEL, _include_bullet(message, phrase.start), end, tags=tags)


def _resolve_choice(tags: Tags) -> Tags:
    """A label such as "Arrival or departure" names no direction; its value does."""
    for choices in ({"arrival", "departure"}, {"from_airport", "to_airport"}):
        if choices <= tags:
            return (tags - choices) | {"flight" if "time" in tags else "service"}
    return tags


def _include_bullet(message: Message, offset: int) -> int:
    """Return the start of the list number before `offset`, which must not be read as a value."""
    prefix = message.unclaimed[max(0, offset - 12) : offset].rpartition("\n")[2].rpartition(MASK)[2]
    return offset - len(prefix) if _starts_line(message.unclaimed, offset) else offset


def _find_label_end(message: Message, phrase: _Phrase) -> int | None:
    """Return the offset after the label's separator, or None if the phrase is not a label."""
    text = message.unclaimed
    starts_line = _starts_line(text, phrase.start)
    unknown_words = UNKNOWN_WORDS_PATTERN.match(text, phrase.end) if starts_line else None
    separator = SEPARATOR_PATTERN.match(text, unknown_words.end() if unknown_words else phrase.end)
    if separator and (starts_line or ":" in separator[0]):
        return separator.end()
    if text[phrase.start - 1 : phrase.start] == "[" and text[phrase.end : phrase.end + 1] == "]":
        return phrase.end + 1
    if starts_line and (line_end := LINE_END_PATTERN.match(text, phrase.end)):
        return line_end.end()
    separator = BARE_SEPARATOR_PATTERN.match(text, phrase.end)
    return separator.end() if separator and _is_bare_label(text, phrase, starts_line) else None


def _is_bare_label(text: str, phrase: _Phrase, starts_line: bool) -> bool:
    is_plain_noun = not phrase.tags <= CUE_TAGS | HEADING_TAGS | {"neutral"}
    if phrase.tags <= {"driver", "ignore", "booker", "neutral"} and phrase.word_count == 1:
        return False
    if HAN_PATTERN.match(text, phrase.start):
        stands_alone = starts_line or text[phrase.start - 1] == " "
        is_compound = (
            phrase.word_count > 1
            and not phrase.tags <= {"neutral", "pickup", "arrival", "departure"} | HEADING_TAGS
        )
        is_long = phrase.end - phrase.start > 1
        return (
            stands_alone
            and is_long
            and (is_plain_noun or is_compound or (starts_line and text[phrase.end] == " "))
        )
    if phrase.tags.isdisjoint(PLACE_LABELS):
        return starts_line and is_plain_noun and "vehicle" not in phrase.tags
    return starts_line and (
        text.startswith((" - ", "- "), phrase.end) or {"pickup", "address"} <= phrase.tags
    )


def _find_line_end(text: str, offset: int) -> int:
    line_end = text.find("\n", offset)
    return line_end if line_end >= 0 else len(text)


def _find_value_ranges(message: Message, labels: list[Token]) -> Iterator[tuple[int, int]]:
    text = message.unclaimed
    limits = [label.start for label in labels[1:]] + [len(text)]
    for label, limit in zip(labels, limits, strict=False):
        end = _find_line_end(text, label.end)
        if not text[label.end : end].strip():
            end = _find_line_end(text, end + 1)
        while label.has_tag(*PLACE_LABELS) and end < limit and ADDRESS_LINE_PATTERN.match(text, end):
            end = _find_line_end(text, end + 1)
        yield label.end, min(end, limit)


def _claim_foreign_values(message: Message, labels: list[Token]) -> None:
    """Hide the values that describe the booking or its driver rather than the trip."""
    is_driver_block = False
    for label in labels:
        describes_person = label.tags - {"driver", "emoji"} <= {
            "name",
            "phone",
            "contact",
            "vehicle",
            "plate",
        }
        is_driver_block = describes_person and (is_driver_block or label.has_tag("driver", "plate"))
        if is_driver_block or label.has_tag("ignore"):
            label.tags = frozenset({"ignore"})
    message.mask_ranges(label.value for label in labels if label.has_tag("ignore"))
    references = [label for label in labels if label.has_tag("reference")]
    for label in references:
        value = message.unclaimed[slice(*label.value)].lstrip()
        label.end = label.value[1] - len(value) + len((value.split() or [""])[0])
    message.mask_ranges((label.start, label.end) for label in references)
