"""Runs of label words, such as "Pick-up date & time". `labels` decides which of them are labels."""

from dataclasses import dataclass

from landside.extraction.parser.message import MASK, Message
from landside.extraction.parser.tokens import Tags
from landside.extraction.parser.vocabulary import compile_pattern, is_han, load_tags
from landside.geo.name_index import NameMatch

MAX_BULLET_LENGTH = 12
VALUE_WORD_TAGS = load_tags("value_word_labels")

WORD_GAP_PATTERN = compile_pattern(r"(?:\(s\))?[ /&.#'、+-]{0,3}")
LABEL_END_AHEAD_PATTERN = compile_pattern(r"[^\n\d]{1,12}?(?:[:|\] ]|$)")
COLON_AHEAD_PATTERN = compile_pattern(r"[ *]?:")
BULLET_PATTERN = compile_pattern(r"{bullet}[\[(]?")


@dataclass(slots=True)
class Phrase:
    start: int
    end: int
    tags: Tags
    # The length of the list number or symbol before a phrase that starts its line.
    bullet_length: int | None
    word_count: int = 1

    @property
    def starts_line(self) -> bool:
        return self.bullet_length is not None


def find_phrases(message: Message) -> list[Phrase]:
    text = message.unclaimed
    phrases: list[Phrase] = []
    for word in message.find_terms("labels"):
        if phrases and _continues_phrase(text, phrases[-1], word):
            phrases[-1].end = word.end
            phrases[-1].tags |= frozenset(word.values)
            phrases[-1].word_count += 1
        else:
            phrases.append(
                Phrase(word.start, word.end, frozenset(word.values), _measure_bullet(text, word.start))
            )
    return phrases


def _measure_bullet(text: str, offset: int) -> int | None:
    prefix = text[max(0, offset - MAX_BULLET_LENGTH) : offset].rpartition("\n")[2].rpartition(MASK)[2]
    return len(prefix) if len(prefix) < MAX_BULLET_LENGTH and BULLET_PATTERN.fullmatch(prefix) else None


def _continues_phrase(text: str, phrase: Phrase, word: NameMatch[str]) -> bool:
    if not WORD_GAP_PATTERN.fullmatch(text, phrase.end, word.start):
        return False
    gap = text[phrase.end : word.start]
    if gap == " ":
        return _continues_after_space(text, phrase, word)
    if gap == " - ":
        return "pickup" in phrase.tags and "dropoff" in word.values
    if gap == "/" and is_han(text[word.start]):
        return LABEL_END_AHEAD_PATTERN.match(text, word.start) is not None
    return not gap.startswith(".") or text.endswith("no", 0, phrase.end) or phrase.starts_line


def _continues_after_space(text: str, phrase: Phrase, word: NameMatch[str]) -> bool:
    han_count = is_han(text[phrase.end - 1]) + is_han(text[word.start])
    if han_count:
        # A bilingual label repeats itself: "Bags 行李".
        return han_count == 1 and (phrase.starts_line or not phrase.tags.isdisjoint(word.values))
    # A value may begin or end with a label word: "Meet at Hotel Dua", "Grand Hotel Date: 1/15".
    starts_value = "lodging" in word.values and not COLON_AHEAD_PATTERN.match(text, word.end)
    return not starts_value and (phrase.starts_line or not phrase.tags <= VALUE_WORD_TAGS)
