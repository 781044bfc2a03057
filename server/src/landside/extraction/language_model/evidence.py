"""Finds a model's values in the text that it was given."""

import re
import unicodedata
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any

from landside.extraction.schemas import ReasonCode, TextSpan
from landside.extraction.utf16 import count_utf16_units

_NUMBER = re.compile(r"(?<![\d:/.A-Za-z-])\d+(?:,\d{3})*(?:\.\d+)?(?![\d:/-])")


@dataclass(frozen=True)
class CheckedValue:
    value: Any
    span: TextSpan | None = None
    reason_code: ReasonCode | None = None
    alternative: date | None = None
    """The next most likely date or instant."""


def _fold_text(text: str) -> str:
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text).casefold())).replace("臺", "台")


class SourceText:
    def __init__(self, text: str) -> None:
        self.text = text
        pieces = [_fold_text(character) for character in text]
        self._folded = "".join(pieces)
        self._indexes = [index for index, piece in enumerate(pieces) for _ in piece]
        self._numbers = {Decimal(match[0].replace(",", "")): match.span() for match in _NUMBER.finditer(text)}

    def check_quote(
        self,
        quote: str,
        value: object,
        reason_code: ReasonCode | None = None,
        alternative: date | None = None,
    ) -> CheckedValue:
        """Return `value`, which was read from `quote`, flagged if the text does not contain `quote`."""
        if span := self.find_quote(quote):
            return CheckedValue(value, span, reason_code, alternative)
        return CheckedValue(value, reason_code="unsupported_by_text")

    def find_quote(self, quote: str) -> TextSpan | None:
        """Width, case, spacing and punctuation are ignored. Part of a longer number is no match."""
        folded = _fold_text(quote)
        for match in re.finditer(re.escape(folded), self._folded) if folded else ():
            start, end = self._indexes[match.start()], self._indexes[match.end() - 1] + 1
            if not self._splits_number(start) and not self._splits_number(end):
                return self._build_span(start, end)
        return None

    def find_number(self, number: int | Decimal) -> TextSpan | None:
        """Digits in a date, a time, a phone number or a flight number are no match."""
        span = self._numbers.get(Decimal(number))
        return self._build_span(*span) if span else None

    def _splits_number(self, index: int) -> bool:
        return 0 < index < len(self.text) and self.text[index - 1 : index + 1].isdecimal()

    def _build_span(self, start: int, end: int) -> TextSpan:
        return TextSpan(start=count_utf16_units(self.text[:start]), end=count_utf16_units(self.text[:end]))
