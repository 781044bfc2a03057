"""Corrects what Tesseract misreads systematically, and recognises an app's own text."""

import re

_WORD_CORRECTIONS = (
    (re.compile(r"^\|(?='|$)"), "I"),
    # A zero after an airline code: JLO97.
    (re.compile(r"(?<=\b[A-Z]{2})[O0]+(?=\d{1,3}\b)"), "0"),
)
_STATUS_BAR = re.compile(r"\b\d{1,2}[:.]\d\d\b")
_STATUS_BAR_HEIGHT = 0.08
_DELIVERY_MARK = re.compile(
    r"(已[讀读] ?\d*|已[傳传]送|已送[達达]|read|delivered|seen) ?([上下]午 ?)?(\d{1,2}:\d\d ?([ap]m)?)?",
    re.IGNORECASE,
)


def correct_word(word: str) -> str:
    for pattern, replacement in _WORD_CORRECTIONS:
        word = pattern.sub(replacement, word)
    return word


def is_interface_text(text: str, relative_top: float) -> bool:
    """`relative_top` is the line's distance from the top of the image, in image widths."""
    is_status_bar = relative_top < _STATUS_BAR_HEIGHT and _STATUS_BAR.search(text[:12]) and len(text) < 24
    return bool(is_status_bar or _DELIVERY_MARK.fullmatch(text))
