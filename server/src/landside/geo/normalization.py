"""Folding of width, case, accents and Han variants, so that all spellings of a name compare equal."""

import re
import unicodedata
from functools import lru_cache

from opencc import OpenCC

HAN_RANGE = "\u3400-\u9fff"
UNSPACED_SCRIPT_RANGES = f"\u3040-\u30ff\uac00-\ud7af{HAN_RANGE}"
# A token is one character of a script without word spacing, a run of digits, or a word.
TOKEN_PATTERN = re.compile(rf"[{UNSPACED_SCRIPT_RANGES}]|\d+|[^\W\d_{UNSPACED_SCRIPT_RANGES}]+")
HAN_PATTERN = re.compile(f"[{HAN_RANGE}]")
DIVISION_SUFFIX_PATTERN = re.compile(r"(?<=..)[縣市區鄉鎮]$| (?:County|City|District|Township)$")

_japanese_to_traditional = OpenCC("jp2t")
_traditional_to_simplified = OpenCC("t2s")


@lru_cache(maxsize=65_536)
def _fold_character(character: str) -> str:
    if HAN_PATTERN.match(character):
        folded = _traditional_to_simplified.convert(_japanese_to_traditional.convert(character))
    else:
        decomposed = unicodedata.normalize("NFKD", character.lower())
        folded = unicodedata.normalize("NFC", re.sub("[\u0300-\u036f]", "", decomposed))
    return folded if len(folded) == 1 else character


def fold_text(text: str) -> str:
    """Return `text` in lower case and Simplified Chinese, without accents. Offsets are preserved."""
    return text.lower() if text.isascii() else "".join(map(_fold_character, text))


def split_tokens(text: str) -> list[str]:
    return TOKEN_PATTERN.findall(fold_text(text))


def build_key(name: str) -> str:
    """Return the lookup key of `name`: its folded tokens without separators."""
    return "".join(split_tokens(name))


def remove_division_suffix(name: str) -> str:
    return DIVISION_SUFFIX_PATTERN.sub("", name)
