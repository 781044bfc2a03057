"""Rules out, in one pass over a text, most of the patterns that cannot match it."""

from collections import defaultdict
from collections.abc import Iterable

from ahocorasick_rs import AhoCorasick

from landside.extraction.parser.required_literals import Clause, fold_digits

# Nearly every message satisfies a clause with one of these, so searching for it would only cost time.
COMMON_LITERALS = frozenset(" 0abcdefghiklmnoprstuwy")


class Prefilter:
    """Identifies a pattern by its source, since a compiled one hashes its whole program on each lookup."""

    def __init__(self) -> None:
        self._ids_by_clause: dict[Clause, int] = {}
        self._clause_ids_by_source: dict[str, frozenset[int]] = {}
        self._sources: set[str] = set()
        # A pattern requires all of its clauses, so it is listed under any one of them.
        self._sources_by_clause_id: dict[int, list[str]] = defaultdict(list)
        self._automaton: AhoCorasick | None = None
        self._clause_ids_by_literal_index: list[list[int]] = []

    def add_pattern(self, source: str, clauses: Iterable[Clause]) -> None:
        clause_ids = frozenset(
            self._ids_by_clause.setdefault(clause, len(self._ids_by_clause))
            for clause in clauses
            if clause.isdisjoint(COMMON_LITERALS)
        )
        if clause_ids:
            self._clause_ids_by_source[source] = clause_ids
            self._sources.add(source)
            self._sources_by_clause_id[max(clause_ids)].append(source)
            self._automaton = None

    def find_excluded_patterns(self, text: str) -> set[str]:
        """Return sources of added patterns that match neither in `text` nor in `text` with ranges masked."""
        automaton = self._automaton or self._build_automaton()
        found_ids: set[int] = set()
        for literal_index, _, _ in automaton.find_matches_as_indexes(fold_digits(text), overlapping=True):
            found_ids.update(self._clause_ids_by_literal_index[literal_index])
        return self._sources - {
            source
            for clause_id in found_ids
            for source in self._sources_by_clause_id[clause_id]
            if self._clause_ids_by_source[source] <= found_ids
        }

    def _build_automaton(self) -> AhoCorasick:
        clause_ids_by_literal = defaultdict(list)
        for clause, clause_id in self._ids_by_clause.items():
            for literal in clause:
                clause_ids_by_literal[literal].append(clause_id)
        self._clause_ids_by_literal_index = list(clause_ids_by_literal.values())
        self._automaton = AhoCorasick(list(clause_ids_by_literal))
        return self._automaton
