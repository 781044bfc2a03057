"""Pronunciations from CMUdict, our own list, and flite's letter-to-sound rules for unknown words."""

import subprocess
from collections import defaultdict
from functools import cache
from itertools import islice, product
from pathlib import Path

from pocketsphinx import get_model_path

from speech_model import read_data_lines

_MAX_VARIANT_COUNT = 4
_FLITE_TO_CMUDICT_PHONES = {"ax": "AH", "axr": "ER"}


def _parse_dictionary(lines: list[str]) -> dict[str, list[str]]:
    entries = defaultdict(list)
    for line in lines:
        word, phones = line.split(" ", 1)
        entries[word.partition("(")[0]].append(phones)
    return dict(entries)


@cache
def load_cmudict() -> dict[str, list[str]]:
    return _parse_dictionary(Path(get_model_path("en-us/cmudict-en-us.dict")).read_text("utf-8").splitlines())


@cache
def _load_own_dictionary() -> dict[str, list[str]]:
    return _parse_dictionary(read_data_lines("pronunciations.dict"))


def list_pronunciations(phrase: str) -> list[str]:
    variants = product(*(_list_word_pronunciations(word) for word in phrase.split()))
    return [" ".join(variant) for variant in islice(variants, _MAX_VARIANT_COUNT)]


@cache
def _list_word_pronunciations(word: str) -> list[str]:
    own = _load_own_dictionary().get(word, [])
    if own and word.isupper():
        return own
    # The spelling-based reading stays beside ours: it is how a visitor says a foreign name.
    return list(dict.fromkeys((load_cmudict().get(word.lower()) or [_guess_pronunciation(word)]) + own))


def _guess_pronunciation(word: str) -> str:
    command = ["flite", "-ps", "-t", word.lower(), "-o", "none"]
    phones = subprocess.run(command, capture_output=True, check=True, text=True).stdout.split()
    return " ".join(_FLITE_TO_CMUDICT_PHONES.get(phone, phone.upper()) for phone in phones if phone != "pau")
