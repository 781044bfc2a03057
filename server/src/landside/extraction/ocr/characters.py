"""A recognised line, as a list of characters with their confidences."""

from typing import NamedTuple


class Character(NamedTuple):
    value: str
    confidence: float
    """Tesseract's confidence in the character's word, from 0 to 100."""


def join_characters(characters: list[Character]) -> str:
    return "".join(character.value for character in characters)
