"""Loads the term lists in `data/` and compiles patterns that refer to them."""

import re
import tomllib
from collections import defaultdict
from collections.abc import Iterable
from functools import cache
from importlib.resources import files
from itertools import product
from typing import Any

from landside.extraction.parser.normalization import normalize_text
from landside.extraction.parser.prefilter import Prefilter
from landside.extraction.parser.required_literals import find_required_clauses
from landside.geo.name_index import NameIndex
from landside.geo.normalization import HAN_PATTERN, HAN_RANGE

PATTERN_FILES = ("terms", "values", "airlines")
PLACEHOLDER_PATTERN = re.compile(r"\{([a-z_]+)\}")
FRAGMENTS = {
    # For use inside a character class.
    "han_range": HAN_RANGE,
    "han_digits": "零〇洞一幺么二两三四五六七拐八九十廿卅俩仨",
    "han": "[{han_range}]",
    "han_digit": "[零〇洞一幺么二两三四五六七拐八九]",
    "han_small": "(?:(?:[二三四五]?十|[廿卅])[一二三四五六七八九]?|[一二两俩三仨四五六七八九])",
    "han_number": "[零〇一二两三四五六七八九十百千]{1,7}",
    # Lets a pattern reject most offsets at once.
    "digit_ahead": r"(?=[\d{han_digits}])",
    "number_start": r"(?<!\d)(?<!\d[.,:])",
    "small": r"(?:(?<!\d)(?<!\d[.:])\d{1,2}(?![.:]?\d)|{han_small})",
    "decimal": r"(?:\d{1,3}(?:,\d{3}){1,2}|\d{1,7})(?:\.\d\d?)?(?!\d)",
    "bullet": r"(?:[^\w\n\x00\[(]{0,4}(?:\d{1,2}[.、)] ?|q\d{1,2}[.、:]? ?)?)",
}
PREFILTER = Prefilter()


@cache
def _load_file(file_name: str) -> dict[str, Any]:
    data_file = files(__package__).joinpath("data", f"{file_name}.toml")
    return tomllib.loads(data_file.read_text(encoding="utf-8"))


def _split_terms(term_list: str) -> list[str]:
    return [normalize_text(term.strip()).text for term in term_list.split(",") if term.strip()]


def _get_entry(name: str) -> Any:
    return next(_load_file(file_name)[name] for file_name in PATTERN_FILES if name in _load_file(file_name))


def _remove_separators(term: str) -> str:
    return term.replace(" ", "").replace("-", "")


@cache
def load_terms(name: str) -> frozenset[str]:
    """Return the normalized terms of the list or table `name`."""
    entry = _get_entry(name)
    return frozenset(_split_terms(",".join(entry.values()) if isinstance(entry, dict) else entry))


def load_tags(group_name: str) -> frozenset[str]:
    return frozenset(tag.strip() for tag in _load_file("tag_groups")[group_name].split(","))


@cache
def _load_table(name: str) -> dict[str, str]:
    entries = _get_entry(name).items()
    return {_remove_separators(term): value for value, terms in entries for term in _split_terms(terms)}


def list_table_keys(table_name: str) -> list[str]:
    return list(_get_entry(table_name))


def find_term_value(table_name: str, term: str) -> str | None:
    """Return the key under which the table lists the normalized `term`."""
    return _load_table(table_name).get(_remove_separators(term))


def get_term_value(table_name: str, term: str) -> str:
    return _load_table(table_name)[_remove_separators(term)]


@cache
def load_tag_index(*file_names: str) -> NameIndex[str]:
    """Return an index from each term of the files to the names of the lists that hold it."""
    term_lists = [item for file_name in file_names for item in _load_file(file_name).items()]
    return NameIndex((term, tag) for tag, terms in term_lists for term in _split_terms(terms))


def preload_vocabulary() -> None:
    for file_name in PATTERN_FILES:
        for name, entry in _load_file(file_name).items():
            load_terms(name)
            if isinstance(entry, dict):
                _load_table(name)


def is_han(character: str) -> bool:
    return HAN_PATTERN.match(character) is not None


def is_keyword(text: str) -> bool:
    """Tell whether the whole of the normalized `text` is a cue or a stop word."""
    matches = load_tag_index("cues", "stop_words").find_matches(text)
    return bool(matches) and matches[0].end - matches[0].start == len(text)


def _build_alternation(terms: Iterable[str]) -> str:
    """Match the longest of `terms`; a Latin term matches whole words, with a space, a hyphen or neither."""
    rests_by_initial = defaultdict(list)
    for term in sorted(terms, key=lambda term: (-len(term), term)):
        rest = "[ -]?".join(map(re.escape, re.split("[ -]", term[1:])))
        rests_by_initial[re.escape(term[0])].append(rest + "(?![a-z])" * ("a" <= term[-1] <= "z"))
    # Testing the initial first rejects most offsets, and then most terms, without trying each.
    branches = "|".join(f"{initial}(?:{'|'.join(rests)})" for initial, rests in rests_by_initial.items())
    return f"(?:(?=[{''.join(rests_by_initial)}])(?!(?<=[a-z])[a-z])(?:{branches}))"


@cache
def _list_spellings(name: str) -> list[str]:
    """Return the strings that `_build_alternation` matches for the list `name`."""
    spellings: list[str] = []
    for term in load_terms(name):
        first_word, *other_words = re.split("[ -]", term)
        options = ([separator + word for separator in ("", " ", "-")] for word in other_words)
        spellings += map("".join, product([first_word], *options))
    return spellings


def _expand_fragment(match: re.Match[str]) -> str:
    fragment = FRAGMENTS.get(match[1])
    return PLACEHOLDER_PATTERN.sub(_expand_fragment, fragment) if fragment else match[0]


def compile_pattern(template: str) -> re.Pattern[str]:
    """Compile a pattern for normalized text. `{name}` stands for a fragment or for any term of a list."""
    template = PLACEHOLDER_PATTERN.sub(_expand_fragment, template)
    source = PLACEHOLDER_PATTERN.sub(lambda match: _build_alternation(load_terms(match[1])), template)
    PREFILTER.add_pattern(source, find_required_clauses(template, _list_spellings))
    return re.compile(source, re.MULTILINE)
