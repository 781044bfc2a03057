"""Merges two readings of a line. Tesseract's errors change with scale, so a disagreement exposes them."""

from statistics import fmean
from string import ascii_letters, digits

from rapidfuzz.distance import Levenshtein

from landside.extraction.ocr.characters import Character, join_characters
from landside.extraction.ocr.corrections import correct_text

_DISPUTED_CONFIDENCE = 0.0


def merge_readings(first: list[Character], second: list[Character]) -> list[Character]:
    """Take the more confident reading wherever they differ, and mark a disputed letter or digit."""
    first, second = _correct_reading(first), _correct_reading(second)
    merged: list[Character] = []
    for block in Levenshtein.opcodes(join_characters(first), join_characters(second)):
        first_part = first[block.src_start : block.src_end]
        second_part = second[block.dest_start : block.dest_end]
        if block.tag == "equal":
            merged += map(max, first_part, second_part)
            continue
        first_score = _measure_confidence(first, block.src_start, block.src_end)
        second_score = _measure_confidence(second, block.dest_start, block.dest_end)
        selected = first_part if first_score >= second_score else second_part
        both_parts = first_part + second_part
        if join_characters(both_parts) == " " and merged and merged[-1].value in ascii_letters + digits:
            # Tesseract omits a space after a letter or digit far more often than it inserts one.
            selected = both_parts
        if any(character.value.isalnum() for character in both_parts):
            if not selected and merged:
                # The character before a possible omission is marked in its place.
                selected = [merged.pop()]
            selected = [Character(character.value, _DISPUTED_CONFIDENCE) for character in selected]
        merged += selected
    return merged


def _correct_reading(reading: list[Character]) -> list[Character]:
    corrected = correct_text(join_characters(reading))
    return [
        Character(value, character.confidence) for value, character in zip(corrected, reading, strict=True)
    ]


def _measure_confidence(reading: list[Character], start: int, end: int) -> float:
    surroundings = reading[max(start - 1, 0) : end + 1]
    return fmean(character.confidence for character in surroundings) if surroundings else 0
