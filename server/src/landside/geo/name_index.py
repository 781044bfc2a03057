"""Longest-match dictionary lookup of names in a text, in time linear in the text's length."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import accumulate
from typing import Generic, TypeVar

from landside.geo.normalization import HAN_PATTERN, TOKEN_PATTERN, split_tokens

Value = TypeVar("Value")

WORD_SEPARATOR_PATTERN = re.compile(r"[ .'’\-/]{0,3}")


@dataclass(frozen=True, slots=True)
class NameMatch(Generic[Value]):
    start: int
    end: int
    values: list[Value]


class NameIndex(Generic[Value]):
    def __init__(self, entries: Iterable[tuple[str, Value]]) -> None:
        self.values_by_key: dict[str, list[Value]] = {}
        self._key_prefixes: set[str] = set()
        for name, value in entries:
            prefixes = list(accumulate(split_tokens(name)))
            self._key_prefixes.update(prefixes[:-1])
            values = self.values_by_key.setdefault(prefixes[-1], [])
            if value not in values:
                values.append(value)

    def find_matches(self, folded_text: str) -> Iterator[NameMatch[Value]]:
        """Yield the leftmost-longest, non-overlapping matches in the result of `fold_text`."""
        previous_end = 0
        for token in TOKEN_PATTERN.finditer(folded_text):
            key = token[0]
            is_known = key in self._key_prefixes or key in self.values_by_key
            if is_known and token.start() >= previous_end and (match := self._match_longest(token)):
                previous_end = match.end
                yield match

    def _match_longest(self, first: re.Match[str]) -> NameMatch[Value] | None:
        token, key = first, first[0]
        values, end = self.values_by_key.get(key), first.end()
        while key in self._key_prefixes and (next_token := TOKEN_PATTERN.search(token.string, token.end())):
            key += next_token[0]
            is_known = key in self._key_prefixes or key in self.values_by_key
            if not is_known or not _are_adjacent(token, next_token):
                break
            token = next_token
            if key in self.values_by_key:
                values, end = self.values_by_key[key], token.end()
        return NameMatch(first.start(), end, values) if values else None


def _are_adjacent(left: re.Match[str], right: re.Match[str]) -> bool:
    separator = left.string[left.end() : right.start()]
    if HAN_PATTERN.match(left.group()):
        return separator in ("", " ")
    return WORD_SEPARATOR_PATTERN.fullmatch(separator) is not None
