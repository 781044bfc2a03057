"""Derives from a pattern's source the literals that a text must contain for the pattern to match.

The method is that of RE2's FilteredRE2, which cannot be used because it rejects lookarounds. An atom that the
analysis does not model requires nothing, and syntax that it would misread raises ValueError.
"""

import re
from collections.abc import Callable, Iterable, Iterator
from typing import NamedTuple

# The text contains at least one literal of a clause.
Clause = frozenset[str]

MAX_CLAUSE_SIZE = 64
EMPTY_STRING: Clause = frozenset({""})
ZERO_WIDTH_ATOMS = ("^", "$", r"\b", r"\Z")

ELEMENT_PATTERN = re.compile(
    r"(?P<atom>\((?:\?(?:P<\w+>|<?[=!]|:))?|\[(?:\\.|[^\\\]])+\]|\{[a-z_]+\}|\\(?:x\w\w|u\w{4}|.)|.)"
    r"(?:(?P<quantifier>[?*+]|\{\d*,?\d*\})[?+]?)?",
    re.DOTALL,
)
CHARACTER_PATTERN = re.compile(r"\d-\d|\\[d\W]|[^\\]")
# A class without negation, without a range other than one of digits and without an escape such as \w.
SIMPLE_CLASS_PATTERN = re.compile(r"\[(?!\^)(?:\d-\d|\\[d\W]|[^\\-])+-?\]")
SIMPLE_ATOM_PATTERN = re.compile(r"\\[d\W]|[^\\.]")
# Flags, atomic and conditional groups, named backreferences, long escapes, and a class that starts with "]".
UNSUPPORTED_SYNTAX_PATTERN = re.compile(r"(?<!\\)(?:\(\?(?!P<|<?[=!]|:)|\\(?:[UN]|\d\d)|\[\^?\])")
DIGIT_PATTERN = re.compile(r"\d")


class _Analysis(NamedTuple):
    # Every string that the subpattern can consume, or None if there are too many.
    strings: Clause | None
    clauses: tuple[Clause, ...] = ()

    def list_clauses(self) -> tuple[Clause, ...]:
        is_required = self.strings is not None and "" not in self.strings
        return (*self.clauses, self.strings) if self.strings and is_required else self.clauses


def fold_digits(text: str) -> str:
    """Replace each digit by 0, so that a literal can stand for a shape such as 00:00."""
    return DIGIT_PATTERN.sub("0", text)


def find_required_clauses(template: str, list_spellings: Callable[[str], Iterable[str]]) -> set[Clause]:
    """Return the clauses that `fold_digits(text)` satisfies if `template` matches in `text`.

    `list_spellings(name)` returns the strings that the placeholder `{name}` matches.
    """
    if unsupported := UNSUPPORTED_SYNTAX_PATTERN.search(template):
        raise ValueError(f"Unsupported syntax {unsupported[0]!r} in template {template!r}")
    return set(_analyze_alternation(ELEMENT_PATTERN.finditer(template), list_spellings).list_clauses())


def _analyze_alternation(
    elements: Iterator[re.Match[str]], list_spellings: Callable[[str], Iterable[str]]
) -> _Analysis:
    """Consume `elements` up to the end of the current group, and apply the group's quantifier."""
    branches: list[list[_Analysis]] = [[]]
    for element in elements:
        atom = element["atom"]
        if atom == ")":
            return _apply_quantifier(_join_branches(branches), element["quantifier"])
        if atom == "|":
            branches.append([])
        elif atom.startswith("("):
            branches[-1].append(_apply_lookaround(_analyze_alternation(elements, list_spellings), atom))
        else:
            branches[-1].append(_apply_quantifier(_analyze_atom(atom, list_spellings), element["quantifier"]))
    return _join_branches(branches)


def _analyze_atom(atom: str, list_spellings: Callable[[str], Iterable[str]]) -> _Analysis:
    if atom in ZERO_WIDTH_ATOMS:
        return _Analysis(EMPTY_STRING)
    if SIMPLE_ATOM_PATTERN.fullmatch(atom):
        return _Analysis(frozenset({_read_character(atom)}))
    if SIMPLE_CLASS_PATTERN.fullmatch(atom):
        return _Analysis(frozenset(map(_read_character, CHARACTER_PATTERN.findall(atom[1:-1]))))
    if atom.startswith("{"):
        return _Analysis(frozenset(map(fold_digits, list_spellings(atom[1:-1]))))
    return _Analysis(None)


def _read_character(source: str) -> str:
    return "0" if source == r"\d" else fold_digits(source[-1])


def _apply_quantifier(analysis: _Analysis, quantifier: str | None) -> _Analysis:
    if quantifier is None:
        return analysis
    if quantifier == "?":
        return _Analysis(analysis.strings and analysis.strings | EMPTY_STRING)
    is_optional = quantifier.startswith(("*", "{0", "{,"))
    return _Analysis(None, () if is_optional else analysis.list_clauses())


def _apply_lookaround(analysis: _Analysis, group_opening: str) -> _Analysis:
    if group_opening.endswith("="):
        return _Analysis(EMPTY_STRING, analysis.list_clauses())
    return _Analysis(EMPTY_STRING) if group_opening.endswith("!") else analysis


def _concatenate_parts(parts: list[_Analysis]) -> _Analysis:
    strings, is_enumerable = EMPTY_STRING, True
    clauses: list[Clause] = []
    for part in parts:
        clauses += part.clauses
        size = len(strings) * len(part.strings or ())
        if part.strings and size <= max(MAX_CLAUSE_SIZE, len(strings), len(part.strings)):
            strings = frozenset(prefix + suffix for prefix in strings for suffix in part.strings)
        else:
            clauses += _Analysis(strings).list_clauses()
            strings, is_enumerable = part.strings or EMPTY_STRING, False
    analysis = _Analysis(strings, tuple(clauses))
    return analysis if is_enumerable else _Analysis(None, analysis.list_clauses())


def _join_branches(branches: list[list[_Analysis]]) -> _Analysis:
    analyses = [_concatenate_parts(parts) for parts in branches]
    if len(analyses) == 1:
        return analyses[0]
    if all(analysis.strings for analysis in analyses):
        return _Analysis(frozenset().union(*(analysis.strings or () for analysis in analyses)))
    clauses = [max(analysis.list_clauses(), key=_estimate_rarity, default=None) for analysis in analyses]
    return _Analysis(None, (frozenset().union(*filter(None, clauses)),) if all(clauses) else ())


def _estimate_rarity(clause: Clause) -> int:
    """Return the UTF-8 length of the shortest literal, not counting digits and spaces, which are common."""
    return min(len(literal.strip("0 ").encode()) for literal in clause)
