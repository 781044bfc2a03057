"""Folding of width, case, accents and Han variants, so that all spellings of a name compare equal."""

import re
import unicodedata
from collections.abc import Callable

from opencc import OpenCC

MAX_TABLE_SIZE = 65_536
HAN_RANGE = "\u3400-\u9fff"
UNSPACED_SCRIPT_RANGES = f"\u3040-\u30ff\uac00-\ud7af{HAN_RANGE}"
# A token is one character of a script without word spacing, a run of digits, or a word.
TOKEN_PATTERN = re.compile(rf"([{UNSPACED_SCRIPT_RANGES}]|\d+|[^\W\d_{UNSPACED_SCRIPT_RANGES}]+)")
HAN_PATTERN = re.compile(f"[{HAN_RANGE}]")
DIVISION_SUFFIX_PATTERN = re.compile(r"(?<=..)[縣市區鄉鎮]$| (?:County|City|District|Township)$")

_japanese_to_traditional = OpenCC("jp2t")
_traditional_to_simplified = OpenCC("t2s")


class TranslationTable(dict[int, str]):
    """A table for `str.translate` that computes each character's entry on first use."""

    def __init__(self, translate_character: Callable[[str], str]) -> None:
        self._translate_character = translate_character

    def __missing__(self, code_point: int) -> str:
        if len(self) >= MAX_TABLE_SIZE:
            self.clear()
        translation = self[code_point] = self._translate_character(chr(code_point))
        return translation


def _fold_character(character: str) -> str:
    if HAN_PATTERN.match(character):
        folded = _traditional_to_simplified.convert(_japanese_to_traditional.convert(character))
    else:
        decomposed = unicodedata.normalize("NFKD", character.lower())
        folded = unicodedata.normalize("NFC", re.sub("[\u0300-\u036f]", "", decomposed))
    return folded if len(folded) == 1 else character


_folding_table = TranslationTable(_fold_character)


def fold_text(text: str) -> str:
    """Return `text` in lower case and Simplified Chinese, without accents. Offsets are preserved."""
    return text.lower() if text.isascii() else text.translate(_folding_table)


def split_tokens(text: str) -> list[str]:
    return TOKEN_PATTERN.findall(fold_text(text))


def build_key(name: str) -> str:
    """Return the lookup key of `name`: its folded tokens without separators."""
    return "".join(split_tokens(name))


def remove_division_suffix(name: str) -> str:
    return DIVISION_SUFFIX_PATTERN.sub("", name)
