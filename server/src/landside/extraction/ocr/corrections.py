"""Corrects the look-alike characters that Tesseract confuses, where their context decides."""

import re

_START = r"(?<![A-Za-z0-9])"
_END = r"(?![A-Za-z0-9])"
_FLIGHT_DIGITS = rf"(?= ?\d{{2,4}}{_END})"
_HAN = "[一-鿿]"

# Each replacement has the length of its match, so offsets stay valid.
_CORRECTIONS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        # Airline codes that hold an I or an O.
        (rf"{_START}C[1l|]{_FLIGHT_DIGITS}", "CI"),
        (rf"{_START}[1l|]T(?=\d{{3}}{_END})", "IT"),
        (rf"{_START}U0(?=\d{{3}}{_END})", "UO"),
        (rf"{_START}0Z{_FLIGHT_DIGITS}", "OZ"),
        # Digits in a flight number, a postcode, a time or a terminal: JLO97, CRO 6PL, 1O:30, Tl.
        (rf"(?<={_START}[A-Z]{{2}})O(?=[O\d]?\d{{1,2}}{_END})", "0"),
        (r"(?<=\b[A-Z]{2})O(?= \d[A-Z]{2}\b)", "0"),
        (r"(?<=\d)[Oo](?=[\d:])|(?<=\d:)[Oo](?=\d)", "0"),
        (rf"(?<=\d)[lI](?=\d)|(?<={_START}T)[lI|]{_END}", "1"),
        (rf"{_START}[l|](?= ?(pax|bag|adult|child|[人位件]))", "1"),
        # The pronoun, the column separator, and a full-width dash in a phone number.
        (r"(?<![^ ])\|(?='| [a-z]{2})", "I"),
        (rf"(?:(?<={_HAN})|(?<={_HAN} ))I(?= ?(?:{_HAN}|\d|[A-Z]{{2}})|$)", "|"),
        (r"(?<=\d\d)[一—](?=\d\d)", "-"),
        # HanT misreads the 轎 of 轎車.
        ("(?<=[ :口])[還點]車(?![一-鿿])", "轎車"),
        # Place names that are misread as non-words.
        ("桃轅", "桃園"),
        ("新蔣", "新莊"),
        ("鳥來", "烏來"),
        ("中靂", "中壢"),
    )
]


def correct_text(text: str) -> str:
    for pattern, replacement in _CORRECTIONS:
        text = pattern.sub(replacement, text)
    return text
