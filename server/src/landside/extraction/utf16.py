def count_utf16_units(text: str) -> int:
    """Return the length of `text` as JavaScript counts it, which is the unit of a response's spans."""
    return len(text.encode("utf-16-le")) // 2
