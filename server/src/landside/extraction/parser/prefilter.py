"""Rules out, in one pass over a text, most of the patterns that cannot match it."""

import re
from collections import defaultdict
from collections.abc import Callable, Iterable
from operator import itemgetter

from ahocorasick_rs import AhoCorasick

from landside.extraction.parser.required_literals import Clause, fold_digits

# Nearly every message satisfies a clause with one of these, so searching for it would only cost time.
COMMON_LITERALS = frozenset(" 0abcdefghiklmnoprstuwy")


class Prefilter:
    """Each distinct clause has one bit, so a set of clauses is an integer."""

    def __init__(self) -> None:
        self._bits_by_clause: dict[Clause, int] = {}
        # Keyed by source, because a compiled pattern hashes its whole program on each lookup.
        self._required_bits: dict[str, int] = {}
        self._automaton: AhoCorasick | None = None
        self._bits_by_literal_index: list[int] = []

    def add_pattern(self, pattern: re.Pattern[str], clauses: Iterable[Clause]) -> None:
        self._required_bits[pattern.pattern] = sum(
            self._bits_by_clause.setdefault(clause, 1 << len(self._bits_by_clause))
            for clause in set(clauses)
            if clause.isdisjoint(COMMON_LITERALS)
        )
        self._automaton = None

    def scan_text(self, text: str) -> Callable[[re.Pattern[str]], bool]:
        """Return a test for whether an added pattern may match in `text`, or in `text` with ranges masked."""
        automaton = self._automaton or self._build_automaton()
        occurrences = automaton.find_matches_as_indexes(fold_digits(text), overlapping=True)
        found_bits = 0
        for literal_index in set(map(itemgetter(0), occurrences)):
            found_bits |= self._bits_by_literal_index[literal_index]
        missing_bits, required_bits = ~found_bits, self._required_bits
        return lambda pattern: not required_bits[pattern.pattern] & missing_bits

    def _build_automaton(self) -> AhoCorasick:
        bits_by_literal: dict[str, int] = defaultdict(int)
        for clause, bit in self._bits_by_clause.items():
            for literal in clause:
                bits_by_literal[literal] |= bit
        self._bits_by_literal_index = list(bits_by_literal.values())
        self._automaton = AhoCorasick(list(bits_by_literal))
        return self._automaton
