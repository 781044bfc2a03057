"""Merges two readings of a line. Tesseract's errors change with scale, so a disagreement exposes them."""

from statistics import fmean
from string import ascii_letters, digits

from rapidfuzz.distance import Levenshtein

from landside.extraction.ocr.corrections import correct_text
from landside.extraction.ocr.tesseract import Character

_DISPUTED_CONFIDENCE = 0.0


def merge_readings(first: list[Character], second: list[Character]) -> list[Character]:
    """Take the more confident reading wherever they differ, and mark a disputed letter or digit."""
    first, second = _correct_reading(first), _correct_reading(second)
    merged: list[Character] = []
    for block in Levenshtein.opcodes(join_characters(first), join_characters(second)):
        first_part, second_part = (
            first[block.src_start : block.src_end],
            second[block.dest_start : block.dest_end],
        )
        if block.tag == "equal":
            merged += map(max, first_part, second_part)
            continue
        first_score = _measure_confidence(first, block.src_start, block.src_end)
        second_score = _measure_confidence(second, block.dest_start, block.dest_end)
        winner = first_part if first_score >= second_score else second_part
        if (
            join_characters(first_part + second_part) == " "
            and merged
            and merged[-1].value in ascii_letters + digits
        ):
            # Tesseract omits a space after a letter or digit far more often than it invents one.
            winner = first_part + second_part
        if any(character.value.isalnum() for character in first_part + second_part):
            # With nothing chosen, the character before the possible omission carries the doubt.
            disputed = winner or [merged.pop() for _ in merged[-1:]]
            winner = [Character(character.value, _DISPUTED_CONFIDENCE) for character in disputed]
        merged += winner
    return merged


def join_characters(characters: list[Character]) -> str:
    return "".join(character.value for character in characters)


def _correct_reading(reading: list[Character]) -> list[Character]:
    corrected = correct_text(join_characters(reading))
    return [
        Character(value, character.confidence) for value, character in zip(corrected, reading, strict=True)
    ]


def _measure_confidence(reading: list[Character], start: int, end: int) -> float:
    surroundings = reading[max(start - 1, 0) : end + 1]
    return fmean(character.confidence for character in surroundings) if surroundings else 0
