"""Longest-match dictionary lookup of names in a text, in time linear in the text's length."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import accumulate, count
from typing import Generic, TypeVar

from landside.geo.normalization import HAN_PATTERN, TOKEN_PATTERN, split_tokens

Value = TypeVar("Value")

WORD_SEPARATOR_PATTERN = re.compile(r"[ .'’\-/]{0,3}")


@dataclass(slots=True)
class NameMatch(Generic[Value]):
    start: int
    end: int
    values: list[Value]


class NameIndex(Generic[Value]):
    def __init__(self, entries: Iterable[tuple[str, Value]]) -> None:
        self.values_by_key: dict[str, list[Value]] = {}
        # Has each key and each leading part of one; true if a longer key starts with it.
        self._is_extensible: dict[str, bool] = {}
        for name, value in entries:
            *prefixes, key = accumulate(split_tokens(name))
            self._is_extensible |= dict.fromkeys(prefixes, True)
            self._is_extensible.setdefault(key, False)
            values = self.values_by_key.setdefault(key, [])
            if value not in values:
                values.append(value)

    def find_matches(self, folded_text: str) -> list[NameMatch[Value]]:
        """Return the leftmost-longest, non-overlapping matches in the result of `fold_text`."""
        # Tokens have the odd indexes, and the separators around them the even ones.
        parts = TOKEN_PATTERN.split(folded_text)
        tokens = parts[1::2]
        prefixes = self._is_extensible
        # A match starts with a name of one token, or with the first two tokens of a longer one.
        first_indexes = [
            index
            for index, token, next_token in zip(count(1, 2), tokens, [*tokens[1:], ""])
            if token in prefixes and (token + next_token in prefixes or token in self.values_by_key)
        ]
        if not first_indexes:
            return []
        offsets = list(accumulate(map(len, parts)))
        matches = []
        last = 0
        for first in first_indexes:
            if first > last and (longest := self._match_longest(parts, first)):
                last, values = longest
                matches.append(NameMatch(offsets[first - 1], offsets[last], values))
        return matches

    def _match_longest(self, parts: list[str], index: int) -> tuple[int, list[Value]] | None:
        """Return the last token's index and the values of the longest name that starts at `index`."""
        key, longest = parts[index], None
        while True:
            if key in self.values_by_key:
                longest = index, self.values_by_key[key]
            if not self._is_extensible[key] or index + 2 == len(parts):
                return longest
            key += parts[index + 2]
            if key not in self._is_extensible or not _continues_name(parts[index], parts[index + 1]):
                return longest
            index += 2


def _continues_name(token: str, separator: str) -> bool:
    """Tell whether `separator` may follow `token` inside a name."""
    if separator in ("", " "):
        return True
    return not HAN_PATTERN.match(token) and WORD_SEPARATOR_PATTERN.fullmatch(separator) is not None
