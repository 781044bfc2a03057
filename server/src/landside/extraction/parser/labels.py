"""Stage 3: finds form labels and the range of text that each one describes."""

from collections.abc import Iterator

from landside.extraction.parser.label_phrases import MAX_BULLET_LENGTH, Phrase, find_phrases
from landside.extraction.parser.label_values import assign_label_values
from landside.extraction.parser.message import Match, Message
from landside.extraction.parser.tables import find_table_labels
from landside.extraction.parser.tokens import Kind, Tags, Token, build_token
from landside.extraction.parser.vocabulary import compile_pattern, get_term_value, is_han, load_tags

# With this many lines that start with a label word, a text is a form even if it has no colons.
MIN_FORM_LINE_COUNT = 4
MIN_SENTENCE_LENGTH = 5

HEADING_TAGS = load_tags("heading_labels")
PROSE_TAGS = load_tags("prose_labels") | HEADING_TAGS
SENTENCE_OPENER_TAGS = load_tags("sentence_opener_labels")
ADDRESSEE_TAGS = load_tags("addressee_labels")
COUNTED_TAGS = load_tags("counted_labels")
VERB_TAGS = HEADING_TAGS | {"pickup", "arrival", "departure"}
CHOICES = ({"arrival", "departure"}, {"from_airport", "to_airport"})

UNKNOWN_WORDS_PATTERN = compile_pattern(r"(?:{han}{1,5}|(?:[ /][a-z]{1,12}){1,2})(?= ?:)")
PADDING = r"(?:\(s\))?[ .#?*\]]{0,3}"
COLON_PATTERN = compile_pattern(rf"(?: ?\([^()\n]{{1,30}}\)| ?#?[1-9](?= ?:\D))?{PADDING}:>? ?")
LINE_SEPARATOR_PATTERN = compile_pattern(
    rf"(?: ?\([^()\n]{{1,30}}\)(?=\?))?{PADDING}(?:[|=]>?|(?<=\?)|-?[>→▶►]{{1,2}}|(?<= )- |(?<={{han}})/|$) ?"
)
BARE_SEPARATOR_PATTERN = compile_pattern(r" ?- ?| |(?<={han})(?=[\d+$])")
SHORT_LABEL_PATTERN = compile_pattern(r"^{bullet}(?P<label>{short_label})(?:(?<![接送])-|:(?!\d)) ?")
OUTBOUND_LABEL_PATTERN = compile_pattern(
    r"^{bullet}{outbound_label} ?: ?(?=\d.{0,80}\n(?:.{0,80}\n){0,4}{bullet}{return_label} ?:)"
)
EMOJI_PATTERN = compile_pattern(r"{label_emoji}")
GESTURE_PATTERN = compile_pattern(r"(?<=[a-z{han_range}]).(?!\w)")


def recognize_labels(message: Message) -> None:
    cell_labels = list(find_table_labels(message))
    message.claim_matches(_read_short_label, SHORT_LABEL_PATTERN)
    message.claim_matches(_read_outbound_label, OUTBOUND_LABEL_PATTERN)
    message.claim_tokens(_find_word_labels(message))
    message.claim_matches(_read_emoji, EMOJI_PATTERN)
    assign_label_values(message, sorted(message.tokens, key=lambda label: label.start))
    for label in cell_labels:
        message.set_label(label.value, label.tags)
    message.claim_tokens(cell_labels)
    message.labels = message.tokens.copy()


def _read_short_label(_: Message, match: Match) -> Token:
    return build_token(Kind.LABEL, match.span(), get_term_value("short_label", match["label"]))


def _read_outbound_label(_: Message, match: Match) -> Token:
    """Above 回來：, the label 出發： names a leg, so an airport in its value is not the origin."""
    return build_token(Kind.LABEL, match.span(), "outbound_leg")


def _read_emoji(message: Message, match: Match) -> Token | None:
    """A pictograph of a person that is attached to the end of a word is a gesture."""
    tag = get_term_value("label_emoji", match[0])
    is_gesture = tag == "passenger" and GESTURE_PATTERN.match(message.text, match.start())
    return None if is_gesture else build_token(Kind.LABEL, match.span(), tag, "emoji")


def _find_word_labels(message: Message) -> Iterator[Token]:
    text = message.unclaimed
    phrases = find_phrases(message)
    line_count = sum(phrase.starts_line and not phrase.tags <= HEADING_TAGS for phrase in phrases)
    previous_end = 0
    for index, phrase in enumerate(phrases):
        end = _find_label_end(text, phrase, is_form=line_count >= MIN_FORM_LINE_COUNT)
        if end is None or phrase.start < previous_end:
            continue
        # An unknown word may divide a label into two phrases.
        parts = [part for part in phrases[index : index + 2] if part.start < end]
        tags = _resolve_choice(frozenset().union(*(part.tags for part in parts)))
        if not tags <= HEADING_TAGS and "not_label" not in tags:
            previous_end = end
            start = phrase.start - (phrase.bullet_length or 0)
            yield build_token(Kind.LABEL, (start, end), *tags - {"neutral", "lodging"})


def _resolve_choice(tags: Tags) -> Tags:
    """A label such as "Arrival or departure" names no direction; its value does."""
    for choices in CHOICES:
        if choices <= tags:
            return (tags - choices) | {"flight" if "time" in tags else "service"}
    return tags


def _find_label_end(text: str, phrase: Phrase, is_form: bool) -> int | None:
    """Return the offset after the label's separator, or None if the phrase is not a label."""
    if "address" in phrase.tags and _ends_heading_sentence(text, phrase):
        return None
    unknown_words = UNKNOWN_WORDS_PATTERN.match(text, phrase.end) if phrase.starts_line else None
    if colon := COLON_PATTERN.match(text, unknown_words.end() if unknown_words else phrase.end):
        return colon.end()
    if text.endswith("[", 0, phrase.start) and text.startswith("]", phrase.end):
        return None if _is_title(text, phrase) else phrase.end + 1
    if phrase.tags <= ADDRESSEE_TAGS and phrase.word_count == 1 and not is_form:
        return None
    if phrase.starts_line and (separator := LINE_SEPARATOR_PATTERN.match(text, phrase.end)):
        return separator.end()
    separator = BARE_SEPARATOR_PATTERN.match(text, phrase.end)
    if separator is None:
        return None
    if is_han(text[phrase.start]):
        return separator.end() if _is_bare_han_label(text, phrase, separator[0]) else None
    return separator.end() if _is_bare_latin_label(text, phrase, separator[0], is_form) else None


def _is_title(text: str, phrase: Phrase) -> bool:
    """Match 【派單】 at the start of a message. A form brackets more than one label."""
    is_first = phrase.start <= MAX_BULLET_LENGTH and not text[: phrase.start - 1].strip()
    return is_first and text.find("[", phrase.end) < 0


def _ends_heading_sentence(text: str, phrase: Phrase) -> bool:
    """Match the last word of 都送到新竹國賓大飯店：, which heads a list."""
    prefix = text[max(0, phrase.start - MIN_SENTENCE_LENGTH) : phrase.start]
    is_in_sentence = len(prefix) == MIN_SENTENCE_LENGTH and all(map(is_han, prefix))
    return is_in_sentence and phrase.word_count == 1 and text.startswith(":\n", phrase.end)


def _follows_number(text: str, phrase: Phrase) -> bool:
    return text[max(0, phrase.start - 2) : phrase.start].strip().isdecimal()


def _is_bare_latin_label(text: str, phrase: Phrase, separator: str, is_form: bool) -> bool:
    if not phrase.tags <= PROSE_TAGS:
        return phrase.starts_line or (separator == " - " and not _follows_number(text, phrase))
    is_form_line = is_form and not phrase.tags <= SENTENCE_OPENER_TAGS
    return phrase.starts_line and (is_form_line or {"pickup", "address"} <= phrase.tags)


def _is_counted_noun(text: str, phrase: Phrase, separator: str) -> bool:
    """Match the nouns of 大人4位 and "3 行李", which the count recognizer reads."""
    if not separator:
        return phrase.word_count == 1 and not phrase.tags.isdisjoint(COUNTED_TAGS)
    precedes_number = text[phrase.end + 1 : phrase.end + 2].isdecimal()
    return "luggage" in phrase.tags and _follows_number(text, phrase) and not precedes_number


def _is_bare_han_label(text: str, phrase: Phrase, separator: str) -> bool:
    if (
        phrase.end - phrase.start == 1
        or "specified" in phrase.tags
        or _is_counted_noun(text, phrase, separator)
    ):
        return False
    if phrase.starts_line and separator:
        return True
    is_noun = not phrase.tags <= PROSE_TAGS or "address" in phrase.tags
    is_compound = phrase.word_count > 1 and not phrase.tags <= VERB_TAGS
    return (phrase.starts_line or text[phrase.start - 1] == " ") and (is_noun or is_compound)
