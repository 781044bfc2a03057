"""Numbers in digits or Chinese numerals."""

from decimal import Decimal

import cn2an

HAN_DIGITS = str.maketrans("零〇洞一幺么二两三四五六七拐八九", "0001112234567789")
COUNTS_BY_WORD = {"a": 1, "an": 1, "俩": 2, "仨": 3}


def parse_integer(text: str) -> int | None:
    """Return the value of "12", "十二" or "一千二", or None if `text` is not a number."""
    if text.isdecimal():
        return int(text)
    if text in COUNTS_BY_WORD:
        return COUNTS_BY_WORD[text]
    try:
        return int(cn2an.cn2an(text, "smart"))
    except (ValueError, KeyError, IndexError):
        return None


def parse_decimal(text: str) -> Decimal:
    """Return the value of digits that commas or spaces may group."""
    return Decimal(text.replace(",", "").replace(" ", ""))


def read_digits(text: str) -> str:
    """Return the digits of a number that is said digit by digit: "零九 一二" gives "0912"."""
    if text.isdecimal():
        return text
    return "".join(filter(str.isdecimal, text.translate(HAN_DIGITS)))
