"""Stage 1: folds every spelling of a text to one form, and keeps the way back to the original."""

import re
import unicodedata
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import pairwise

from text_to_num import Token as NumberToken
from text_to_num import find_numbers

from landside.geo.normalization import HAN_RANGE, TranslationTable, fold_text

Replacement = tuple[int, int, str]

# A longer compatibility form (ﷺ has 18 characters) would multiply the text's length.
MAX_EXPANSION_LENGTH = 2
INVISIBLE_CATEGORIES = frozenset({"Cf", "Mn", "Me", "Cs", "Cc"})
LINE_BREAKS = "\n\r\v\f\x85\u2028\u2029"
CHARACTER_REPLACEMENTS = {
    **dict.fromkeys(LINE_BREAKS, "\n"),
    **dict.fromkeys("‐‑‒–—―−─━﹣", "-"),
    **dict.fromkeys("→➜➔➝➞➡⇒⇨⟶⭢👉⮕", "→"),
    **dict.fromkeys("“”„「」『』", '"'),
    **dict.fromkeys("‘’`", "'"),
    **dict.fromkeys("【〔〖《", "["),
    **dict.fromkeys("】〕〗》", "]"),
    **dict.fromkeys("×✕✖╳", "*"),
    **dict.fromkeys("∶︰꞉", ":"),
    **dict.fromkeys("│┃丨", "|"),
    **{circled: f"{index % 9 + 1})" for index, circled in enumerate("①②③④⑤⑥⑦⑧⑨❶❷❸❹❺❻❼❽❾➀➁➂➃➄➅➆➇➈")},
    "〜": "~",
    "💲": "$",
    "➕": "+",
    "\u20e3": ")",  # The keycap of 1️⃣.
}
DIGIT_NAMES = ("zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine")
COUNT_NOUNS = frozenset({"people", "passengers", "pax", "adults", "bags", "suitcases", "cases"})

DIGIT_EMOJI_PATTERN = re.compile(rf"\(({'|'.join(DIGIT_NAMES)})\)")
NUMBER_STEM_PATTERN = re.compile(r"\b(?:zer|one|tw|th[iro]|fou|fort|fi[vfr]|se[vc]|six|eig|nin|ten|ele|hun)")
WORD_PATTERN = re.compile(r"[a-z]+|[^a-z ]+")
WHITESPACE_REWRITES = (
    (re.compile(r"  +"), " "),
    (re.compile(r"(?m) (?:(?<=^ )|$)"), ""),
)
# Each pattern starts with a literal, which `re` finds several times faster than a lookbehind or `\b`.
SPELLING_REWRITES = (
    (re.compile(r"\(\$\)"), "$"),
    (re.compile(r"\(emoji\)"), " "),
    (re.compile(r"d/o(?<=\bd/o)\b"), "drop off"),
    # The blanks and the dot leaders of a form.
    (re.compile(r"_+(?![a-z\d_.]{0,64}@)"), " "),
    (re.compile(r"\.(?<=[a-z ]\.)\.{3,}(?= ?\S)"), ":"),
    # The period of an abbreviation ends no sentence.
    (re.compile(r"\.(?:(?<=\b(?:arr|dep|flt|tel|mob|est)\.)|(?<=\bapprox\.))"), " "),
    # OCR drops the space of TPE T1.
    (re.compile(r"t(?=\d\b)(?<=\b(?:tpe|tsa|khh|lhr|jfk|hkg|nrt|hnd)t)"), " t"),
    # OCR reads 05:30 as O5:3O.
    (re.compile(r"o(?:(?<=\bo)(?=\d:[\do]{2})|(?<=\d:\do)\b|(?<=\b\do)(?=:\d\d))"), "0"),
    (re.compile(r"a(?= (?:hundred|thousand)\b)(?<=\ba)"), "one"),
    (
        re.compile(r"-(?<=[a-z]-)(?=one|two|three|four|five|six|seven|eight|nine|first|second|thir|fif)"),
        " ",
    ),
)
# Where only a number fits, a transcript's "to" and "for" are "two" and "four".
NUMBER_POSITION = r"(?:(?<=\bat ){0}|(?<=(?<!th )terminal ){0}|(?<!\bis )\b{0}(?= (?:{1}|hours)\b))\b"
HOMOPHONE_REWRITES = tuple(
    (re.compile(NUMBER_POSITION.format(spelling, "|".join(sorted(COUNT_NOUNS)))), number)
    for spelling, number in (("too?", "two"), ("for", "four"))
)
# In double-spaced text, a blank line means no more than a line break.
SINGLE_LINE_BREAK_PATTERN = re.compile(r"[^\n]\n[^\n]")
DOUBLE_LINE_BREAK_PATTERN = re.compile(r"\n\n")
SPOKEN_ZERO_PATTERN = re.compile(r"o(?<=\bo)(?:(?<=\d o)h?\b(?!'| ?clock)|h?(?= (?:oh |double |triple )?\d))")
REPEATED_DIGIT_PATTERN = re.compile(r"(double|triple|treble)(?<!\w.{6}) (\d|oh?)\b")
HAN_LINE_BREAK_PATTERN = re.compile(rf"(?<=[{HAN_RANGE}])\s*\n\s*|\s*\n\s*(?=[{HAN_RANGE}])")


@dataclass(frozen=True, slots=True)
class NormalizedText:
    """`text[i]` stands for `original[starts[i]:ends[i]]`."""

    original: str
    text: str
    starts: list[int]
    ends: list[int]

    def get_original_range(self, start: int, end: int) -> tuple[int, int]:
        return self.starts[start], self.ends[end - 1]

    def get_display_text(self, start: int, end: int) -> str:
        """Return the original words of a range on one line, in half-width form."""
        original = self.original[slice(*self.get_original_range(start, end))]
        line = original if original.isprintable() else _join_visible_lines(original)
        return _collapse_spaces(unicodedata.normalize("NFKC", line))

    def replace_ranges(self, replacements: Iterable[Replacement]) -> "NormalizedText":
        parts: list[str] = []
        starts: list[int] = []
        ends: list[int] = []
        offset = 0
        for start, end, replacement in replacements:
            parts += [self.text[offset:start], replacement]
            starts += self.starts[offset:start] + [self.starts[start]] * len(replacement)
            ends += self.ends[offset:start] + [self.ends[end - 1]] * len(replacement)
            offset = end
        if not parts:
            return self
        text = "".join(parts) + self.text[offset:]
        return NormalizedText(self.original, text, starts + self.starts[offset:], ends + self.ends[offset:])

    def rewrite_matches(self, pattern: re.Pattern[str], replacement: str) -> "NormalizedText":
        if not pattern.search(self.text):
            return self
        return self.replace_ranges((*match.span(), replacement) for match in pattern.finditer(self.text))


def normalize_text(original: str, is_speech: bool = False) -> NormalizedText:
    """Fold width, case, Han variants, whitespace and English number words."""
    normalized = _fold_characters(original)
    normalized = normalized.replace_ranges(_find_digit_emoji(normalized.text))
    for pattern, replacement in (
        *SPELLING_REWRITES,
        *WHITESPACE_REWRITES,
        *(HOMOPHONE_REWRITES if is_speech else ()),
    ):
        normalized = normalized.rewrite_matches(pattern, replacement)
    if not SINGLE_LINE_BREAK_PATTERN.search(normalized.text.strip()):
        normalized = normalized.rewrite_matches(DOUBLE_LINE_BREAK_PATTERN, "\n")
    normalized = normalized.replace_ranges(_find_number_words(normalized.text))
    normalized = normalized.replace_ranges(_find_repeated_digits(normalized.text))
    return normalized.rewrite_matches(SPOKEN_ZERO_PATTERN, "0")


def _collapse_spaces(text: str) -> str:
    return " ".join(text.split())


def _join_visible_lines(text: str) -> str:
    visible = "".join(character for character in text if character.isspace() or character.isprintable())
    return HAN_LINE_BREAK_PATTERN.sub("", " \n".join(map(_collapse_spaces, visible.splitlines())))


def _fold_character(character: str) -> str:
    if character in CHARACTER_REPLACEMENTS:
        return CHARACTER_REPLACEMENTS[character]
    if character.isspace():
        return " "
    if unicodedata.category(character) in INVISIBLE_CATEGORIES:
        return ""
    folded = fold_text(unicodedata.normalize("NFKC", character))
    return folded if len(folded) <= MAX_EXPANSION_LENGTH else " "


_folding_table = TranslationTable(_fold_character)


def _fold_characters(original: str) -> NormalizedText:
    # The replacement keeps the length, so that offsets still index `original`.
    pieces = list(map(_folding_table.__getitem__, map(ord, original.replace("\r\n", " \n"))))
    text = "".join(pieces)
    if len(text) == len(pieces) and all(pieces):
        return NormalizedText(original, text, list(range(len(text))), list(range(1, len(text) + 1)))
    starts = [index for index, piece in enumerate(pieces) for _ in piece]
    return NormalizedText(original, text, starts, [start + 1 for start in starts])


class _Word(NumberToken):  # type: ignore[misc]
    def __init__(self, word: str, next_word: str) -> None:
        self._word = word
        self._next_word = next_word

    def text(self) -> str:
        return self._word

    def nt_separated(self, previous: "_Word") -> bool:
        """Read "one hundred three people" as the end of one number and a count."""
        is_count = self._word in DIGIT_NAMES and self._next_word in COUNT_NOUNS
        return is_count and previous.text() != "twenty"


def _find_number_words(text: str) -> Iterator[Replacement]:
    # The conversion calls back into Python for each word, so it is skipped where it has nothing to do.
    if not NUMBER_STEM_PATTERN.search(text):
        return
    words = list(WORD_PATTERN.finditer(text))
    tokens = [_Word(*pair) for pair in pairwise([*(word[0] for word in words), ""])]
    for number in find_numbers(tokens, "en", 0):
        first_word, last_word = words[number.start], words[number.end - 1]
        # A lone "o" is a letter more often than a zero: "o'clock", "the O2".
        if first_word[0] != "o" or first_word is not last_word:
            yield first_word.start(), last_word.end(), number.text


def _find_digit_emoji(text: str) -> Iterator[Replacement]:
    """LINE pastes its digit emoji as "(one)(four)"."""
    return ((*match.span(), str(DIGIT_NAMES.index(match[1]))) for match in DIGIT_EMOJI_PATTERN.finditer(text))


def _find_repeated_digits(text: str) -> Iterator[Replacement]:
    for match in REPEATED_DIGIT_PATTERN.finditer(text):
        digit = match[2] if match[2].isdigit() else "0"
        yield *match.span(), digit * (2 if match[1] == "double" else 3)
