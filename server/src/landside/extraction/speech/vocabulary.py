"""How the speech model spells its words. `python -m speech_model` builds the model."""

import re
from pathlib import Path

MODEL_DIRECTORY = Path(__file__).parent / "model"

_LETTER_SEPARATOR = re.compile(r"(?<=\b[A-Z]) (?=[A-Z]\b)")
_SUFFIX = re.compile(r"[:(].*")


def format_class_word(phrase: str, class_name: str) -> str:
    """A word belongs to one class only, so "New York" as a city becomes `New_York:city`."""
    return f"{phrase.replace(' ', '_')}:{class_name}"


def get_phrase(word: str) -> str:
    """Strip the class name and the pronunciation's number from `word`."""
    return _SUFFIX.sub("", word).replace("_", " ")


def get_display_text(word: str) -> str:
    """Return the phrase as it is written: `J_F_K:airport` becomes "JFK"."""
    return _LETTER_SEPARATOR.sub("", get_phrase(word))
