"""The range of text that each label describes."""

from functools import lru_cache

from landside.extraction.parser.message import Message
from landside.extraction.parser.tokens import Tags, Token
from landside.extraction.parser.vocabulary import compile_pattern, load_tags

PLACE_LABELS = load_tags("place_labels")
DRIVER_BLOCK_TAGS = load_tags("driver_block_labels")

LIST_ITEM = r"\d[.、)](?!\d)"
ADDRESS_END = r"[^\n\x00:/]{0,30}(?:[路街巷弄号楼]|[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}\b)"
CONTINUATION_LINE_PATTERN = compile_pattern(rf"\n(?:{LIST_ITEM}|{ADDRESS_END}|\([^\n]*\)$)")
DRIVER_HEADING_PATTERN = compile_pattern(
    r"(?:司机|驾驶|driver)(?:资[料讯]|信息|如下| details| info)?\W{0,3}\n\Z"
)
FIRST_WORD_PATTERN = compile_pattern(r"\s*\S*")


def has_place_label(token: Token) -> bool:
    return _is_place_label(token.label)


@lru_cache(maxsize=1024)
def _is_place_label(tags: Tags) -> bool:
    if tags & {"time", "date", "sign", "fare"}:
        return False
    is_flight_end = tags & {"arrival", "departure"} and not tags & {"flight", "airport"}
    return bool(is_flight_end or tags & PLACE_LABELS)


def assign_label_values(message: Message, labels: list[Token]) -> None:
    """Set each label's `value` to its range, and label the text in that range or hide it."""
    limits = [label.start for label in labels[1:]] + [len(message.text)]
    for label, limit in zip(labels, limits, strict=False):
        label.value = label.end, _find_value_end(message.unclaimed, label, limit)
    _mark_driver_blocks(message, labels)
    for label in labels:
        # A booking reference becomes part of its label, which goes to the notes.
        if label.is_a("reference") and (
            reference := FIRST_WORD_PATTERN.match(message.unclaimed, *label.value)
        ):
            label.end = reference.end()
        else:
            message.set_label(label.value, label.tags)
    message.mask_ranges(label.value if label.is_a("ignore") else (label.start, label.end) for label in labels)


def _find_line_end(text: str, offset: int, limit: int) -> int:
    line_end = text.find("\n", offset, limit)
    return line_end if line_end >= 0 else limit


def _find_value_end(text: str, label: Token, limit: int) -> int:
    """A value is the rest of the line or else the next line, and an address may wrap."""
    end = _find_line_end(text, label.end, limit)
    if not text[label.end : end].strip(" *"):
        end = _find_line_end(text, end + 1, limit)
    while label.is_a(*PLACE_LABELS) and end < limit and CONTINUATION_LINE_PATTERN.match(text, end):
        end = _find_line_end(text, end + 1, limit)
    return end


def _mark_driver_blocks(message: Message, labels: list[Token]) -> None:
    """The lines after 司機 or 車號 reuse the passenger's labels for the driver's name, phone and car."""
    block_end = None
    for label in labels:
        continues_block = block_end is not None and not message.text[block_end : label.start].strip()
        starts_block = label.is_a("driver", "plate") or message.search_before(
            label.start, DRIVER_HEADING_PATTERN
        )
        is_in_block = label.tags <= DRIVER_BLOCK_TAGS and bool(continues_block or starts_block)
        block_end = label.value[1] if is_in_block else None
        if is_in_block or label.is_a("ignore"):
            label.tags = frozenset({"ignore"})
