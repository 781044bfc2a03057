"""Stage 3: finds form labels. `label_values` gives each one the range of text that it describes."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise

from landside.extraction.parser.label_values import assign_label_values
from landside.extraction.parser.message import MASK, Message
from landside.extraction.parser.tokens import Kind, Tags, Token
from landside.extraction.parser.vocabulary import compile_pattern, get_term_value, load_tags

MAX_BULLET_LENGTH = 12
# With this many lines that start with a label word, a text is a form even if it has no colons.
MIN_FORM_LINE_COUNT = 4

HEADING_TAGS = load_tags("heading_labels")
PROSE_TAGS = load_tags("prose_labels") | HEADING_TAGS
ADDRESSEE_TAGS = load_tags("addressee_labels")
VALUE_WORD_TAGS = load_tags("value_word_labels")
COUNTED_TAGS = load_tags("counted_labels")
CHOICES = ({"arrival", "departure"}, {"from_airport", "to_airport"})

HAN_PATTERN = compile_pattern(r"{han}")
WORD_GAP_PATTERN = compile_pattern(r"(?:\(s\))?[ /&.#'、+-]{0,3}")
LABEL_END_AHEAD_PATTERN = compile_pattern(r"[^\n\d]{1,12}?(?:[:|\] ]|$)")
BULLET_PATTERN = compile_pattern(r"{bullet}[\[(]?")
UNKNOWN_WORDS_PATTERN = compile_pattern(r"(?:{han}{1,5}|(?:[ /][a-z]{1,12}){1,2})(?= ?:)")
TRAILER = r"(?: ?\([^()\n]{1,30}\))?[ .#?*\]]{0,3}"
COLON_PATTERN = compile_pattern(rf"{TRAILER}:>? ?")
LINE_SEPARATOR_PATTERN = compile_pattern(rf"{TRAILER}(?:[|=]>?|-?[>→▶►]{{1,2}}|(?<= )- |(?<={{han}})/|$) ?")
BARE_SEPARATOR_PATTERN = compile_pattern(r" ?- ?| |(?<={han})(?=[\d+$])")
SHORT_LABEL_PATTERN = compile_pattern(r"^{bullet}(?P<label>{short_label})(?:(?<![接送])-|:(?!\d)) ?")
EMOJI_PATTERN = compile_pattern(r"{label_emoji}")


@dataclass
class _Phrase:
    """Adjacent label words."""

    start: int
    end: int
    tags: Tags
    # The length of the list number or symbol before a phrase that starts its line.
    bullet_length: int | None
    word_count: int = 1

    @property
    def starts_line(self) -> bool:
        return self.bullet_length is not None


def recognize_labels(message: Message) -> None:
    message.claim_matches(
        SHORT_LABEL_PATTERN,
        lambda match: _build_label(match.span(), get_term_value("short_label", match["label"])),
    )
    message.claim_tokens(_find_word_labels(message))
    message.claim_matches(
        EMOJI_PATTERN,
        lambda match: _build_label(match.span(), get_term_value("label_emoji", match[0]), "emoji"),
    )
    assign_label_values(message, sorted(message.tokens, key=lambda label: label.start))


def _build_label(span: tuple[int, int], *tags: str | None) -> Token:
    return Token(Kind.LABEL, *span, tags=frozenset(filter(None, tags)))


def _find_phrases(message: Message) -> list[_Phrase]:
    text = message.unclaimed
    phrases: list[_Phrase] = []
    for word in message.find_terms("labels"):
        tags = frozenset(word.values)
        if phrases and _continues_phrase(text, phrases[-1], word.start, word.end, tags):
            phrase = phrases[-1]
            phrase.end, phrase.tags, phrase.word_count = word.end, phrase.tags | tags, phrase.word_count + 1
        else:
            phrases.append(_Phrase(word.start, word.end, tags, _measure_bullet(text, word.start)))
    return phrases


def _measure_bullet(text: str, offset: int) -> int | None:
    prefix = text[max(0, offset - MAX_BULLET_LENGTH) : offset].rpartition("\n")[2].rpartition(MASK)[2]
    return len(prefix) if len(prefix) < MAX_BULLET_LENGTH and BULLET_PATTERN.fullmatch(prefix) else None


def _is_han(text: str, offset: int) -> bool:
    return HAN_PATTERN.match(text, offset) is not None


def _continues_phrase(text: str, phrase: _Phrase, word_start: int, word_end: int, word_tags: Tags) -> bool:
    if phrase.end == word_start:
        return True
    if not WORD_GAP_PATTERN.fullmatch(text, phrase.end, word_start):
        return False
    gap = text[phrase.end : word_start]
    if gap == "/" and _is_han(text, word_start):
        return LABEL_END_AHEAD_PATTERN.match(text, word_start) is not None
    if gap != " ":
        return (
            (gap != " - " and gap[0] != ".")
            or text.endswith("no", 0, phrase.end)
            or COLON_PATTERN.match(text, word_end) is not None
        )
    if _is_han(text, word_start) or _is_han(text, phrase.end - 1):
        is_bilingual = _is_han(text, word_start) != _is_han(text, phrase.end - 1)
        return is_bilingual and (phrase.starts_line or bool(phrase.tags & word_tags))
    # The last word of a value is often a label word: "Grand Hotel Date: 1/15".
    starts_value = text[word_start:word_end] == "hotel" and not COLON_PATTERN.match(text, word_end)
    return not starts_value and (phrase.starts_line or not phrase.tags <= VALUE_WORD_TAGS)


def _find_word_labels(message: Message) -> Iterator[Token]:
    phrases = _find_phrases(message)
    line_count = sum(phrase.starts_line and not phrase.tags <= HEADING_TAGS for phrase in phrases)
    previous_end = 0
    for phrase, next_phrase in pairwise([*phrases, None]):
        if phrase is None or phrase.start < previous_end:
            continue
        end = _find_label_end(message.unclaimed, phrase, is_form=line_count >= MIN_FORM_LINE_COUNT)
        has_second_part = end and next_phrase and next_phrase.start < end
        tags = _resolve_choice(
            phrase.tags | next_phrase.tags if next_phrase and has_second_part else phrase.tags
        )
        if end and not tags <= HEADING_TAGS and "not_label" not in tags:
            previous_end = end
            yield Token(Kind.LABEL, phrase.start - (phrase.bullet_length or 0), end, tags=tags - {"neutral"})


def _resolve_choice(tags: Tags) -> Tags:
    """A label such as "Arrival or departure" names no direction; its value does."""
    for choices in CHOICES:
        if choices <= tags:
            return (tags - choices) | {"flight" if "time" in tags else "service"}
    return tags


def _find_label_end(text: str, phrase: _Phrase, is_form: bool) -> int | None:
    """Return the offset after the label's separator, or None if the phrase is not a label."""
    unknown_words = UNKNOWN_WORDS_PATTERN.match(text, phrase.end) if phrase.starts_line else None
    if colon := COLON_PATTERN.match(text, unknown_words.end() if unknown_words else phrase.end):
        return colon.end()
    if text[phrase.start - 1 : phrase.start] == "[" and text.startswith("]", phrase.end):
        return phrase.end + 1
    if phrase.tags <= ADDRESSEE_TAGS and phrase.word_count == 1 and not is_form:
        return None
    if phrase.starts_line and (separator := LINE_SEPARATOR_PATTERN.match(text, phrase.end)):
        return separator.end()
    separator = BARE_SEPARATOR_PATTERN.match(text, phrase.end)
    return separator.end() if separator and _is_bare_label(text, phrase, separator[0], is_form) else None


def _is_bare_label(text: str, phrase: _Phrase, separator: str, is_form: bool) -> bool:
    is_noun = not phrase.tags <= PROSE_TAGS
    if not _is_han(text, phrase.start):
        is_place_noun = {"pickup", "address"} <= phrase.tags
        return (phrase.starts_line and (is_form or is_noun or is_place_noun)) or (
            is_noun and separator == " - "
        )
    if (
        phrase.end - phrase.start == 1
        or "specified" in phrase.tags
        or (phrase.tags & COUNTED_TAGS and not separator)
    ):
        return False
    if phrase.starts_line and separator:
        return True
    is_compound = phrase.word_count > 1 and not phrase.tags <= HEADING_TAGS | {
        "pickup",
        "arrival",
        "departure",
    }
    return (phrase.starts_line or text[phrase.start - 1] == " ") and (
        is_noun or is_compound or "address" in phrase.tags
    )
