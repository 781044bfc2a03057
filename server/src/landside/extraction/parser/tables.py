"""Tables, in which a heading row labels the cells below it."""

import re
from collections.abc import Iterator

from landside.extraction.parser.message import Match, Message
from landside.extraction.parser.tokens import Kind, Tags, Token
from landside.extraction.parser.vocabulary import compile_pattern, load_tag_index

MIN_COLUMN_COUNT = 3
MIN_SPACED_COLUMN_COUNT = 5
COUNT_TAGS = frozenset({"count", "passenger", "luggage"})
NUMERIC_TAGS = frozenset({"date", "time", "count"})
COLUMN_TAGS_BY_UNIT = {"人": "count", "件": "luggage"}
MAX_HEADING_LENGTH = 160

LINE_PATTERN = compile_pattern(r"^.+$")
DIGIT_PATTERN = re.compile(r"\d")
# A title and a terminal share the cell of the word beside them.
SPACED_CELL_PATTERN = compile_pattern(r"(?:{title_before}\.? )?\S+(?: t\d(?!\S))?")
CELL_PATTERNS = {
    separator: re.compile(rf"(?:^|(?<=[{separator}])) ?([^{separator}\n]*)", re.MULTILINE)
    for separator in "|,"
}


def find_table_labels(message: Message) -> Iterator[Token]:
    """Mask each heading row, and yield a label without text at the start of each cell below it."""
    separator, columns = "", list[Tags]()
    heading_ranges = []
    for line in message.find_matches(LINE_PATTERN):
        if heading := _read_heading(line[0]):
            separator, columns = heading
            heading_ranges.append(line.span())
        elif columns and separator != " " and line[0].count(separator) == len(columns) - 1:
            yield from _label_cells(line, separator, columns)
        elif columns and separator == " ":
            yield from _label_spaced_cells(line, columns)
    message.mask_ranges(heading_ranges)


def _read_heading(line: str) -> tuple[str, list[Tags]] | None:
    if len(line) > MAX_HEADING_LENGTH or ":" in line or DIGIT_PATTERN.search(line):
        return None
    for separator in (*CELL_PATTERNS, " "):
        cells = line.split(separator)
        if len(cells) < (MIN_SPACED_COLUMN_COUNT if separator == " " else MIN_COLUMN_COUNT):
            continue
        columns = [_read_column(cell.strip()) for cell in cells]
        if separator == " " and not _is_spaced_heading(columns):
            continue
        if sum(map(bool, columns)) >= max(MIN_COLUMN_COUNT, len(cells) - 2):
            return separator, columns
    return None


def _is_spaced_heading(columns: list[Tags]) -> bool:
    """Normalization turns tabs into spaces, which also separate the words of a single label."""
    tags = frozenset().union(*columns)
    has_schedule = not tags.isdisjoint(("date", "time"))
    return has_schedule and not tags.isdisjoint(COUNT_TAGS)


def _read_column(cell: str) -> Tags:
    if cell in COLUMN_TAGS_BY_UNIT:
        return frozenset({COLUMN_TAGS_BY_UNIT[cell]})
    words = load_tag_index("labels").find_matches(cell)
    is_label = bool(words) and words[0].start == 0 and words[-1].end >= len(cell) - 1
    return (
        frozenset(tag for word in words for tag in word.values) - {"neutral", "lodging"}
        if is_label
        else frozenset()
    )


def _label_cells(line: Match, separator: str, columns: list[Tags]) -> Iterator[Token]:
    cells = CELL_PATTERNS[separator].finditer(line.string, *line.span())
    for cell, tags in zip(cells, columns, strict=False):
        if tags and cell[1]:
            yield Token(Kind.LABEL, cell.start(1), cell.start(1), cell.span(1), tags)


def _label_spaced_cells(line: Match, columns: list[Tags]) -> Iterator[Token]:
    """If a cell contains spaces, only the row's trailing numbers have a known column."""
    cells = list(SPACED_CELL_PATTERN.finditer(line.string, *line.span()))
    if len(cells) < len(columns):
        return
    is_aligned = len(cells) == len(columns) and all(
        DIGIT_PATTERN.search(cell[0])
        for cell, tags in zip(cells, columns, strict=True)
        if tags & NUMERIC_TAGS
    )
    for cell, tags in zip(reversed(cells), reversed(columns), strict=False):
        is_number = cell[0].replace(",", "").isdecimal()
        if not is_number and len(cells) != len(columns):
            return
        if tags and (is_number or is_aligned):
            yield Token(Kind.LABEL, cell.start(), cell.start(), cell.span(), tags)
